import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '../../components/ui';
import { colors, radius, spacing } from '../../theme';
import { IncidentPhoto } from './IncidentPhoto';

type Props = { incidentId: string; photoKey: string };

export function IncidentPhotoCard({ incidentId, photoKey }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.card}>
      <IncidentPhoto
        key={photoKey}
        incidentId={incidentId}
        photoKey={photoKey}
        contentFit="cover"
        renderFrame={(image) => (
          <Touchable
            aria-label="View the photo full screen"
            onPress={() => navigation.navigate('IncidentPhoto', { incidentId })}
            style={styles.target}
          >
            {image}
            <View style={styles.expandIcon}>
              <Icon name="expand" size={18} color={colors.textInverse} />
            </View>
          </Touchable>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: radius.control },
  target: { flex: 1 },
  expandIcon: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
