import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { CLEARED_STATE_TEXTS, type ClearedState } from '../../helpers/clearedStage';
import { colors, PINNED_TEXT_MAX_FONT_SCALE, radius, spacing } from '../../theme';

const APPEARANCES = {
  confirmed: { icon: 'flag', color: colors.onPanel.success, background: colors.panelRaised },
  unconfirmed: {
    icon: 'help-circle',
    color: colors.onPanel.warning,
    background: colors.panelRaised,
  },
  blocked: { icon: 'warning', color: colors.textInverse, background: colors.danger },
} as const;

type Props = { state: ClearedState };

/** Explains what a cleared stage means for the people on it. */
export function ClearedStrip({ state }: Props): ReactElement {
  const { icon, color, background } = APPEARANCES[state];

  return (
    <View role="alert" style={[styles.strip, { backgroundColor: background }]}>
      <Icon name={icon} color={color} />
      <Text
        variant="label"
        tone="inverse"
        isBold
        maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
        style={styles.text}
      >
        {CLEARED_STATE_TEXTS[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
});
