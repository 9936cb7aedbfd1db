import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { SeverityIcon, Text } from '../../components/ui';
import type { MapPin } from '../../services/device';
import { colors, radius } from '../../theme';
import { PIN_SIZE_DP } from './markers';
import { PulseHalo } from './PulseHalo';

type Props = { pin: MapPin; pinCount: number; isAnimated: boolean };

const QUEUED_RING_SIZE_DP = 48;
const MAX_SHOWN_COUNT = 99;

/** The badge reads "+2" so that it is not mistaken for a severity digit. */
export function PinView({ pin, pinCount, isAnimated }: Props): ReactElement {
  return (
    <View testID={`pin-${pin.variant}`} style={styles.pin}>
      {pin.isPulsing && <PulseHalo color={colors.severity[pin.severity]} isAnimated={isAnimated} />}
      {pin.variant === 'queued' && (
        <View style={styles.ring}>
          <Svg width={QUEUED_RING_SIZE_DP} height={QUEUED_RING_SIZE_DP} viewBox="-24 -24 48 48">
            <Circle
              r={22.5}
              fill={colors.card}
              fillOpacity={0.8}
              stroke={colors.panel}
              strokeWidth={1.5}
              strokeDasharray="4 3.85"
            />
          </Svg>
        </View>
      )}
      <SeverityIcon
        severity={pin.severity}
        size={PIN_SIZE_DP}
        isResolved={pin.variant === 'resolved'}
        hasOutline
      />
      {pinCount > 1 && (
        <View style={styles.badge}>
          <Text isBold tone="inverse" allowFontScaling={false} style={styles.count}>
            +{Math.min(pinCount - 1, MAX_SHOWN_COUNT)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { width: PIN_SIZE_DP, height: PIN_SIZE_DP, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  badge: {
    position: 'absolute',
    top: -7,
    right: -12,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.card,
    backgroundColor: colors.panel,
  },
  count: { fontSize: 11, lineHeight: 15 },
});
