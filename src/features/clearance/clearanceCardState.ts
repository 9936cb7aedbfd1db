import { formatWait, getStageClearance } from '../../helpers/clearance';
import { formatStageCode } from '../../helpers/labels';
import type { ClearanceRequest, Role, Stage } from '../../services/api/types';

type ClearanceCardState = {
  stageId: string;
  variant: 'accent' | 'danger' | 'plain';
  title: string;
  subtitle: string;
};

type ClearanceCardInput = {
  stage: Stage;
  requests: ClearanceRequest[];
  role: Role;
  /** The cached data is known to be current. */
  isConfirmed: boolean;
  nowMs: number;
};

const NEXT_STEPS = {
  requested: { role: 'HQ', name: 'HQ' },
  approved: { role: '0', name: 'the 0 car' },
} as const;

/** Returns the card of a stage whose release is under way or no longer holds. */
export function getClearanceCardState(input: ClearanceCardInput): ClearanceCardState | null {
  const { stage, requests, role, isConfirmed, nowMs } = input;
  const { phase, isBlocked, latestRequest } = getStageClearance(stage, requests);
  const code = formatStageCode(stage);
  const stageId = stage.id;

  if (phase !== 'idle' && isBlocked) {
    const title = phase === 'requested' ? `${code} request blocked` : `${code} is not clear`;
    return { stageId, variant: 'danger', title, subtitle: 'A Critical incident is unresolved' };
  }
  if (phase === 'idle' || phase === 'cleared' || !latestRequest) return null;
  if (phase === 'approved' && !isConfirmed) {
    const title = `${code} release can’t be confirmed`;
    return { stageId, variant: 'plain', title, subtitle: 'Check by radio' };
  }

  const isNextActor = role === NEXT_STEPS[phase].role;
  const waitingSince = latestRequest.approvedAt ?? latestRequest.requestedAt;
  return {
    stageId,
    variant: isNextActor ? 'accent' : 'plain',
    title: `${code} release ${phase}`,
    subtitle: formatWait(isNextActor ? 'you' : NEXT_STEPS[phase].name, waitingSince, nowMs),
  };
}
