import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, CONTENT_MAX_WIDTH_DP, spacing } from '../../theme';
import { useScrollDivider } from './useScrollDivider';

/** The height of the bar above the navigator, which a screen's own layout does not include. */
export const ScreenTopOffsetContext = createContext(0);

type Props = {
  /** A `PageHeader` or `PanelHeader`. It pads the top safe area and sets the status bar's style. */
  header: ReactNode;
  children: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualised list or a map. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  contentStyle?: StyleProp<ViewStyle>;
};

export function Screen({
  header,
  children,
  footer,
  isScrollable = true,
  refresh,
  contentStyle,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const topOffset = useContext(ScreenTopOffsetContext);
  const { scrollViewProps, dividerStyle } = useScrollDivider();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const sideInsets = { marginLeft: insets.left, marginRight: insets.right };
  const bodyStyle = [
    styles.column,
    styles.content,
    { paddingBottom: footer ? spacing.lg : bottomInset + spacing.gutter },
  ];

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. The
  // keyboard covers the bottom inset, which the offset takes out of that padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={topOffset - bottomInset}
      style={styles.screen}
    >
      {header}
      <View style={[styles.fill, sideInsets]}>
        {isScrollable ? (
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[bodyStyle, contentStyle]}
            refreshControl={
              refresh && (
                <RefreshControl refreshing={refresh.isRefreshing} onRefresh={refresh.onRefresh} />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[bodyStyle, styles.fill, contentStyle]}>{children}</View>
        )}
        {footer && (
          <View
            style={[
              styles.column,
              styles.footer,
              dividerStyle,
              { paddingBottom: bottomInset + spacing.lg },
            ]}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    gap: spacing.md,
  },
  content: { flexGrow: 1, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.sm },
});
