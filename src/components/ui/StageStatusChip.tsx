import type { ComponentProps, ReactElement } from 'react';

import { getClearedState } from '../../helpers/clearedStage';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import type { Stage, StageStatus } from '../../services/api/types';
import { Chip } from './Chip';

type ChipProps = ComponentProps<typeof Chip>;
type StageState = Pick<Stage, 'status' | 'blockingIncidentCount'>;

const STATUS_CHIPS: Record<StageStatus, ChipProps> = {
  closed: { label: 'Closed', tone: 'neutral' },
  live: { label: 'Live', tone: 'warning', icon: 'radio-outline' },
  cleared: { label: 'Cleared', tone: 'success', icon: 'checkmark' },
};

const BLOCKED_CHIP: ChipProps = { label: 'Not clear', tone: 'critical', icon: 'warning' };
const UNCONFIRMED_CHIP: ChipProps = { label: 'Was cleared', tone: 'neutral' };

export function getStageStatusChip(stage: StageState, isConnected = true): ChipProps {
  const clearedState = getClearedState(stage, isConnected);
  if (clearedState === 'blocked') return BLOCKED_CHIP;
  return clearedState === 'unconfirmed' ? UNCONFIRMED_CHIP : STATUS_CHIPS[stage.status];
}

type Props = { stage: StageState };

export function StageStatusChip({ stage }: Props): ReactElement {
  const isConnected = useConnectionStatus() === 'connected';
  return <Chip {...getStageStatusChip(stage, isConnected)} />;
}
