import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { colors, spacing, touchTarget, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Subtitle } from './Subtitle';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Above this scale the title needs the icon tile's width. */
const ICON_MAX_FONT_SCALE = 1.4;

export type RowProps = Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Colours the icon tile. `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; pass null for neither. */
  trailing?: ReactNode;
  isTitleBold?: boolean;
  onPress?: () => void;
};

/** One row of a `RowGroup`. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  isTitleBold,
  onPress,
  ...accessibilityProps
}: RowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
  const hasIconSpace = useWindowDimensions().fontScale <= ICON_MAX_FONT_SCALE;
  const content = (
    <>
      {icon && hasIconSpace ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text isBold={isTitleBold} tone={tone === 'danger' ? 'danger' : 'primary'}>
          {title}
        </Text>
        <Subtitle text={subtitle} />
      </View>
      {hasChevron ? <Icon name="chevron-forward" color={colors.textSecondary} /> : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: touchTarget.gloved,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
