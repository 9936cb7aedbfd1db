import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Role } from '../../services/api/types';
import { colors, radius, spacing } from '../../theme';
import { Text } from './Text';

type Props = {
  role: Role;
  isOnPanel?: boolean;
  /** Fits the longest role code, so that the badges of a list line up. */
  isWide?: boolean;
};

/** Shows the role's code. The caller shows its full label nearby. */
export function RoleBadge({ role, isOnPanel, isWide }: Props): ReactElement {
  return (
    <View style={[styles.badge, isOnPanel && styles.onPanel, isWide && styles.wide]}>
      <Text
        variant="caption"
        isBold
        tone={isOnPanel ? 'primary' : 'inverse'}
        maxFontSizeMultiplier={1.5}
      >
        {role}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.badge,
    backgroundColor: colors.panel,
  },
  onPanel: { backgroundColor: colors.card },
  wide: { minWidth: 54 },
});
