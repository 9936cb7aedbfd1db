import { createStore } from 'zustand/vanilla';

import type { PhotoStorage } from '../device';
import { createRecordStorage } from '../recordStorage';
import type { ReportQueue } from '../reportQueue/types';
import { type KeyValueStorage, logStorageError } from '../storage';
import type { LocationTracker } from '../tracking/types';
import { capturePosition, isCurrentPosition } from './capturePosition';
import { buildPayload, DEFAULT_FIELDS } from './draftRules';
import type { DraftsState, ReportDraft, ReportDrafts } from './types';

const FIX_TIMEOUT_MS = 5_000;

type Dependencies = {
  storage: KeyValueStorage;
  photoStorage: Pick<PhotoStorage, 'deletePhoto'>;
  trackerStore: LocationTracker['store'];
  reportQueue: Pick<ReportQueue, 'store' | 'addReport'>;
  createId: () => string;
};

/** A draft works from memory, so a storage failure is logged and never interrupts a report. */
export function createReportDrafts(dependencies: Dependencies): ReportDrafts {
  const { storage, photoStorage, trackerStore, reportQueue, createId } = dependencies;
  const recordStorage = createRecordStorage<ReportDraft>(storage, 'report-draft');
  const store = createStore<DraftsState>(() => ({ drafts: [], lastSentId: null }));

  const findDraft = (draftId: string): ReportDraft | undefined =>
    store.getState().drafts.find(({ id }) => id === draftId);

  function evictDraft(draftId: string): void {
    store.setState(({ drafts }) => ({ drafts: drafts.filter(({ id }) => id !== draftId) }));
  }

  function saveDraft(draft: ReportDraft): void {
    store.setState(({ drafts }) => ({
      drafts: [...drafts.filter(({ id }) => id !== draft.id), draft],
    }));
    recordStorage.write(draft).catch(logStorageError);
  }

  function updateDraft(draftId: string, changes: Partial<ReportDraft>): void {
    const draft = findDraft(draftId);
    if (draft) saveDraft({ ...draft, ...changes });
  }

  function deletePhoto(draft: ReportDraft | undefined): void {
    if (draft?.photoFileName) photoStorage.deletePhoto(draft.photoFileName).catch(logStorageError);
  }

  /** The stored draft is the only durable copy while the queue holds the report in memory alone. */
  function removeWhenRedundant(draft: ReportDraft): void {
    const unsubscribe = reportQueue.store.subscribe(removeIfRedundant);
    removeIfRedundant();

    function removeIfRedundant(): void {
      const { entries, unstoredIds } = reportQueue.store.getState();
      if (unstoredIds.includes(draft.id) && entries.some(({ id }) => id === draft.id)) return;
      unsubscribe();
      recordStorage.remove(draft).catch(logStorageError);
    }
  }

  function isStageTracked(stageId: string): boolean {
    const tracker = trackerStore.getState();
    return tracker.stageId === stageId && tracker.status !== 'stopped';
  }

  function waitForFix({ id, stageId }: ReportDraft): void {
    const deadlineMs = Date.now() + FIX_TIMEOUT_MS;
    const timer = setTimeout(stopWaiting, FIX_TIMEOUT_MS);
    const unsubscribe = trackerStore.subscribe(({ position: trackedPosition }) => {
      const nowMs = Date.now();
      // Android pauses timers in the background, and a late fix would be from another position.
      if (nowMs > deadlineMs || !isStageTracked(stageId)) return stopWaiting();

      const position = capturePosition(trackedPosition, nowMs);
      if (position) updateDraft(id, { position });
      if (isCurrentPosition(trackedPosition, nowMs)) stopWaiting();
    });

    function stopWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      updateDraft(id, { isAwaitingFix: false });
    }
  }

  return {
    store,
    async load() {
      // Taken before the read, during which the queue can deliver a report and remove it.
      const queuedIds = new Set(reportQueue.store.getState().entries.map(({ id }) => id));
      const { records } = await recordStorage.readAll();
      for (const draft of records) {
        // A process that was killed during Send leaves the report in both stores.
        if (queuedIds.has(draft.id)) removeWhenRedundant(draft);
        else if (!findDraft(draft.id)) saveDraft({ ...draft, isAwaitingFix: false });
      }
    },
    start({ stage, ...context }) {
      const nowMs = Date.now();
      const isTracked = !context.isRadioCall && isStageTracked(stage.id);
      const trackedPosition = isTracked ? trackerStore.getState().position : null;
      const draft: ReportDraft = {
        ...context,
        id: createId(),
        stageId: stage.id,
        stageLengthM: stage.lengthM,
        routeVersion: stage.routeVersion,
        createdAt: new Date(nowMs).toISOString(),
        position: capturePosition(trackedPosition, nowMs),
        isAwaitingFix: isTracked && !isCurrentPosition(trackedPosition, nowMs),
        fields: DEFAULT_FIELDS,
        photoFileName: null,
      };
      saveDraft(draft);
      if (draft.isAwaitingFix) waitForFix(draft);
      return draft.id;
    },
    setFields: (draftId, fields) => updateDraft(draftId, { fields }),
    setPhoto(draftId, photoFileName) {
      deletePhoto(findDraft(draftId));
      updateDraft(draftId, { photoFileName });
    },
    send(draftId) {
      const draft = findDraft(draftId);
      if (!draft) return;
      evictDraft(draftId);
      store.setState({ lastSentId: draftId });

      const { userId, eventId, stageLabel, timezone, photoFileName } = draft;
      const report = { userId, eventId, stageLabel, timezone, photoFileName };
      void reportQueue
        .addReport({ ...report, payload: buildPayload(draft) })
        .then(() => removeWhenRedundant(draft));
    },
    discard(draftId) {
      const draft = findDraft(draftId);
      if (!draft) return;
      evictDraft(draftId);
      deletePhoto(draft);
      recordStorage.remove(draft).catch(logStorageError);
    },
  };
}
