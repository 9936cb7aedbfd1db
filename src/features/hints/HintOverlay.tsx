import { createContext, type ReactElement, useContext } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { useCopilot } from 'react-native-copilot';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, Text } from '../../components/ui';
import { PINNED_TEXT_MAX_FONT_SCALE, radius, spacing } from '../../theme';
import { REPORT_BUTTON_MARGIN_DP, ReportButton } from '../stageMap/ReportButton';
import { HINTS } from './hints';

/** react-native-copilot passes no props of the app's own to its tooltip. */
export const ReportActionContext = createContext<(() => void) | null>(null);

/** The tour's modal ignores Android's back button, so a nested modal receives it instead. */
export function HintOverlay(): ReactElement {
  const { stop } = useCopilot();
  if (Platform.OS !== 'android') return <HintContent />;

  return (
    <Modal testID="hint-modal" transparent onRequestClose={stop}>
      <HintContent />
    </Modal>
  );
}

/**
 * The tour's modal takes every touch, so this tooltip fills the screen and draws a second Report
 * button exactly over the covered one.
 */
function HintContent(): ReactElement {
  const { currentStep, currentStepNumber, totalStepsNumber, isLastStep, goToNext, stop } =
    useCopilot();
  const startReport = useContext(ReportActionContext);
  const { bottom } = useSafeAreaInsets();
  const hint = Object.values(HINTS).find(({ order }) => order === currentStep?.order);

  return (
    <View style={[styles.overlay, { paddingBottom: bottom + REPORT_BUTTON_MARGIN_DP }]}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <Text
            variant="overline"
            tone="secondary"
            maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}
          >
            {`Tip ${currentStepNumber} of ${totalStepsNumber}`}
          </Text>
          <Text role="heading" variant="heading" maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
            {hint?.title}
          </Text>
          <Text tone="secondary" maxFontSizeMultiplier={PINNED_TEXT_MAX_FONT_SCALE}>
            {hint?.text}
          </Text>
        </View>
        <View style={styles.buttons}>
          {!isLastStep && (
            <Button label="Skip" variant="secondary" onPress={stop} style={styles.button} />
          )}
          <Button
            label={isLastStep ? 'Done' : 'Next'}
            variant="dark"
            onPress={isLastStep ? stop : goToNext}
            style={styles.button}
          />
        </View>
      </Card>
      {startReport && <ReportButton onPress={startReport} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  card: { width: '100%', maxWidth: 420, borderRadius: radius.sheet },
  texts: { gap: spacing.xs },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
