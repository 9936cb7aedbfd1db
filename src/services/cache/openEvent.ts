import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clearance, Incident, MemberEvent, RoutePoint, Stage } from '../api/types';
import type { Selection } from '../selection';
import type { Queries, QueryDefinition } from './queries';

/** The cached data of the open event. A list is null until it has loaded once. */
type OpenEventState = {
  event: MemberEvent | null;
  stages: Stage[] | null;
  openedStage: Stage | null;
  openedStageRoute: RoutePoint[] | null;
  /** Everything visible to the user, not only the opened stage's incidents. */
  incidents: Incident[] | null;
  /**
   * `incidents`, or until they load, what the event's list holds, such as assignments. It can be
   * incomplete: use it to warn, never to say that a stage has no incidents.
   */
  knownIncidents: Incident[] | null;
  clearance: Clearance | null;
};

/** A view of the query cache for the services that run outside React. */
export type OpenEvent = { store: StoreApi<OpenEventState>; dispose: () => void };

type OpenEventDependencies = { queryClient: QueryClient; queries: Queries; selection: Selection };

export function createOpenEvent({
  queryClient,
  queries,
  selection,
}: OpenEventDependencies): OpenEvent {
  const readData = <Data>({ queryKey }: QueryDefinition<Data>): Data | null =>
    queryClient.getQueryData<Data>(queryKey) ?? null;

  function readState(): OpenEventState {
    const { eventId, stageId } = selection.store.getState();
    const event = readData(queries.events())?.find(({ id }) => id === eventId) ?? null;
    const stages = event && readData(queries.stages(event.id));
    const openedStage = stages?.find(({ id }) => id === stageId) ?? null;
    const incidents = event && readData(queries.incidents(event, openedStage?.id ?? null));
    return {
      event,
      stages,
      openedStage,
      openedStageRoute: openedStage && readData(queries.route(openedStage)),
      incidents,
      knownIncidents: incidents ?? (event && readData(queries.incidents(event, null))),
      clearance: event && readData(queries.clearance(event.id)),
    };
  }

  const store = createStore(readState);

  function updateState(): void {
    const state = readState();
    if (!shallow(state, store.getState())) store.setState(state);
  }

  const unsubscribeSelection = selection.store.subscribe(updateState);
  const unsubscribeCache = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'added' || type === 'updated' || type === 'removed') updateState();
  });

  return {
    store,
    dispose() {
      unsubscribeSelection();
      unsubscribeCache();
    },
  };
}
