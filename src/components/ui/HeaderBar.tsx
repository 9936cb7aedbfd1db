import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PINNED_TEXT_MAX_FONT_SCALE, spacing, touchTarget } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type HeaderBarProps = {
  title: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** Uses a smaller title, to leave room for a readout below it. */
  isCompact?: boolean;
};

// Estimates that decide whether the title fits on one line at its full size.
const TITLE_CHARACTER_WIDTH_DP = 13;
const CONTROLS_WIDTH_DP = 130;

/** The title row of `PageHeader` and `PanelHeader`. */
export function HeaderBar({
  title,
  subtitle,
  onBack,
  trailing,
  isCompact,
  isOnPanel,
}: HeaderBarProps & { isOnPanel?: boolean }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = (width - CONTROLS_WIDTH_DP) / fontScale;
  const largeVariant =
    title.length * TITLE_CHARACTER_WIDTH_DP > availableWidth ? 'subtitle' : 'title';

  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon="chevron-back"
          label="Back"
          variant={isOnPanel ? 'inverse' : 'plain'}
          onPress={onBack}
          style={styles.back}
        />
      )}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isCompact ? 'heading' : largeVariant}
          tone={isOnPanel ? 'inverse' : 'primary'}
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="label"
            tone={isOnPanel ? 'panelSecondary' : 'secondary'}
            numberOfLines={2}
            maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget.standard,
  },
  // The chevron lines up with the gutter while its touch target keeps the full size.
  back: { marginLeft: -spacing.lg, marginRight: -spacing.sm },
  titles: { flex: 1 },
});
