import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  PINNED_TEXT_MAX_FONT_SCALE,
  radius,
  shadows,
  spacing,
  tones,
  touchTarget,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerTone = Exclude<Tone, 'panel'>;

const DEFAULT_ICONS: Record<BannerTone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  critical: 'warning',
};

type Props = {
  /** `critical` is solid red with a larger title. */
  tone: BannerTone;
  title: string;
  message?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Shows a close button. */
  onDismiss?: () => void;
  /** Replaces the chevron of a pressable banner. */
  trailing?: ReactNode;
  /** Adds a shadow, for a banner above a map or another screen. */
  isFloating?: boolean;
  /** Limits the font scale, so that the banner leaves room for the screen. Set by `isFloating`. */
  isPinned?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  onPress,
  onDismiss,
  trailing,
  isFloating,
  isPinned = isFloating,
  style,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  const isCritical = tone === 'critical';
  const hasChevron = onPress && !onDismiss && trailing === undefined;
  const contentStyle = [styles.content, onDismiss && styles.dismissibleContent];
  const textProps = {
    style: { color: foreground },
    ...(isPinned && { maxFontSizeMultiplier: PINNED_TEXT_MAX_FONT_SCALE }),
  };

  const content = (
    <>
      <Icon name={icon} size={isCritical ? 30 : 24} color={foreground} />
      <View style={styles.texts}>
        <Text variant={isCritical ? 'subtitle' : 'body'} isBold {...textProps}>
          {title}
        </Text>
        {message ? (
          <Text variant="label" {...textProps}>
            {message}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" color={foreground} /> : trailing}
    </>
  );

  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: background }, isFloating && styles.floating, style]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" color={foreground} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control },
  floating: { boxShadow: shadows.floating },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.gloved,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  dismissibleContent: { paddingRight: 0 },
  texts: { flex: 1 },
});
