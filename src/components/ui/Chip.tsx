import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName; dotColor?: string };

export function Chip({ label, tone = 'neutral', icon, dotColor }: Props): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text
        variant="caption"
        isBold
        maxFontSizeMultiplier={1.5}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 26,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
