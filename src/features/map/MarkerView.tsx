import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { colors, radius } from '../../theme';
import { getAppearanceKey, LABEL_HEIGHT_DP, type MapMarker } from './markers';
import { PinView } from './PinView';

type Props = {
  marker: MapMarker;
  /** False where the marker is drawn once into a bitmap. */
  isAnimated: boolean;
};

const LABEL_COLORS = { start: colors.success, default: colors.panel, muted: colors.textSecondary };

/** Map text keeps its size at any font scale, because the layout reserves a fixed box for it. */
const MAP_TEXT = { variant: 'caption', isBold: true, allowFontScaling: false } as const;

/** Every layout creates new marker objects, although one message changes at most a few of them. */
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    previous.isAnimated === next.isAnimated &&
    getAppearanceKey(previous.marker) === getAppearanceKey(next.marker)
  );
}

/** Draws a marker centred in a box of `marker.size`. */
export const MarkerView = memo(function MarkerView({ marker, isAnimated }: Props): ReactElement {
  return (
    <View style={[styles.centered, marker.size]}>
      {marker.kind === 'pin' && (
        <PinView pin={marker.leadPin} pinCount={marker.pinIds.length} isAnimated={isAnimated} />
      )}
      {marker.kind === 'label' && (
        <View
          style={[
            styles.centered,
            styles.label,
            {
              width: marker.width,
              left: marker.offset.x,
              top: marker.offset.y,
              backgroundColor: LABEL_COLORS[marker.tone],
            },
          ]}
        >
          <Text {...MAP_TEXT} tone="inverse" numberOfLines={1}>
            {marker.text}
          </Text>
        </View>
      )}
      {marker.kind === 'distance' && (
        <View style={[styles.centered, styles.distance, marker.size]}>
          <Text {...MAP_TEXT} style={styles.distanceText}>
            {marker.distanceKm}
          </Text>
        </View>
      )}
    </View>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  label: {
    height: LABEL_HEIGHT_DP,
    borderRadius: radius.badge + 2,
    borderWidth: 1.5,
    borderColor: colors.card,
  },
  distance: {
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.panel,
    backgroundColor: colors.card,
  },
  distanceText: { fontSize: 11 },
});
