import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Touchable } from './Touchable';

type Props = {
  children: ReactNode;
  /** `accent` and `danger` draw a heavier border; `panel` is navy. */
  variant?: 'plain' | 'accent' | 'danger' | 'panel';
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({ variant = 'plain', onPress, style, ...viewProps }: Props): ReactElement {
  const cardStyle = [styles.card, variant !== 'plain' && styles[variant], style];

  return onPress ? (
    <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />
  ) : (
    <View {...viewProps} style={cardStyle} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.control,
    padding: spacing.lg,
    gap: spacing.md,
  },
  accent: { borderColor: colors.accent, borderWidth: 2 },
  danger: { borderColor: colors.danger, borderWidth: 2 },
  panel: {
    backgroundColor: colors.panel,
    borderWidth: 0,
    borderRadius: radius.sheet,
    padding: spacing.gutter,
  },
});
