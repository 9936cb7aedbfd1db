import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, Icon, Text } from '../../components/ui';
import { usePhotoSource } from '../../hooks/incidents/usePhotoSource';
import { colors, spacing } from '../../theme';

type Props = {
  incidentId: string;
  photoKey: string;
  contentFit: 'cover' | 'contain';
  /** Wraps the image in its press or zoom handling, which must not enclose the Retry button. */
  renderFrame: (image: ReactElement) => ReactNode;
};

/** Fills its parent with the photo, a spinner or an error, on a navy background. */
export function IncidentPhoto({
  incidentId,
  photoKey,
  contentFit,
  renderFrame,
}: Props): ReactElement {
  const source = usePhotoSource(incidentId, photoKey);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View style={[styles.fill, styles.failure]}>
        <Icon name="image-outline" size={32} color={colors.panelTextSecondary} />
        <Text tone="inverse" isCentered>
          Can’t load the photo
        </Text>
        <Button
          label="Retry"
          aria-label="Retry the photo"
          icon="refresh"
          variant="onPanel"
          size="small"
          onPress={() => setStatus('loading')}
        />
      </View>
    );
  }

  return (
    <View style={styles.fill}>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label="Loading the photo"
          color={colors.textInverse}
          style={StyleSheet.absoluteFill}
        />
      )}
      {renderFrame(
        <Image
          source={source}
          accessibilityLabel="Incident photo"
          contentFit={contentFit}
          // A disk cache would keep photos of casualties on the phone after sign-out.
          cachePolicy="memory"
          allowDownscaling={false}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
          style={styles.image}
        />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.panel },
  failure: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  image: { flex: 1 },
});
