import type { IconName } from '../../components/ui';
import { formatShortClockTime } from '../../helpers/dates';
import { formatCount, formatKmPosition, joinDetails } from '../../helpers/format';
import type { Incident } from '../../services/api/types';
import type { ReportDraft } from '../../services/reportDrafts/types';
import { summarizeQueue } from '../../services/reportQueue/queueSummary';
import type { QueueState } from '../../services/reportQueue/types';

const DELIVERED_NOTICE_DURATION_MS = 5 * 60_000;
const SEEN_NOTICE_DURATION_MS = 60_000;

/** The content of one banner. */
export type Notice = {
  tone: 'info' | 'success' | 'warning' | 'danger' | 'critical';
  icon: IconName;
  title: string;
  message: string;
};

export const SENDING_NOTICE: Notice = {
  tone: 'info',
  icon: 'cloud-upload',
  title: 'Sending…',
  message: 'Your report is on its way to HQ',
};

/** True while the only unsent reports are on their first attempt. */
export function isFirstAttemptRunning({ entries, unreadableKeys }: QueueState): boolean {
  const reports = entries.filter(({ kind }) => kind === 'report');
  return (
    reports.length > 0 &&
    unreadableKeys.length === 0 &&
    reports.every(({ attemptCount }) => attemptCount === 0)
  );
}

export function getUnsentNotice(queue: QueueState): Notice | null {
  const { queuedCount, failedCount, hasUnsentCritical } = summarizeQueue(queue);
  if (queuedCount + failedCount === 0) return null;

  const counts = joinDetails(
    failedCount > 0 && `${failedCount} failed`,
    queuedCount > 0 && `${queuedCount} queued`,
  );
  const pronoun = queuedCount + failedCount === 1 ? 'it' : 'them';
  if (hasUnsentCritical) {
    const message = joinDetails('Critical report', counts);
    return { tone: 'critical', icon: 'radio', title: 'Not sent. Use the radio.', message };
  }
  if (failedCount > 0) {
    const message = `HQ doesn’t have ${pronoun}. See why.`;
    return { tone: 'danger', icon: 'alert-circle', title: counts, message };
  }
  const message = `HQ doesn’t have ${pronoun} yet`;
  return { tone: 'warning', icon: 'cloud-offline', title: counts, message };
}

export function getStorageNotice({ loadStatus, unstoredIds }: QueueState): Notice | null {
  const style = { tone: 'danger', icon: 'save' } as const;
  if (unstoredIds.length > 0) {
    return { ...style, title: 'Not saved on this phone', message: 'Keep the app open to send it' };
  }
  if (loadStatus === 'failed') {
    return { ...style, title: 'Can’t read saved reports', message: 'Some may not have been sent' };
  }
  return null;
}

export function getFailedPhotoNotice({ entries }: QueueState): Notice | null {
  const count = entries.filter(({ kind, failure }) => kind === 'photo' && failure).length;
  if (count === 0) return null;
  const title = `${formatCount(count, 'photo')} not sent`;
  return { tone: 'warning', icon: 'image', title, message: 'HQ has the report itself' };
}

export function getDraftNotice({ stageLabel, createdAt, timezone }: ReportDraft): Notice {
  const message = joinDetails('Not sent', formatShortClockTime(createdAt, timezone), stageLabel);
  return { tone: 'warning', icon: 'create', title: 'Unfinished report', message };
}

export function findLatestReport(
  incidents: Incident[],
  userId: string,
  stageId?: string,
): Incident | undefined {
  return incidents
    .filter(
      (incident) => incident.reporterId === userId && (!stageId || incident.stageId === stageId),
    )
    .sort((first, second) => Date.parse(first.receivedAt) - Date.parse(second.receivedAt))
    .pop();
}

/** Confirms `incident`, the user's latest report, for a while after each step. */
export function getReceiptNotice(
  incident: Incident,
  { nowMs, hasPendingPhoto }: { nowMs: number; hasPendingPhoto: boolean },
): Notice | null {
  const { seenAt, receivedAt, distanceFromStartM, isOffRoute } = incident;
  const durationMs = seenAt ? SEEN_NOTICE_DURATION_MS : DELIVERED_NOTICE_DURATION_MS;
  if (nowMs - Date.parse(seenAt ?? receivedAt) > durationMs) return null;

  const hasKm = distanceFromStartM !== null && !isOffRoute;
  return {
    tone: 'success',
    icon: seenAt ? 'checkmark-done' : 'checkmark',
    title: seenAt ? 'Seen by HQ' : 'Delivered',
    message: joinDetails(
      hasKm ? `Your report at ${formatKmPosition(distanceFromStartM)}` : 'Your report',
      hasPendingPhoto && 'photo to follow',
    ),
  };
}
