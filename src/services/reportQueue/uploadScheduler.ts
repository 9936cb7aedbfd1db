import type { QueuedReport, QueueEntry } from './types';

const RETRY_DELAYS_MS = [5_000, 15_000];
const MAX_RETRY_DELAY_MS = 60_000;

type Dependencies = {
  /** Returns the entries that may be uploaded now. */
  getUploadableEntries: () => QueueEntry[];
  /** Never rejects. After `signal` aborts it must change nothing, because a new attempt may run. */
  attemptUpload: (entry: QueueEntry, signal: AbortSignal) => Promise<{ shouldRetry: boolean }>;
};

type UploadScheduler = {
  flush: () => void;
  abortUploads: (kinds: QueueEntry['kind'][]) => void;
  retryOverdue: () => void;
  cancelRetries: () => void;
};

function compareUrgency(first: QueuedReport, second: QueuedReport): number {
  return (
    second.payload.severity - first.payload.severity ||
    first.payload.createdAt.localeCompare(second.payload.createdAt)
  );
}

/**
 * Decides when each entry is uploaded. Reports go concurrently, the most severe first, so that a
 * request that hangs delays no other. Photos go one at a time, when no report is in flight.
 */
export function createUploadScheduler({
  getUploadableEntries,
  attemptUpload,
}: Dependencies): UploadScheduler {
  const uploads = new Map<string, { kind: QueueEntry['kind']; controller: AbortController }>();
  const retries = new Map<string, { dueAtMs: number; timer: ReturnType<typeof setTimeout> }>();

  function startWaitingUploads(): void {
    const waitingEntries = getUploadableEntries().filter(
      ({ id }) => !uploads.has(id) && !retries.has(id),
    );
    const reports = waitingEntries.filter((entry) => entry.kind === 'report');
    reports.sort(compareUrgency).forEach((report) => void runUpload(report));

    const photo = waitingEntries.find((entry) => entry.kind === 'photo');
    if (photo && uploads.size === 0) void runUpload(photo);
  }

  async function runUpload(entry: QueueEntry): Promise<void> {
    const controller = new AbortController();
    uploads.set(entry.id, { kind: entry.kind, controller });
    const { shouldRetry } = await attemptUpload(entry, controller.signal);
    if (controller.signal.aborted) return;

    uploads.delete(entry.id);
    if (shouldRetry) scheduleRetry(entry);
    startWaitingUploads();
  }

  function scheduleRetry({ id, attemptCount }: QueueEntry): void {
    const delayMs = RETRY_DELAYS_MS[attemptCount] ?? MAX_RETRY_DELAY_MS;
    const timer = setTimeout(() => endBackoff([id]), delayMs);
    retries.set(id, { dueAtMs: Date.now() + delayMs, timer });
  }

  function cancelRetry(id: string): void {
    clearTimeout(retries.get(id)?.timer);
    retries.delete(id);
  }

  function endBackoff(ids: string[]): void {
    ids.forEach(cancelRetry);
    startWaitingUploads();
  }

  return {
    flush: () => endBackoff([...retries.keys()]),
    abortUploads(kinds) {
      for (const [id, { kind, controller }] of uploads) {
        if (!kinds.includes(kind)) continue;
        controller.abort();
        uploads.delete(id);
      }
    },
    retryOverdue() {
      const overdueRetries = [...retries].filter(([, { dueAtMs }]) => dueAtMs <= Date.now());
      if (overdueRetries.length > 0) endBackoff(overdueRetries.map(([id]) => id));
    },
    cancelRetries: () => [...retries.keys()].forEach(cancelRetry),
  };
}
