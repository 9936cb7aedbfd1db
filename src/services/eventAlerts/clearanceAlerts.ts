import {
  formatQuote,
  getStageClearance,
  getStageRequests,
  REJECTION_LABELS,
} from '../../helpers/clearance';
import { formatStageCode } from '../../helpers/labels';
import { isControlRole } from '../../helpers/roles';
import type { Clearance, Role, Stage } from '../api/types';
import type { EventAlert } from './types';

/** How long a rejection or an override is still announced, for a phone that was offline. */
const RECENT_DECISION_MS = 10 * 60_000;
/** How long after its acknowledgement the 0 car can still be at the start or on the stage. */
const RECENT_RELEASE_MS = 30 * 60_000;

type ClearanceAlertInput = {
  role: Role;
  stage: Stage;
  clearance: Clearance;
  /** The cached data is known to be current. A release is never announced without that. */
  isConfirmed: boolean;
  nowMs: number;
};

type AlertContent = Pick<EventAlert, 'key' | 'kind' | 'title' | 'body'> & { isUrgent?: boolean };

function getStateAlert(input: ClearanceAlertInput): AlertContent | null {
  const { role, stage, clearance, isConfirmed } = input;
  const { phase, isBlocked, latestRequest } = getStageClearance(stage, clearance.requests);
  const code = formatStageCode(stage);
  const isReleased = phase === 'approved' || phase === 'cleared';

  if (isReleased && isBlocked && (isControlRole(role) || role === '0')) {
    const title = `${code} is not clear`;
    const body = 'Critical incident. Hold the cars.';
    // The version changes with the blocking incidents, so a further one is announced too.
    return { key: `blocked:${stage.version}`, kind: 'hazard', title, body, isUrgent: true };
  }
  if (phase === 'requested' && role === 'HQ') {
    const body = formatQuote(latestRequest?.note ?? null) ?? 'RACB is waiting for your decision.';
    const title = `${code} release requested`;
    return { key: `requested:${latestRequest?.id}`, kind: 'release', title, body };
  }
  if (phase === 'approved' && role === '0' && isConfirmed) {
    const body = 'Approved by HQ. Acknowledge it to clear the stage.';
    const title = `${code} is released`;
    return { key: `approved:${latestRequest?.id}`, kind: 'release', title, body };
  }
  return null;
}

/** Needs current data, because an acknowledgement arrives just before its cleared stage. */
function getEndedReleaseAlert(input: ClearanceAlertInput): AlertContent | null {
  const { role, stage, clearance, isConfirmed, nowMs } = input;
  const { phase, latestRequest: request } = getStageClearance(stage, clearance.requests);
  if (role !== '0' || !isConfirmed || phase !== 'idle' || !request?.releasedAt) return null;
  if (nowMs - Date.parse(request.releasedAt) >= RECENT_RELEASE_MS) return null;
  const title = `${formatStageCode(stage)} is no longer cleared`;
  const body = 'HQ ended the release. Check by radio.';
  return { key: `ended:${request.id}`, kind: 'hazard', title, body, isUrgent: true };
}

function getDecisionAlerts({ role, stage, clearance, nowMs }: ClearanceAlertInput): AlertContent[] {
  const isRecent = (time: string): boolean => nowMs - Date.parse(time) < RECENT_DECISION_MS;
  const code = formatStageCode(stage);
  const alerts: AlertContent[] = [];

  // The 0 car only knows of approved requests, so a new request does not end its notice.
  const request = getStageRequests(stage, clearance.requests)
    .filter(({ approvedAt }) => role === 'RACB' || (role === '0' && approvedAt))
    .pop();
  if (request?.rejectionReason && request.rejectedAt && isRecent(request.rejectedAt)) {
    alerts.push({
      key: `rejected:${request.id}`,
      kind: 'incident',
      title: `${code}: ${REJECTION_LABELS[request.rejectionReason]}`,
      body: formatQuote(request.decisionNote) ?? 'The stage is not released.',
      isUrgent: role === '0',
    });
  }

  for (const { id, stageId, reason, createdAt } of clearance.overrides) {
    if (role !== 'RACB' || stageId !== stage.id || !isRecent(createdAt)) continue;
    const title = `${code}: HQ overrode the block`;
    alerts.push({ key: `override:${id}`, kind: 'incident', title, body: `“${reason}”` });
  }
  return alerts;
}

export function getClearanceAlerts(input: ClearanceAlertInput): EventAlert[] {
  const stageId = input.stage.id;
  return [getStateAlert(input), getEndedReleaseAlert(input), ...getDecisionAlerts(input)]
    .filter((content) => content !== null)
    .map((content) => ({
      ...content,
      key: `${stageId}:${content.key}`,
      topic: 'clearance',
      stageId,
      isUrgent: content.isUrgent ?? false,
    }));
}
