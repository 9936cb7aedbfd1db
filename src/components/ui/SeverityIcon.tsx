import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Severity } from '../../services/api/types';
import { colors } from '../../theme';
import { Text } from './Text';

const VIEW_BOX_SIZE = 40;

/** Circle, diamond and octagon, so that severity is readable without colour. */
const SHAPE_PATHS: Record<Severity, string> = {
  1: 'M20 6a14 14 0 1 0 0 28a14 14 0 1 0 0-28Z',
  2: 'M20 3.5L36.5 20L20 36.5L3.5 20Z',
  3: 'M13.4 4H26.6L36 13.4V26.6L26.6 36H13.4L4 26.6V13.4Z',
};

type Props = {
  severity: Severity;
  size?: number;
  isResolved?: boolean;
  /** Adds a white outline, for a map pin. */
  hasOutline?: boolean;
};

export function SeverityIcon({ severity, size = 36, isResolved, hasOutline }: Props): ReactElement {
  const fill = isResolved ? colors.resolved : colors.severity[severity];
  const path = SHAPE_PATHS[severity];

  return (
    <View aria-hidden style={[styles.icon, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {hasOutline && (
          <Path d={path} stroke={colors.card} strokeWidth={7} strokeLinejoin="round" />
        )}
        <Path d={path} fill={fill} stroke={fill} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <Text
        isBold
        allowFontScaling={false}
        tone={severity === 3 && !isResolved ? 'inverse' : 'primary'}
        style={[styles.digit, { fontSize: size * 0.44, lineHeight: size * 0.6 }]}
      >
        {severity}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center', justifyContent: 'center' },
  digit: { position: 'absolute' },
});
