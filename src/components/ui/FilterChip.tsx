import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, touchTarget } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  onPress: () => void;
  /** Highlights a filter that differs from its default. */
  isActive?: boolean;
  'aria-label'?: string;
};

export function FilterChip({
  label,
  onPress,
  isActive,
  'aria-label': accessibleName = label,
}: Props): ReactElement {
  return (
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, isActive && styles.activeChip]}>
        <Text variant="label" isBold tone={isActive ? 'accent' : 'primary'} numberOfLines={1}>
          {label}
        </Text>
        <Icon name="chevron-down" size={14} color={isActive ? colors.accent : colors.text} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTarget.standard, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 40,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  activeChip: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
