import type { LiveMessage } from '../api/types';
import { type LiveSocketOptions, openLiveSocket } from './liveSocket';

export const POLL_INTERVAL_MS = 15_000;

/**
 * - `current`: the socket is subscribed and everything was fetched after that, so no change is
 *   missing from the cache.
 * - `catchingUp`: the socket or the refetch is pending. Polling runs meanwhile.
 * - `failed`: the last refetch failed. Polling continues.
 */
export type SubscriptionState = 'current' | 'catchingUp' | 'failed';

type SubscriptionOptions = Omit<LiveSocketOptions, 'onDisconnect'> & {
  /** Fetches everything that the socket reports on. A later refetch aborts `signal`. */
  refetch: (signal: AbortSignal) => Promise<void>;
  onStateChange: (state: SubscriptionState) => void;
};

export type Subscription = {
  refresh: () => void;
  /** Replaces the socket without waiting for the backoff, and polls at once. */
  reconnect: () => void;
  close: () => void;
};

/** Subscribes first and fetches second, and polls whenever that pair does not hold. */
export function startSubscription(options: SubscriptionOptions): Subscription {
  const { refetch, onStateChange, onMessage } = options;
  let state: SubscriptionState = 'catchingUp';
  let isSocketReady = false;
  let refetchController = new AbortController();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function setState(nextState: SubscriptionState): void {
    if (nextState === state) return;
    state = nextState;
    onStateChange(state);
  }

  async function refresh(): Promise<void> {
    refetchController.abort();
    refetchController = new AbortController();
    const { signal } = refetchController;
    clearTimeout(pollTimer);
    pollTimer = setTimeout(refresh, POLL_INTERVAL_MS);
    if (state === 'current') setState('catchingUp');
    try {
      await refetch(signal);
      if (signal.aborted) return;
      if (isSocketReady) clearTimeout(pollTimer);
      setState(isSocketReady ? 'current' : 'catchingUp');
    } catch {
      if (!signal.aborted) setState('failed');
    }
  }

  function handleMessage(message: LiveMessage): void {
    if (message.type === 'ready') {
      isSocketReady = true;
      setState('catchingUp');
      void refresh();
    }
    onMessage(message);
  }

  function handleDisconnect(): void {
    if (!isSocketReady) return;
    isSocketReady = false;
    void refresh();
  }

  const socket = openLiveSocket({
    ...options,
    onMessage: handleMessage,
    onDisconnect: handleDisconnect,
  });
  void refresh();

  return {
    refresh: () => void refresh(),
    reconnect() {
      isSocketReady = false;
      socket.reconnect();
      void refresh();
    },
    close() {
      refetchController.abort();
      clearTimeout(pollTimer);
      socket.close();
    },
  };
}
