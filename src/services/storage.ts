import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiRemove'
>;

export type PersistedStore<State> = { store: StoreApi<State>; restore: () => Promise<void> };

const STORE_FORMAT_VERSION = 1;

/** Creates a store that writes each change to `storageKey`. A failed write keeps it in memory. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  storageKey: string,
  initialState: State,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: STORE_FORMAT_VERSION,
      skipHydration: true,
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.getItem(key),
        setItem: (key, value) => storage.setItem(key, value).catch(logStorageError),
        removeItem: (key) => storage.removeItem(key),
      })),
    }),
  );
  return { store, restore: async () => store.persist.rehydrate() };
}

export function logStorageError(error: unknown): void {
  console.warn('Storage operation failed', error);
}
