import { createPersistedStore, type KeyValueStorage, type PersistedStore } from './storage';

export type PreferenceValues = { isSoundEnabled: boolean; hasSeenHints: boolean };

export type Preferences = PersistedStore<PreferenceValues>;

export function createPreferences(storage: KeyValueStorage): Preferences {
  return createPersistedStore<PreferenceValues>(storage, 'preferences', {
    isSoundEnabled: true,
    hasSeenHints: false,
  });
}
