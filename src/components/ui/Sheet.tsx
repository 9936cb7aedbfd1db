import { Portal } from '@gorhom/portal';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  colors,
  CONTENT_MAX_WIDTH_DP,
  PINNED_TEXT_MAX_FONT_SCALE,
  radius,
  spacing,
} from '../../theme';
import { IconButton } from './IconButton';
import { OpenSheetCountContext } from './SheetHost';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { useBackButton } from './useBackButton';
import { useIsScreenFocused } from './useIsScreenFocused';
import { usePrefersReducedMotion } from './usePrefersReducedMotion';
import { useScrollDivider } from './useScrollDivider';

const ENTRY_DURATION_MS = 200;
const ENTRY_DISTANCE_DP = 80;

type Props = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /**
   * Mounted under `SheetHost` while the sheet is visible, one commit after the owner renders. Keep
   * a text input's state in a component inside `children`, or its caret jumps.
   */
  children?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualised list; the sheet then takes its full height. */
  isScrollable?: boolean;
};

export function Sheet({ isVisible, ...contentProps }: Props): ReactElement | null {
  const isOpen = useIsScreenFocused() && isVisible;

  useEffect(() => {
    // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Portal>
      <SheetContent {...contentProps} />
    </Portal>
  );
}

function SheetContent({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isScrollable = true,
}: Omit<Props, 'isVisible'>): ReactElement {
  const insets = useSafeAreaInsets();
  const translateY = useEntryOffset();
  const setOpenSheetCount = useContext(OpenSheetCountContext);
  const { scrollViewProps, dividerStyle } = useScrollDivider();
  useBackButton(onClose);

  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xl }]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          !isScrollable && styles.fill,
          { paddingBottom: insets.bottom + spacing.lg, transform: [{ translateY }] },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text
              role="heading"
              variant="subtitle"
              maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
            >
              {title}
            </Text>
            <Subtitle text={subtitle} maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE} />
          </View>
          <IconButton icon="close" label="Close" color={colors.textSecondary} onPress={onClose} />
        </View>
        {isScrollable ? (
          <ScrollView
            {...scrollViewProps}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, footer ? styles.contentAboveFooter : null]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill]}>{children}</View>
        )}
        {footer && <View style={[styles.content, styles.footer, dividerStyle]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

function useEntryOffset(): Animated.Value | number {
  const isMotionReduced = usePrefersReducedMotion();
  const [offset] = useState(() => new Animated.Value(ENTRY_DISTANCE_DP));

  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: isMotionReduced ? 0 : ENTRY_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, offset]);

  return offset;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_DP,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  titles: { flex: 1, paddingTop: 10, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md, gap: spacing.sm },
});
