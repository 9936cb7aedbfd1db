import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenStatusBar, Text } from '../../components/ui';
import { useIsKeyboardVisible } from '../../hooks/device/useIsKeyboardVisible';
import {
  colors,
  CONTENT_MAX_WIDTH_DP,
  PINNED_TEXT_MAX_FONT_SCALE,
  radius,
  spacing,
} from '../../theme';
import { StageIllustration } from './StageIllustration';

const APP_ICON = require('../../../assets/icon.png');
const WINDOW_HEIGHT_RATIO = 0.48;
const FORM_HEIGHT_DP = 360;

/** The header of Sign-in. It shrinks to one row while the keyboard is open. */
export function BrandPanel(): ReactElement {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isCompact = useIsKeyboardVisible();
  const minHeight = Math.min(windowHeight * WINDOW_HEIGHT_RATIO, windowHeight - FORM_HEIGHT_DP);

  return (
    <View style={[styles.panel, { paddingTop: insets.top }, !isCompact && { minHeight }]}>
      <ScreenStatusBar contentColor="light" />
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {!isCompact && (
          <View style={styles.illustration}>
            <StageIllustration />
          </View>
        )}
        <Image source={APP_ICON} aria-hidden alt="" style={styles.icon} />
        <View>
          <Text
            role="heading"
            variant="title"
            tone="inverse"
            allowFontScaling={false}
            style={styles.name}
          >
            Stagewatch
          </Text>
          {!isCompact && (
            <Text tone="panelSecondary" maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
              One tap from the stage to race control.
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: colors.panel,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
  },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xl,
  },
  compactContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: spacing.md,
  },
  illustration: { position: 'absolute', top: spacing.lg, right: spacing.md, bottom: 104, left: 96 },
  icon: { width: 56, height: 56, borderRadius: 14 },
  name: { fontSize: 34, lineHeight: 42 },
});
