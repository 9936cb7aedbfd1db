import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH_DP, spacing } from '../../theme';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { ScreenStatusBar } from './ScreenStatusBar';

export function PageHeader(props: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      <ScreenStatusBar contentColor="dark" />
      <HeaderBar {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
