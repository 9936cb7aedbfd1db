import type { QueryClient } from '@tanstack/react-query';

import type { ApiError } from '../lib/errors';
import { type Alerter, createAlerter } from './alerter';
import { type ApiClient, createApiClients } from './api/client';
import { type AppStatus, createAppStatus } from './appStatus';
import { watchAccess } from './cache/accessWatcher';
import { createEventCache, type EventCache } from './cache/eventCache';
import { createOpenEvent, type OpenEvent } from './cache/openEvent';
import { createQueries, type Queries } from './cache/queries';
import { createQueryClient, persistQueryCache } from './cache/queryClient';
import { createRouteDownloader } from './cache/routeDownloader';
import { watchMissingRoutes } from './cache/routePrefetch';
import { createRouteStorage } from './cache/routeStorage';
import type { DeviceServices } from './device';
import { type Connection, createConnection } from './live/connection';
import { createPermissions, type Permissions } from './permissions';
import { createPreferences, type Preferences } from './preferences';
import { createSelection, type Selection } from './selection';
import { createServerClock, type ServerClock } from './serverClock';
import { createSession, type Session } from './session';
import type { KeyValueStorage } from './storage';

/** The services that every feature builds on. They run outside React, on every screen. */
export type CoreServices = {
  device: DeviceServices;
  storage: KeyValueStorage;
  api: ApiClient;
  uploadApi: ApiClient;
  queryClient: QueryClient;
  queries: Queries;
  eventCache: EventCache;
  session: Session;
  selection: Selection;
  openEvent: OpenEvent;
  connection: Connection;
  appStatus: AppStatus;
  serverClock: ServerClock;
  preferences: Preferences;
  permissions: Permissions;
  alerter: Alerter;
  /** Reads the stored state: the cache first, then the session, then the open event. */
  restore: () => Promise<void>;
  disposeCore: () => void;
};

export function createCoreServices(device: DeviceServices, storage: KeyValueStorage): CoreServices {
  const appStatus = createAppStatus(device.network);
  const serverClock = createServerClock();
  const session = createSession(storage, device.tokenStorage);
  const selection = createSelection(storage);
  const preferences = createPreferences(storage);
  const permissions = createPermissions(device);
  const alerter = createAlerter({ device, appStatus, permissions, preferences });

  const { api, uploadApi } = createApiClients({
    apiUrl: device.apiUrl,
    fetch: device.fetch,
    getToken: () => session.store.getState().token,
    onRejection: handleRejection,
  });
  const queryClient = createQueryClient();
  const eventCache = createEventCache(queryClient);
  const routeStorage = createRouteStorage(storage);
  const routeDownloader = createRouteDownloader(api, selection);
  const queries = createQueries({ api, eventCache, routeDownloader, routeStorage });
  const openEvent = createOpenEvent({ queryClient, queries, selection });
  const eventData = { queryClient, queries, eventCache, openEvent };
  const connection = createConnection({
    ...eventData,
    api,
    device,
    appStatus,
    serverClock,
    session,
  });
  const persistence = persistQueryCache(queryClient, storage);

  function handleRejection({ code }: ApiError): void {
    if (code === 'unauthenticated') void session.signOut({ hasExpired: true });
    // The list of events tells whether the user was revoked or has another role.
    if (code === 'not_member' || code === 'forbidden') {
      void queryClient.prefetchQuery(queries.events());
    }
  }

  const disposers = [
    watchAccess({ queryClient, routeStorage, selection, session }),
    watchMissingRoutes(eventData),
    appStatus.onResume(() => {
      void permissions.refresh();
      if (openEvent.store.getState().event) return;
      void queryClient.refetchQueries({ type: 'active' });
    }),
    persistence.unsubscribe,
    connection.dispose,
    openEvent.dispose,
    appStatus.dispose,
  ];

  return {
    ...eventData,
    device,
    storage,
    api,
    uploadApi,
    session,
    selection,
    connection,
    appStatus,
    serverClock,
    preferences,
    permissions,
    alerter,
    async restore() {
      // The keychain can be locked while the app starts in the background.
      await appStatus.waitForForeground();
      await Promise.all([persistence.restored, preferences.restore(), permissions.refresh()]);
      await session.restore();
      if (session.store.getState().status === 'signedIn') await selection.restore();
    },
    disposeCore: () => disposers.forEach((dispose) => dispose()),
  };
}
