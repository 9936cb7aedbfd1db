import type { QueryClient } from '@tanstack/react-query';

import { getResourceName, queryKeys } from '../../lib/queryKeys';
import type { MemberEvent } from '../api/types';
import type { Queries, QueryDefinition } from '../cache/queries';

export type LiveScope = { event: MemberEvent; stageId: string | null };

type CacheAccess = { queryClient: QueryClient; queries: Queries };

function getLiveQueries(
  queries: Queries,
  { event, stageId }: LiveScope,
): QueryDefinition<unknown>[] {
  return [
    queries.events(),
    queries.stages(event.id),
    queries.incidents(event, stageId),
    queries.clearance(event.id),
  ];
}

/** Fetches everything that the socket reports on. Rejects if any part fails. */
export async function refetchScope(
  { queryClient, queries }: CacheAccess,
  scope: LiveScope,
): Promise<void> {
  const requests = getLiveQueries(queries, scope).map((query) => {
    const filters = { queryKey: query.queryKey, exact: true };
    // A request that began earlier can lack a change that the socket also missed.
    void queryClient.cancelQueries(filters);
    void queryClient.invalidateQueries({ ...filters, refetchType: 'none' });
    return queryClient.fetchQuery(query);
  });
  // Incident details and the crew list on screen. Those already being fetched are left alone.
  void queryClient.invalidateQueries({
    queryKey: queryKeys.event(scope.event.id),
    fetchStatus: 'idle',
    predicate: ({ queryKey }) => getResourceName(queryKey) !== 'route',
  });
  await Promise.all(requests);
}

/** Records that the socket kept the scope's data current until `timeMs`, for its age offline. */
export function markScopeCurrent(
  { queryClient, queries }: CacheAccess,
  scope: LiveScope,
  timeMs: number,
): void {
  for (const { queryKey } of getLiveQueries(queries, scope)) {
    queryClient.setQueryData(queryKey, (data) => data, { updatedAt: timeMs });
  }
}
