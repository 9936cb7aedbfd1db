import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../../theme';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { ScreenStatusBar } from './ScreenStatusBar';

type Props = HeaderBarProps & {
  /** Rendered inside the panel, below the title row. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function PanelHeader({ children, style, ...barProps }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + spacing.md,
    paddingLeft: insets.left + spacing.gutter,
    paddingRight: insets.right + spacing.gutter,
  };

  return (
    <View style={[styles.panel, padding, style]}>
      <ScreenStatusBar contentColor="light" />
      <HeaderBar {...barProps} isOnPanel />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.panel,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    paddingBottom: spacing.lg,
    gap: spacing.xs,
  },
});
