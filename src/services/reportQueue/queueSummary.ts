import type { QueueState } from './types';

export type QueueSummary = {
  /** False while the stored entries are unknown: the counts may then be too low. */
  isLoaded: boolean;
  /** Reports that are still being retried. */
  queuedCount: number;
  /** Reports that the server refused, and stored entries that cannot be read. */
  failedCount: number;
  /** Photos of delivered reports, waiting or refused. */
  photoCount: number;
  unsentCount: number;
  hasUnsentCritical: boolean;
};

export function selectUserQueue(state: QueueState, userId: string | undefined): QueueState {
  const entries = state.entries.filter((entry) => entry.userId === userId);
  return {
    loadStatus: state.loadStatus,
    entries,
    unstoredIds: state.unstoredIds.filter((id) => entries.some((entry) => entry.id === id)),
    unreadableKeys: state.unreadableKeys.filter((key) => key.userId === userId),
  };
}

export function summarizeQueue({ loadStatus, entries, unreadableKeys }: QueueState): QueueSummary {
  const reports = entries.filter((entry) => entry.kind === 'report');
  const queuedCount = reports.filter(({ failure }) => !failure).length;
  return {
    isLoaded: loadStatus === 'loaded',
    queuedCount,
    failedCount: reports.length - queuedCount + unreadableKeys.length,
    photoCount: entries.length - reports.length,
    unsentCount: entries.length + unreadableKeys.length,
    hasUnsentCritical: reports.some(({ payload }) => payload.severity === 3),
  };
}
