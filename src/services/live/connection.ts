import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createListeners, type Listeners } from '../../lib/listeners';
import type { ApiClient } from '../api/client';
import type { LiveMessage } from '../api/types';
import type { AppStatus } from '../appStatus';
import type { EventCache } from '../cache/eventCache';
import type { OpenEvent } from '../cache/openEvent';
import { getStageScope } from '../cache/queries';
import type { DeviceServices } from '../device';
import type { ServerClock } from '../serverClock';
import type { Session } from '../session';
import { type LiveScope, markScopeCurrent, refetchScope } from './eventRefetch';
import { startSubscription, type Subscription, type SubscriptionState } from './subscription';

/** Only `connected` guarantees that the open event's cached data is complete and current. */
export type ConnectionStatus = 'connected' | 'reconnecting' | 'noSignal' | 'unreachable';

export type Connection = {
  store: StoreApi<{ status: ConnectionStatus }>;
  /** Fires when the server has subscribed a socket, which proves that it is reachable. */
  onReady: Listeners<void>['subscribe'];
  /** Fetches the open event's data again. */
  refresh: () => void;
  dispose: () => void;
};

/** The server's heartbeat interval of 10 s, plus network delay. */
const MAX_MESSAGE_INTERVAL_MS = 12_000;

type ConnectionDependencies = {
  device: Pick<DeviceServices, 'apiUrl' | 'createSocket'>;
  api: ApiClient;
  appStatus: AppStatus;
  eventCache: EventCache;
  openEvent: OpenEvent;
  queryClient: QueryClient;
  serverClock: ServerClock;
  session: Session;
};

/** True once the server is known to be unreachable. A brief reconnection does not count. */
export function isOfflineStatus(status: ConnectionStatus): boolean {
  return status === 'noSignal' || status === 'unreachable';
}

function getSocketUrl(apiUrl: string, { event, stageId }: LiveScope): string {
  const stageParameter = stageId ? `&stageId=${stageId}` : '';
  return `${apiUrl.replace(/^http/, 'ws')}/live?eventId=${event.id}${stageParameter}`;
}

/** `state` is null while no event is open. */
function getConnectionStatus(
  state: SubscriptionState | null,
  hasSignal: boolean,
): ConnectionStatus {
  if (state === 'current') return 'connected';
  if (!hasSignal) return 'noSignal';
  if (state === 'failed') return 'unreachable';
  return state === 'catchingUp' ? 'reconnecting' : 'connected';
}

/** Keeps one subscription to the open event and opened stage, and feeds it into the cache. */
export function createConnection(dependencies: ConnectionDependencies): Connection {
  const { device, appStatus, eventCache, openEvent, serverClock, session } = dependencies;
  const store = createStore<{ status: ConnectionStatus }>(() => ({ status: 'reconnecting' }));
  const readyListeners = createListeners();
  let subscription: Subscription | null = null;
  let subscriptionKey: string | null = null;
  let state: SubscriptionState | null = null;
  let scope: LiveScope | null = null;
  let lastMessageAtMs = 0;

  function setState(nextState: SubscriptionState | null): void {
    const wasCurrent = state === 'current';
    state = nextState;
    store.setState({ status: getConnectionStatus(state, appStatus.store.getState().hasSignal) });
    if (wasCurrent && state !== 'current' && scope) {
      markScopeCurrent(dependencies.queryClient, scope, lastMessageAtMs);
    }
  }

  function handleMessage(message: LiveMessage): void {
    lastMessageAtMs = Date.now();
    // An approval makes that stage's existing incidents visible to the 0 car.
    if (message.type === 'clearance.updated' && scope?.event.role === '0') subscription?.refresh();
    switch (message.type) {
      case 'ready':
      case 'heartbeat':
        serverClock.setServerTime(message.data.serverTime);
        break;
      default:
        eventCache.applyMessage(message);
    }
    if (message.type === 'ready') readyListeners.emit();
  }

  function subscribeToScope(nextScope: LiveScope, token: string): Subscription {
    return startSubscription({
      createSocket: device.createSocket,
      url: getSocketUrl(device.apiUrl, nextScope),
      token,
      refetch: (signal) => refetchScope(dependencies, nextScope, signal),
      onMessage: handleMessage,
      onStateChange: setState,
      onRefusal(refusal) {
        if (refusal === 'unauthenticated') void session.signOut({ hasExpired: true });
        else eventCache.applyMessage({ type: 'event.left', data: nextScope.event });
      },
    });
  }

  function updateSubscription(): void {
    const { token } = session.store.getState();
    const { event, openedStage } = openEvent.store.getState();
    const stageId = event && getStageScope(event, openedStage?.id ?? null);
    const key = token && event && [token, event.id, event.role, stageId].join();
    if (key === subscriptionKey) return;
    subscriptionKey = key;
    subscription?.close();
    subscription = null;
    setState(key ? 'catchingUp' : null);
    scope = token && event ? { event, stageId } : null;
    if (token && scope) subscription = subscribeToScope(scope, token);
  }

  const unsubscribers = [
    session.store.subscribe(updateSubscription),
    openEvent.store.subscribe(updateSubscription),
    appStatus.store.subscribe(({ hasSignal }, previous) => {
      // A socket does not notice a lost signal until its silence timeout.
      if (previous.hasSignal && !hasSignal) subscription?.reconnect();
      setState(state);
    }),
    appStatus.onResume(() => {
      // The silence timeout does not run while the app is suspended or the phone sleeps.
      const hasMissedHeartbeat = Date.now() - lastMessageAtMs > MAX_MESSAGE_INTERVAL_MS;
      if (state !== 'current' || hasMissedHeartbeat) subscription?.reconnect();
    }),
  ];
  setState(null);

  return {
    store,
    onReady: readyListeners.subscribe,
    refresh: () => subscription?.refresh(),
    dispose() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      subscription?.close();
    },
  };
}
