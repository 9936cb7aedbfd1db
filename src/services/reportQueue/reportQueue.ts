import type { Incident } from '../api/types';
import type { PhotoStorage } from '../device';
import type { RecordKey } from '../recordStorage';
import type { Session } from '../session';
import { type KeyValueStorage, logStorageError } from '../storage';
import { createEntryStore } from './entryStore';
import type { QueuedPhoto, QueueEntry, ReportContext, ReportQueue } from './types';
import type { Uploader } from './uploader';
import { createUploadScheduler } from './uploadScheduler';

type Dependencies = {
  storage: KeyValueStorage;
  photoStorage: Pick<PhotoStorage, 'deletePhoto'>;
  sessionStore: Session['store'];
  upload: Uploader;
  createId: () => string;
  /** Receives the server's record after each upload, before the entry leaves the queue. */
  onDelivered: (incident: Incident) => void;
};

function buildPhotoEntry(
  { id, userId, eventId, stageLabel, timezone }: RecordKey & ReportContext,
  incident: Incident,
  photoFileName: string,
): QueuedPhoto {
  const { severity, type, carNumber, distanceFromStartM, createdAt } = incident;
  return {
    kind: 'photo',
    id,
    userId,
    eventId,
    stageLabel,
    timezone,
    incident: { id: incident.id, severity, type, carNumber, distanceFromStartM, createdAt },
    photoFileName,
    attemptCount: 0,
    failure: null,
  };
}

/** An entry leaves the queue in two ways only: the server confirms it, or its author discards it. */
export function createReportQueue(dependencies: Dependencies): ReportQueue {
  const { storage, photoStorage, sessionStore, upload, createId, onDelivered } = dependencies;
  const entryStore = createEntryStore(storage);
  const { store } = entryStore;
  const scheduler = createUploadScheduler({
    getUploadableEntries: () => getOwnEntries().filter(({ failure }) => !failure),
    attemptUpload,
  });

  function getOwnEntries(): QueueEntry[] {
    const { user } = sessionStore.getState();
    return store.getState().entries.filter(({ userId }) => userId === user?.id);
  }

  async function attemptUpload(
    entry: QueueEntry,
    signal: AbortSignal,
  ): Promise<{ shouldRetry: boolean }> {
    const { token } = sessionStore.getState();
    if (!token) return { shouldRetry: true };
    const result = await upload(entry, { token, signal });
    if (signal.aborted) return { shouldRetry: false };

    if (result.outcome === 'delivered') {
      completeUpload(entry, result.incident);
    } else {
      const failure = result.outcome === 'failed' ? result.failure : null;
      void entryStore.save({ ...entry, attemptCount: entry.attemptCount + 1, failure });
    }
    return { shouldRetry: result.outcome === 'retry' };
  }

  function completeUpload(entry: QueueEntry, incident: Incident): void {
    onDelivered(incident);
    if (entry.kind === 'report' && entry.photoFileName && !incident.photoKey) {
      // The photo takes over the report's key in one write, so a kill cannot separate them.
      void entryStore.save(buildPhotoEntry(entry, incident, entry.photoFileName));
    } else {
      entryStore.evict(entry.id);
      // An entry left in storage is uploaded again after a restart, which the server ignores.
      deleteStored(entry, entry.photoFileName).catch(logStorageError);
    }
  }

  async function deleteStored(
    key: RecordKey,
    photoFileName: string | null | undefined,
  ): Promise<void> {
    await entryStore.removeStored(key);
    if (photoFileName) await photoStorage.deletePhoto(photoFileName).catch(logStorageError);
  }

  async function discard(key: RecordKey): Promise<void> {
    const entry = store.getState().entries.find(({ id }) => id === key.id);
    // The entry may have been requeued while its confirmation was on screen.
    if (entry && !entry.failure) return;
    await deleteStored(key, entry?.photoFileName);
    entryStore.evict(key.id);
  }

  async function load(): Promise<void> {
    await entryStore.load();
    scheduler.flush();
  }

  function flush(): void {
    const { loadStatus, unreadableKeys } = store.getState();
    // A read can fail for a while only, for example before the phone's first unlock.
    if (loadStatus === 'failed' || unreadableKeys.length > 0) void load();
    scheduler.flush();
  }

  return {
    store,
    load,
    flush,
    discard,
    retryOverdue: scheduler.retryOverdue,
    async addReport(report) {
      const id = report.payload.clientId;
      await entryStore.save({ ...report, kind: 'report', id, attemptCount: 0, failure: null });
      // On a slow link a photo takes all the bandwidth. It starts again after the report.
      scheduler.abortUploads(['photo']);
      scheduler.flush();
    },
    async addPhoto(incident, context, photoFileName) {
      const replacedEntries = getOwnEntries().filter(
        (entry) => entry.kind === 'photo' && entry.incident.id === incident.id,
      );
      const key = { id: createId(), userId: incident.reporterId };
      await entryStore.save(buildPhotoEntry({ ...key, ...context }, incident, photoFileName));
      scheduler.flush();
      await Promise.all(replacedEntries.map(discard)).catch(logStorageError);
    },
    requeue(predicate) {
      const entries = getOwnEntries().filter((entry) => entry.failure && predicate(entry));
      entries.forEach((entry) => void entryStore.save({ ...entry, failure: null }));
      if (entries.length > 0) scheduler.flush();
    },
    restartUploads(kinds) {
      scheduler.abortUploads(kinds);
      flush();
    },
    stop() {
      scheduler.abortUploads(['report', 'photo']);
      scheduler.cancelRetries();
    },
  };
}
