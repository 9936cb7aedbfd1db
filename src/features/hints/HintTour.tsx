import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CopilotProvider, useCopilot } from 'react-native-copilot';

import { useIsScreenFocused } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { usePreferences } from '../../hooks/device/usePreferences';
import { useTracker } from '../../hooks/tracking/useTracker';
import { colors } from '../../theme';
import { usePendingRelease } from '../clearance/usePendingRelease';
import { HintOverlay, ReportActionContext } from './HintOverlay';

/** Lets the screen's entry transition finish, because the tour measures its targets only once. */
const START_DELAY_MS = 700;

type Props = { isEnabled: boolean; onReport: () => void; children: ReactNode };

/** Shows the hints of the `HintTarget`s among `children`, once per installation. */
export function HintTour({ isEnabled, onReport, children }: Props): ReactElement {
  return (
    <ReportActionContext value={onReport}>
      <CopilotProvider
        overlay="view"
        animated={false}
        androidStatusBarVisible
        arrowSize={0}
        backdropColor={colors.scrim}
        stepNumberComponent={NoStepNumber}
        tooltipComponent={HintOverlay}
        tooltipStyle={styles.fullScreenTooltip}
      >
        {children}
        <TourController isEnabled={isEnabled} />
      </CopilotProvider>
    </ReportActionContext>
  );
}

function NoStepNumber(): null {
  return null;
}

/** An alert, a release, driving off, or another screen such as the report form ends the tour. */
function TourController({ isEnabled }: Pick<Props, 'isEnabled'>): null {
  const { alerter } = useServices();
  const { start, stop, visible } = useCopilot();
  const { hasSeenHints, setPreferences } = usePreferences();
  const isFocused = useIsScreenFocused();
  const isMoving = useTracker(({ movement }) => movement?.isMoving ?? false);
  const [hasAlerted, setHasAlerted] = useState(false);
  const hasRelease = usePendingRelease() !== null;
  const isAllowed = isEnabled && isFocused && !isMoving && !hasAlerted && !hasRelease;

  useEffect(() => alerter.onAlert(() => setHasAlerted(true)), [alerter]);

  useEffect(() => {
    if (!isAllowed || hasSeenHints) return;
    const timer = setTimeout(() => {
      setPreferences({ hasSeenHints: true });
      void start();
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAllowed, hasSeenHints, setPreferences, start]);

  useEffect(() => {
    if (visible && !isAllowed) void stop();
  }, [visible, isAllowed, stop]);

  return null;
}

const styles = StyleSheet.create({
  fullScreenTooltip: {
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    maxWidth: '100%',
    paddingTop: 0,
    paddingHorizontal: 0,
    backgroundColor: colors.transparent,
  },
});
