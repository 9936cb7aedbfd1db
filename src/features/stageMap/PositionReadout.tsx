import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/ui';
import { useTracker } from '../../hooks/tracking/useTracker';
import { colors, spacing, typography } from '../../theme';
import { getReadoutState, UNKNOWN_VALUE } from './readoutState';

/** The readout stays one row at every text size. */
const MAX_FONT_SCALE = 1.15;
/** A narrower window has no room for "14.2 km", "NW 308°" and "±120 m" at full size. */
const FULL_SIZE_MIN_WIDTH_DP = 370;

export function PositionReadout(): ReactElement {
  const { km, headline, detail, heading, accuracy, isLowAccuracy } = useTracker(getReadoutState);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / Math.min(fontScale, MAX_FONT_SCALE) < FULL_SIZE_MIN_WIDTH_DP;

  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {km ? (
        <View accessible aria-label={`${km} km from the start`} style={styles.km}>
          <Text
            variant="readout"
            tone="inverse"
            isTabular
            allowFontScaling={false}
            style={isNarrow && styles.narrowKm}
          >
            {km}
          </Text>
          <Text variant="heading" tone="panelSecondary" allowFontScaling={false}>
            km
          </Text>
        </View>
      ) : (
        <View accessible style={styles.explanation}>
          <Text variant={isNarrow ? 'subtitle' : 'title'} tone="inverse" allowFontScaling={false}>
            {headline}
          </Text>
          <Text variant="label" tone="panelSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        </View>
      )}
      <View style={isNarrow ? styles.narrowHeading : styles.heading}>
        <Measurement label="Heading" value={heading} isNarrow={isNarrow} />
      </View>
      <Measurement
        label={isLowAccuracy ? 'Weak GPS' : 'GPS'}
        value={accuracy}
        isNarrow={isNarrow}
        isWarning={isLowAccuracy}
      />
    </View>
  );
}

type MeasurementProps = { label: string; value: string; isNarrow: boolean; isWarning?: boolean };

function Measurement({ label, value, isNarrow, isWarning }: MeasurementProps): ReactElement {
  const isKnown = value !== UNKNOWN_VALUE;

  return (
    <View
      accessible
      aria-label={`${label} ${isKnown ? value : 'unknown'}`}
      style={styles.measurement}
    >
      <Text variant="overline" tone="panelSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text
        variant={isNarrow ? 'body' : 'heading'}
        tone={isKnown ? 'inverse' : 'panelSecondary'}
        isBold
        isTabular
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isWarning && styles.warning}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    minHeight: typography.readout.lineHeight,
  },
  narrowRow: { gap: spacing.sm, minHeight: 50 },
  km: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  narrowKm: { fontSize: 42, lineHeight: 48 },
  explanation: { flex: 1, paddingBottom: spacing.xs },
  // The width of the longest heading, so that the column stands still through a bend.
  heading: { minWidth: 80 },
  narrowHeading: { minWidth: 72 },
  measurement: { minWidth: 46, paddingBottom: spacing.xs, gap: 2 },
  warning: { color: colors.onPanel.warning },
});
