import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../lib/listeners';
import { queryKeys } from '../../lib/queryKeys';
import type { MemberEvent } from '../api/types';
import type { Selection } from '../selection';
import type { Session } from '../session';
import type { RouteStorage } from './routeStorage';

type AccessDependencies = {
  queryClient: QueryClient;
  routeStorage: RouteStorage;
  selection: Selection;
  session: Session;
};

/** Removes cached data that the user may no longer see: on sign-out, revocation or a new role. */
export function watchAccess(dependencies: AccessDependencies): Unsubscribe {
  const { queryClient, routeStorage, selection, session } = dependencies;
  let knownEvents: MemberEvent[] = [];

  function removeEvent(event: MemberEvent): void {
    if (selection.store.getState().eventId === event.id) selection.closeEvent();
    selection.setRevokedEventName(event.name);
    queryClient.removeQueries({ queryKey: queryKeys.event(event.id) });
    void routeStorage.removeRoutes(event.id);
  }

  function removeRoleData(eventId: string): void {
    const keys = [queryKeys.incidentLists, queryKeys.crew];
    for (const getKey of keys) {
      queryClient.removeQueries({ queryKey: getKey(eventId), type: 'inactive' });
    }
  }

  function compareEvents(): void {
    const previousEvents = knownEvents;
    const events = queryClient.getQueryData<MemberEvent[]>(queryKeys.events());
    if (events === previousEvents) return;
    knownEvents = events ?? [];
    if (!events) return;
    for (const previous of previousEvents) {
      const event = events.find(({ id }) => id === previous.id);
      if (!event) removeEvent(previous);
      else if (event.role !== previous.role) removeRoleData(event.id);
    }
  }

  const unsubscribeCache = queryClient.getQueryCache().subscribe(compareEvents);
  const unsubscribeSession = session.store.subscribe(({ status }) => {
    if (status !== 'signedOut') return;
    selection.closeEvent();
    queryClient.clear();
    void routeStorage.removeRoutes();
  });

  return () => {
    unsubscribeCache();
    unsubscribeSession();
  };
}
