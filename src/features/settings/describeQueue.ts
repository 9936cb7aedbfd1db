import { formatCount } from '../../helpers/format';
import type { QueueSummary } from '../../services/reportQueue/queueSummary';
import type { Tone } from '../../theme';

/** Names the most urgent part of the queue. "None" requires that the stored queue was read. */
export function getQueueChip(summary: QueueSummary): { label: string; tone: Tone } {
  const { failedCount, queuedCount, photoCount, isLoaded } = summary;
  if (failedCount > 0) return { label: `${failedCount} failed`, tone: 'danger' };
  if (queuedCount > 0) return { label: `${queuedCount} queued`, tone: 'warning' };
  if (photoCount > 0) return { label: formatCount(photoCount, 'photo'), tone: 'warning' };
  return isLoaded ? { label: 'None', tone: 'neutral' } : { label: 'Unknown', tone: 'warning' };
}

/** Returns what a sign-out leaves unsent, or null when the queue is known to be empty. */
export function getSignOutWarning(summary: QueueSummary, draftCount: number): string | null {
  const reportCount = summary.queuedCount + summary.failedCount;
  if (reportCount > 0) return `${formatCount(reportCount, 'report')} not sent yet`;
  if (draftCount > 0) return `${formatCount(draftCount, 'unfinished report')} not sent yet`;
  if (summary.photoCount > 0) {
    return `${formatCount(summary.photoCount, 'photo')} not sent yet`;
  }
  return summary.isLoaded ? null : 'You may have unsent reports';
}
