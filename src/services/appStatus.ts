import { AppState, type AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../lib/listeners';
import type { NetworkMonitor } from './device';

type AppStatusState = { hasSignal: boolean; isForeground: boolean };

export type AppStatus = {
  store: StoreApi<AppStatusState>;
  /** Calls `listener` when the signal returns and when the app enters the foreground. */
  onResume: (listener: () => void) => Unsubscribe;
  waitForForeground: () => Promise<void>;
  dispose: () => void;
};

const isForegroundStatus = (status: AppStateStatus): boolean => status !== 'background';

export function createAppStatus(network: NetworkMonitor): AppStatus {
  const store = createStore<AppStatusState>(() => ({
    hasSignal: true,
    isForeground: isForegroundStatus(AppState.currentState),
  }));
  const unsubscribeNetwork = network.subscribe((hasSignal) => store.setState({ hasSignal }));
  const appStateSubscription = AppState.addEventListener('change', (status) =>
    store.setState({ isForeground: isForegroundStatus(status) }),
  );

  return {
    store,
    onResume: (listener) =>
      store.subscribe((state, previous) => {
        const hasSignalReturned = state.hasSignal && !previous.hasSignal;
        const hasEnteredForeground = state.isForeground && !previous.isForeground;
        if (hasSignalReturned || hasEnteredForeground) listener();
      }),
    waitForForeground: () =>
      new Promise((resolve) => {
        if (store.getState().isForeground) return resolve();
        const unsubscribe = store.subscribe(({ isForeground }) => {
          if (!isForeground) return;
          unsubscribe();
          resolve();
        });
      }),
    dispose() {
      unsubscribeNetwork();
      appStateSubscription.remove();
    },
  };
}
