import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui';
import { useTracker } from '../../hooks/tracking/useTracker';
import { colors, spacing, typography } from '../../theme';
import { getReadoutState, UNKNOWN_VALUE } from './readoutState';

/** The readout is one row at every text size, and is large to begin with. */
const MAX_FONT_SCALE = 1.2;

export function PositionReadout(): ReactElement {
  const { km, headline, detail, heading, accuracy, isLowAccuracy } = useTracker(getReadoutState);

  return (
    <View style={styles.row}>
      {km ? (
        <View accessible aria-label={`${km} km from the start`} style={styles.km}>
          <Text variant="readout" tone="inverse" isTabular maxFontSizeMultiplier={1}>
            {km}
          </Text>
          <Text variant="heading" tone="panelSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            km
          </Text>
        </View>
      ) : (
        <View accessible style={styles.explanation}>
          <Text variant="title" tone="inverse" numberOfLines={1} maxFontSizeMultiplier={1}>
            {headline}
          </Text>
          <Text variant="label" tone="panelSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {detail}
          </Text>
        </View>
      )}
      <Measurement label="Heading" value={heading} />
      <Measurement
        label={isLowAccuracy ? 'Weak GPS' : 'GPS'}
        value={accuracy}
        isWarning={isLowAccuracy}
      />
    </View>
  );
}

type MeasurementProps = { label: string; value: string; isWarning?: boolean };

function Measurement({ label, value, isWarning }: MeasurementProps): ReactElement {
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
        variant="heading"
        tone={isKnown ? 'inverse' : 'panelSecondary'}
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
  km: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  explanation: { flex: 1, paddingBottom: 6 },
  measurement: { minWidth: 50, paddingBottom: spacing.xs, gap: 2 },
  warning: { color: colors.onPanel.warning },
});
