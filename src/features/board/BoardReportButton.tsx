import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui';
import { useStartReport } from '../../hooks/reports/useStartReport';
import type { Stage } from '../../services/api/types';
import { radius, shadows, touchTarget } from '../../theme';
import { StageChoiceSheet } from './StageChoiceSheet';

type Props = { stages: Stage[] };

/** Race control is away from the scene, so its report takes a typed km and no GPS position. */
export function BoardReportButton({ stages }: Props): ReactElement | null {
  const startReport = useStartReport();
  const [isChoosing, setIsChoosing] = useState(false);
  if (stages.length === 0) return null;

  return (
    <>
      <Button
        label="Report"
        icon="warning"
        size="small"
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      />
      <StageChoiceSheet
        title="Report on which stage?"
        stages={isChoosing ? stages : null}
        onSelect={(stage) => startReport(stage, { isRadioCall: true })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: touchTarget.gloved, borderRadius: radius.pill, boxShadow: shadows.floating },
});
