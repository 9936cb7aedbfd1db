import {
  formatQuote,
  formatWait,
  REJECTION_LABELS,
  type StageClearance,
} from '../../helpers/clearance';
import { CLEARED_STATE_TEXTS } from '../../helpers/clearedStage';
import type { Role } from '../../services/api/types';

type ClearanceAction = 'request' | 'decide' | 'withdraw' | 'acknowledge' | 'closeStage';

type ClearanceSummary = {
  tone: 'panel' | 'success' | 'danger';
  overline: string;
  title: string;
  message: string;
  action: ClearanceAction | null;
};

type ClearanceSummaryInput = StageClearance & {
  role: Role;
  /** The cached data is known to be current. */
  isConfirmed: boolean;
  nowMs: number;
};

const HOLD_MESSAGE = 'A Critical incident is unresolved. Hold the cars.';

const UNCONFIRMED = {
  tone: 'panel',
  title: 'Release can’t be confirmed',
  message: 'Check by radio before cars start. Stay off the road.',
} as const;

function summarizeIdle(input: ClearanceSummaryInput): ClearanceSummary {
  const { role, isBlocked, latestRequest } = input;
  const isNextActor = role === 'RACB';
  const rejection = latestRequest?.rejectionReason;
  const instruction = isNextActor
    ? 'When every post is ready, ask HQ to release the stage.'
    : 'RACB asks first. HQ then approves, and the 0 car acknowledges.';
  return {
    tone: 'panel',
    overline: isBlocked ? 'Blocked' : `Waiting for ${isNextActor ? 'you' : 'RACB'}`,
    title: rejection ? REJECTION_LABELS[rejection] : 'Not released',
    message: isBlocked
      ? 'A release can’t be requested while a Critical incident is unresolved.'
      : ((rejection && formatQuote(latestRequest.decisionNote)) ?? instruction),
    action: isNextActor ? 'request' : null,
  };
}

function summarizeRequested(input: ClearanceSummaryInput): ClearanceSummary {
  const { role, latestRequest, nowMs } = input;
  const isNextActor = role === 'HQ';
  return {
    tone: 'panel',
    overline: formatWait(isNextActor ? 'you' : 'HQ', latestRequest?.requestedAt, nowMs),
    title: role === 'RACB' ? 'Release requested' : 'RACB requests release',
    message: formatQuote(latestRequest?.note ?? null) ?? 'The stage is not released yet.',
    action: isNextActor ? 'decide' : null,
  };
}

function summarizeApproved(input: ClearanceSummaryInput): ClearanceSummary {
  const { role, isBlocked, isConfirmed, latestRequest, nowMs } = input;
  const actionByRole: Partial<Record<Role, ClearanceAction>> = { HQ: 'withdraw', 0: 'acknowledge' };
  const action = actionByRole[role] ?? null;
  if (isBlocked) {
    const title = 'Release on hold';
    return { tone: 'danger', overline: 'Do not start', title, message: HOLD_MESSAGE, action };
  }
  if (!isConfirmed) return { ...UNCONFIRMED, overline: 'Last known: approved', action };
  return {
    tone: 'panel',
    overline: formatWait(role === '0' ? 'you' : 'the 0 car', latestRequest?.approvedAt, nowMs),
    title: 'HQ approved the release',
    message: 'The stage is cleared once the 0 car acknowledges.',
    action,
  };
}

function summarizeCleared(input: ClearanceSummaryInput): ClearanceSummary {
  const { role, isBlocked, isConfirmed } = input;
  const action = role === 'HQ' ? 'closeStage' : null;
  if (isBlocked) {
    const title = 'Stage is not clear';
    return { tone: 'danger', overline: 'Do not start', title, message: HOLD_MESSAGE, action };
  }
  if (!isConfirmed) return { ...UNCONFIRMED, overline: 'Last known: cleared', action };
  return {
    tone: 'success',
    overline: 'All three steps done',
    title: 'Stage cleared',
    message: CLEARED_STATE_TEXTS.confirmed,
    action,
  };
}

const SUMMARIZERS = {
  idle: summarizeIdle,
  requested: summarizeRequested,
  approved: summarizeApproved,
  cleared: summarizeCleared,
};

/** Tells `role` its next action, or whom it is waiting for. */
export function getClearanceSummary(input: ClearanceSummaryInput): ClearanceSummary {
  return SUMMARIZERS[input.phase](input);
}
