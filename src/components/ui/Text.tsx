import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colors, fonts, typography } from '../../theme';

const TEXT_COLORS = {
  primary: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  panelSecondary: colors.panelTextSecondary,
  accent: colors.accent,
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
} as const;

type TextTone = keyof typeof TEXT_COLORS;
type TextVariant = keyof typeof typography;

/** Large type scales less than body text, as the platforms' own text styles do. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  readout: 1.2,
  title: 1.4,
  subtitle: 1.5,
  heading: 1.8,
  body: 2,
  label: 2,
  caption: 2,
  overline: 2,
};

type Props = TextProps & {
  variant?: TextVariant;
  tone?: TextTone;
  isBold?: boolean;
  /** Gives every digit the same width, for numbers that change. */
  isTabular?: boolean;
  isCentered?: boolean;
};

export function Text({
  variant = 'body',
  tone = 'primary',
  isBold,
  isTabular,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: TEXT_COLORS[tone] },
        isBold && styles.bold,
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.semibold },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
