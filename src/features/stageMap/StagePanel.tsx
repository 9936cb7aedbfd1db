import type { ReactElement } from 'react';

import { ConnectionChip, getStageStatusChip, PanelHeader } from '../../components/ui';
import { getClearedState } from '../../helpers/clearedStage';
import { formatLength, joinDetails } from '../../helpers/format';
import { formatStageTitle } from '../../helpers/labels';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Incident, Stage } from '../../services/api/types';
import { HintTarget } from '../hints/HintTarget';
import { ClearedStrip } from './ClearedStrip';
import { PositionReadout } from './PositionReadout';
import { StageProgressBar } from './StageProgressBar';

type Props = { stage: Stage; incidents: Incident[]; hasLocation: boolean; onBack: () => void };

export function StagePanel({ stage, incidents, hasLocation, onBack }: Props): ReactElement {
  const connectionStatus = useConnectionStatus();
  const isConnected = connectionStatus === 'connected';
  const clearedState = getClearedState(stage, isConnected);
  const statusLabel = getStageStatusChip(stage, isConnected).label;

  return (
    <PanelHeader
      isCompact
      title={formatStageTitle(stage)}
      subtitle={joinDetails(statusLabel, formatLength(stage.lengthM))}
      trailing={<ConnectionChip status={connectionStatus} isOnPanel />}
      onBack={onBack}
    >
      {hasLocation && (
        <>
          <HintTarget name="position" isOnPanel>
            <PositionReadout />
          </HintTarget>
          <HintTarget name="hazards" isOnPanel>
            <StageProgressBar lengthM={stage.lengthM} incidents={incidents} />
          </HintTarget>
        </>
      )}
      {clearedState && <ClearedStrip state={clearedState} />}
    </PanelHeader>
  );
}
