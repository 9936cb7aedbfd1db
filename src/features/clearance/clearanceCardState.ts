import { getStageClearance } from '../../helpers/clearance';
import { formatAge, joinDetails } from '../../helpers/format';
import { formatStageCode } from '../../helpers/labels';
import type { ClearanceRequest, Stage } from '../../services/api/types';

export type ClearanceCardState = {
  stageId: string;
  variant: 'accent' | 'danger' | 'plain';
  title: string;
  subtitle: string;
};

/** Returns the Live board's card for a stage whose release is under way or no longer holds. */
export function getClearanceCardState(
  stage: Stage,
  requests: ClearanceRequest[],
  nowMs: number,
): ClearanceCardState | null {
  const { phase, isBlocked, latestRequest } = getStageClearance(stage, requests);
  const code = formatStageCode(stage);
  const stageId = stage.id;

  if (phase === 'requested' && latestRequest) {
    const age = formatAge(nowMs - Date.parse(latestRequest.requestedAt));
    const subtitle = joinDetails('RACB', age, isBlocked && 'blocked');
    return { stageId, variant: 'accent', title: `${code} release requested`, subtitle };
  }
  if (phase !== 'idle' && isBlocked) {
    const subtitle = `Critical incident after ${phase === 'cleared' ? 'release' : 'approval'}`;
    return { stageId, variant: 'danger', title: `${code} is not clear`, subtitle };
  }
  if (phase === 'approved') {
    const subtitle = 'Waiting for the 0 car';
    return { stageId, variant: 'plain', title: `${code} release approved`, subtitle };
  }
  return null;
}
