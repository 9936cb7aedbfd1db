import type { ComponentProps, ReactElement } from 'react';

import { getClearedState } from '../../helpers/clearedStage';
import { STAGE_STATUS_LABELS } from '../../helpers/labels';
import { useIsConnected } from '../../hooks/useIsConnected';
import type { Stage, StageStatus } from '../../services/api/types';
import { Chip } from './Chip';

type ChipProps = ComponentProps<typeof Chip>;
type StageState = Pick<Stage, 'status' | 'blockingIncidentCount'>;

const STATUS_CHIPS: Record<StageStatus, ChipProps> = {
  closed: { label: STAGE_STATUS_LABELS.closed, tone: 'neutral' },
  live: { label: STAGE_STATUS_LABELS.live, tone: 'warning', icon: 'radio-outline' },
  cleared: { label: STAGE_STATUS_LABELS.cleared, tone: 'success', icon: 'checkmark' },
};

const BLOCKED_CHIP: ChipProps = { label: 'Not clear', tone: 'critical', icon: 'warning' };
const UNCONFIRMED_CHIP: ChipProps = { label: 'Was cleared', tone: 'neutral' };

export function getStageStatusChip(stage: StageState, isConnected: boolean): ChipProps {
  const clearedState = getClearedState(stage, isConnected);
  if (clearedState === 'blocked') return BLOCKED_CHIP;
  return clearedState === 'unconfirmed' ? UNCONFIRMED_CHIP : STATUS_CHIPS[stage.status];
}

type Props = { stage: StageState };

export function StageStatusChip({ stage }: Props): ReactElement {
  const isConnected = useIsConnected();
  return <Chip {...getStageStatusChip(stage, isConnected)} />;
}
