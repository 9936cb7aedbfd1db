import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing, touchTarget } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: colors.accent, foreground: colors.textInverse },
  secondary: { background: colors.field, foreground: colors.text },
  danger: { background: colors.danger, foreground: colors.textInverse },
  dangerTint: { background: colors.dangerTint, foreground: colors.danger },
  onPanel: { background: colors.panelRaised, foreground: colors.textInverse },
  dark: { background: colors.panel, foreground: colors.textInverse },
  link: { background: colors.transparent, foreground: colors.accent },
} as const;

const SIZES = {
  small: { minHeight: touchTarget.standard, textVariant: 'label', iconSize: 18 },
  regular: { minHeight: 56, textVariant: 'body', iconSize: 20 },
  gloved: { minHeight: 72, textVariant: 'subtitle', iconSize: 24 },
} as const;

/** A larger label would break inside a word in a half-width button. */
const MAX_FONT_SCALE = 1.5;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  isDisabled?: boolean;
  /** The name for screen readers, when `label` is ambiguous out of context. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isPending = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: Props): ReactElement {
  const { background, foreground } = VARIANTS[variant];
  const { minHeight, textVariant, iconSize } = SIZES[size];

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background, minHeight },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isPending && <ActivityIndicator color={foreground} size="small" aria-hidden />}
      {icon && !isPending && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text
        variant={textVariant}
        isBold
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
