import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components/ui';
import { colors, radius, shadows, spacing, touchTarget } from '../../theme';

/** The distance from the bottom safe area to the button. */
export const REPORT_BUTTON_MARGIN_DP = spacing.md;

type Props = { onPress: () => void };

export function ReportButton({ onPress }: Props): ReactElement {
  return (
    <Touchable aria-label="Report" onPress={() => onPress()} style={styles.button}>
      <Icon name="warning" size={36} color={colors.textInverse} />
      <Text variant="subtitle" tone="inverse" maxFontSizeMultiplier={1.2}>
        Report
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchTarget.report,
    height: touchTarget.report,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.card,
    backgroundColor: colors.accent,
    boxShadow: shadows.accent,
  },
});
