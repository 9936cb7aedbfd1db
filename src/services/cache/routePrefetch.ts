import type { QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../lib/listeners';
import type { OpenEvent } from './openEvent';
import type { Queries } from './queries';

type RoutePrefetchDependencies = {
  queryClient: QueryClient;
  queries: Queries;
  openEvent: OpenEvent;
};

/** Loads every route of the open event ahead of time, so that any stage opens without signal. */
export function watchMissingRoutes(dependencies: RoutePrefetchDependencies): Unsubscribe {
  const { queryClient, queries, openEvent } = dependencies;

  function prefetchRoutes(): void {
    for (const stage of openEvent.store.getState().stages ?? []) {
      void queryClient.prefetchQuery(queries.route(stage));
    }
  }

  const unsubscribeStages = openEvent.store.subscribe(({ stages }, previous) => {
    if (stages !== previous.stages) prefetchRoutes();
  });
  // A successful fetch of the stages is the moment to retry a route that failed to load.
  const unsubscribeCache = queryClient.getQueryCache().subscribe((change) => {
    const { stages } = openEvent.store.getState();
    const isFetched = change.type === 'updated' && change.action.type === 'success';
    if (isFetched && change.query.state.data === stages) prefetchRoutes();
  });

  return () => {
    unsubscribeStages();
    unsubscribeCache();
  };
}
