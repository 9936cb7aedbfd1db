import { formatClockTime } from '../../helpers/dates';
import { formatKmPosition, joinDetails } from '../../helpers/format';
import { formatIncidentTitle } from '../../helpers/labels';
import { getErrorCodeText } from '../../lib/errorText';
import type { Severity } from '../../services/api/types';
import type { RecordKey } from '../../services/recordStorage';
import type { QueueEntry, QueueState, UploadFailure } from '../../services/reportQueue/types';

/** What the queue screen shows of one entry. */
export type QueueItem = RecordKey & {
  kind: QueueEntry['kind'];
  severity: Severity | null;
  title: string;
  details: string;
  note: string | null;
  photoFileName: string | null;
  /** Null while the entry is still being retried. */
  failureReason: string | null;
};

export type QueueSection = { title: string; items: QueueItem[] };

/** The general texts for these codes ask for a correction, which a queued entry cannot get. */
const FAILURE_TEXTS: Partial<Record<UploadFailure['code'], string>> = {
  invalid_input: 'The server refused it. Tell HQ by radio.',
  malformed_request: 'The server refused it. Tell HQ by radio.',
  not_found: 'Its stage no longer exists. Tell HQ by radio.',
  invalid_state: 'HQ already has a photo for this report.',
};

function getFailureReason({ code }: UploadFailure): string {
  if (code === 'photo_missing') return 'The photo is no longer on this phone.';
  return FAILURE_TEXTS[code] ?? getErrorCodeText(code);
}

function toQueueItem(entry: QueueEntry): QueueItem {
  const report = entry.kind === 'report' ? entry.payload : entry.incident;
  return {
    id: entry.id,
    userId: entry.userId,
    kind: entry.kind,
    severity: report.severity,
    title: formatIncidentTitle(report),
    details: joinDetails(
      entry.stageLabel,
      formatKmPosition(report.distanceFromStartM),
      formatClockTime(report.createdAt, entry.timezone),
    ),
    note: entry.kind === 'report' ? entry.payload.note : null,
    photoFileName: entry.photoFileName,
    failureReason: entry.failure && getFailureReason(entry.failure),
  };
}

function toUnreadableItem(key: RecordKey): QueueItem {
  return {
    ...key,
    kind: 'report',
    severity: null,
    title: 'Unreadable report',
    details: 'Saved on this phone',
    note: null,
    photoFileName: null,
    failureReason: 'This phone can’t open it. Check with HQ by radio.',
  };
}

/** Returns the sections that have items, with the most severe item of each first. */
export function getQueueSections({ entries, unreadableKeys }: QueueState): QueueSection[] {
  const items = [...entries.map(toQueueItem), ...unreadableKeys.map(toUnreadableItem)].sort(
    // The store's order changes with every attempt, so ties need a stable key.
    (first, second) =>
      (second.severity ?? 0) - (first.severity ?? 0) ||
      first.details.localeCompare(second.details) ||
      first.id.localeCompare(second.id),
  );
  const reports = items.filter(({ kind }) => kind === 'report');
  return [
    { title: 'Needs your attention', items: reports.filter((item) => item.failureReason) },
    { title: 'Waiting to send', items: reports.filter((item) => !item.failureReason) },
    { title: 'Photos of delivered reports', items: items.filter(({ kind }) => kind === 'photo') },
  ].filter((section) => section.items.length > 0);
}
