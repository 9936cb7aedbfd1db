import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  Card,
  Chip,
  ErrorText,
  IconTile,
  SeverityIcon,
  Text,
} from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { colors, radius, spacing } from '../../theme';
import type { QueueItem } from './queueItems';

const LEADING_SIZE_DP = 40;

type Props = { item: QueueItem; onRetry: () => void; onDiscard: () => void };

export function QueueItemCard({ item, onRetry, onDiscard }: Props): ReactElement {
  const { title, details, note, failureReason } = item;

  return (
    <Card>
      <View style={styles.summary}>
        <QueueItemIcon item={item} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text isBold style={styles.texts}>
              {title}
            </Text>
            {failureReason ? (
              <Chip label="Failed" tone="danger" />
            ) : (
              <Chip label="Queued" tone="warning" />
            )}
          </View>
          <Text variant="label" tone="secondary">
            {details}
          </Text>
        </View>
      </View>
      {note && <Text>{note}</Text>}
      <ErrorText message={failureReason} />
      {failureReason && (
        <ButtonRow>
          <Button label="Discard" variant="secondary" size="small" onPress={onDiscard} />
          <Button label="Retry" icon="refresh" size="small" onPress={onRetry} />
        </ButtonRow>
      )}
    </Card>
  );
}

function QueueItemIcon({ item }: Pick<Props, 'item'>): ReactElement {
  const { photoStorage } = useServices().device;
  if (item.kind === 'photo' && item.photoFileName) {
    return (
      <Image
        source={{ uri: photoStorage.getPhotoUri(item.photoFileName) }}
        cachePolicy="none"
        style={styles.photo}
      />
    );
  }
  if (!item.severity) return <IconTile icon="help" tone="neutral" />;
  return <SeverityIcon severity={item.severity} size={LEADING_SIZE_DP} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  photo: {
    width: LEADING_SIZE_DP,
    height: LEADING_SIZE_DP,
    borderRadius: radius.badge,
    backgroundColor: colors.field,
  },
});
