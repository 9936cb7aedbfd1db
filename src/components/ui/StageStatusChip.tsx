import type { ComponentProps, ReactElement } from 'react';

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

/** A cleared stage with a blocking Critical incident is never presented as cleared. */
export function getStageStatusChip({ status, blockingIncidentCount }: StageState): ChipProps {
  return status === 'cleared' && blockingIncidentCount > 0 ? BLOCKED_CHIP : STATUS_CHIPS[status];
}

type Props = { stage: StageState };

export function StageStatusChip({ stage }: Props): ReactElement {
  return <Chip {...getStageStatusChip(stage)} />;
}
