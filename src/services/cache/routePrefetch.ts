import type { QueryClient } from '@tanstack/react-query';

import { getCalendarDate } from '../../helpers/dates';
import type { Unsubscribe } from '../../lib/listeners';
import { getResourceName } from '../../lib/queryKeys';
import type { MemberEvent, Stage } from '../api/types';
import type { OpenEvent } from './openEvent';
import type { Queries } from './queries';

/** No socket reports on an event that is not open, so its stages are fetched again at this age. */
const STAGE_LIST_MAX_AGE_MS = 60 * 60_000;

type RoutePrefetchDependencies = {
  queryClient: QueryClient;
  queries: Queries;
  openEvent: OpenEvent;
};

/** Loads the routes of every event that has not ended, so that any stage opens without signal. */
export function watchMissingRoutes(dependencies: RoutePrefetchDependencies): Unsubscribe {
  const { queryClient, queries, openEvent } = dependencies;

  function prefetchStages(events: MemberEvent[]): void {
    for (const { id, endDate, timezone } of events) {
      if (endDate < getCalendarDate(Date.now(), timezone)) continue;
      void queryClient.prefetchQuery({ ...queries.stages(id), staleTime: STAGE_LIST_MAX_AGE_MS });
    }
  }

  function prefetchRoutes(stages: Stage[]): void {
    for (const stage of stages) void queryClient.prefetchQuery(queries.route(stage));
  }

  const unsubscribeCache = queryClient.getQueryCache().subscribe((change) => {
    if (change.type !== 'updated' || change.action.type !== 'success') return;
    const { queryKey, state } = change.query;
    if (getResourceName(queryKey) === 'events') prefetchStages(state.data);
    if (getResourceName(queryKey) === 'stages') prefetchRoutes(state.data);
  });
  // An event that opens without signal fetches no stages, and reads its routes from storage.
  const unsubscribeEvent = openEvent.store.subscribe(({ event, stages }, previous) => {
    if (stages && event?.id !== previous.event?.id) prefetchRoutes(stages);
  });

  return () => {
    unsubscribeCache();
    unsubscribeEvent();
  };
}
