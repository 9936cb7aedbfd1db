import type { ClearanceRequest, Stage } from '../services/api/types';
import { formatAge, joinDetails } from './format';

export type StageClearance = {
  /** The stage's status decides `cleared`: a released request outlives a later status change. */
  phase: 'idle' | 'requested' | 'approved' | 'cleared';
  /** A Critical incident that no override covers is unresolved, so no release holds. */
  isBlocked: boolean;
  latestRequest: ClearanceRequest | null;
};

/** Returns the stage's requests, oldest first. */
export function getStageRequests(stage: Stage, requests: ClearanceRequest[]): ClearanceRequest[] {
  return requests
    .filter(({ stageId }) => stageId === stage.id)
    .sort((first, second) => Date.parse(first.requestedAt) - Date.parse(second.requestedAt));
}

export function getStageClearance(stage: Stage, requests: ClearanceRequest[]): StageClearance {
  const latestRequest = getStageRequests(stage, requests).pop() ?? null;
  const state = latestRequest?.state;
  const activePhase = state === 'requested' || state === 'approved' ? state : 'idle';
  return {
    phase: stage.status === 'cleared' ? 'cleared' : activePhase,
    isBlocked: stage.blockingIncidentCount > 0,
    latestRequest,
  };
}

export const REJECTION_LABELS: Record<NonNullable<ClearanceRequest['rejectionReason']>, string> = {
  rejected: 'HQ rejected the request',
  withdrawn: 'HQ withdrew the approval',
  stage_closed: 'HQ closed the stage',
};

export function formatQuote(text: string | null): string | undefined {
  return text ? `“${text}”` : undefined;
}

/** "Waiting for HQ · 4 min" */
export function formatWait(
  subject: string,
  since: string | null | undefined,
  nowMs: number,
): string {
  return joinDetails(`Waiting for ${subject}`, since && formatAge(nowMs - Date.parse(since)));
}
