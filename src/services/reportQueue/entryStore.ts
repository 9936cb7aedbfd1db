import { createStore, type StoreApi } from 'zustand/vanilla';

import { createRecordStorage, type RecordKey } from '../recordStorage';
import type { KeyValueStorage } from '../storage';
import type { QueueEntry, QueueState } from './types';

type EntryStore = {
  store: StoreApi<QueueState>;
  /** Never rejects: a failure shows as `loadStatus`. */
  load: () => Promise<void>;
  /** Changes the state at once, then writes it. Never rejects: see `unstoredIds`. */
  save: (entry: QueueEntry) => Promise<void>;
  /** Removes the entry from the state only. */
  evict: (id: string) => void;
  removeStored: (key: RecordKey) => Promise<void>;
};

/** Holds the queue's entries in memory and writes every change through to storage. */
export function createEntryStore(storage: KeyValueStorage): EntryStore {
  const recordStorage = createRecordStorage<QueueEntry>(storage, 'report-queue');
  const store = createStore<QueueState>(() => ({
    loadStatus: 'loading',
    entries: [],
    unstoredIds: [],
    unreadableKeys: [],
  }));
  // Memory is newer than storage for these ids, so a slow load cannot bring an entry back.
  const knownIds = new Set<string>();

  function setStored(id: string, isStored: boolean): void {
    const { unstoredIds } = store.getState();
    if (unstoredIds.includes(id) !== isStored) return;
    store.setState({
      unstoredIds: isStored ? unstoredIds.filter((other) => other !== id) : [...unstoredIds, id],
    });
  }

  return {
    store,
    async load() {
      try {
        const { records, unreadableKeys } = await recordStorage.readAll();
        const newEntries = records.filter(({ id }) => !knownIds.has(id));
        newEntries.forEach(({ id }) => knownIds.add(id));
        store.setState(({ entries }) => ({
          loadStatus: 'loaded',
          entries: [...newEntries, ...entries],
          unreadableKeys: unreadableKeys.filter(({ id }) => !knownIds.has(id)),
        }));
      } catch {
        store.setState({ loadStatus: 'failed' });
      }
    },
    async save(entry) {
      knownIds.add(entry.id);
      const write = recordStorage.write(entry);
      store.setState(({ entries }) => ({
        entries: [...entries.filter(({ id }) => id !== entry.id), entry],
      }));
      const isStored = await write.then(
        () => true,
        () => false,
      );
      setStored(entry.id, isStored);
    },
    evict(id) {
      store.setState(({ entries, unreadableKeys }) => ({
        entries: entries.filter((entry) => entry.id !== id),
        unreadableKeys: unreadableKeys.filter((key) => key.id !== id),
      }));
    },
    removeStored: recordStorage.remove,
  };
}
