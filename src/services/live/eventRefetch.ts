import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { getResourceName, queryKeys } from '../../lib/queryKeys';
import { type ApiClient, unwrap } from '../api/client';
import type { MemberEvent, Snapshot } from '../api/types';
import type { EventCache } from '../cache/eventCache';
import { createSnapshotReducer } from '../cache/messageReducers';

export type LiveScope = { event: MemberEvent; stageId: string | null };

type RefetchDependencies = { api: ApiClient; eventCache: EventCache; queryClient: QueryClient };

/** The event's data that no snapshot contains and that can change. */
const OTHER_RESOURCES = ['incidentDetail', 'crew'];

/** Incidents precede clearance, so that a release never appears before its hazards. */
function getSnapshotKeys({ event, stageId }: LiveScope): [keyof Snapshot, QueryKey][] {
  return [
    ['stages', queryKeys.stages(event.id)],
    ['incidents', queryKeys.incidents(event.id, stageId)],
    ['clearance', queryKeys.clearance(event.id)],
    ['events', queryKeys.events()],
  ];
}

/** Replaces everything that the socket reports on. It is one request, to suit a weak signal. */
export async function refetchScope(
  { api, eventCache, queryClient }: RefetchDependencies,
  scope: LiveScope,
  signal: AbortSignal,
): Promise<void> {
  const { event, stageId } = scope;
  const params = { path: { eventId: event.id }, query: { stageId } };
  const snapshot = await eventCache.fetchAndReplay(
    () => unwrap(api.GET('/events/{eventId}/snapshot', { params, signal })),
    createSnapshotReducer(event.id, stageId),
  );
  if (signal.aborted) return;

  for (const [part, queryKey] of getSnapshotKeys(scope)) {
    // A screen's own request can be older than the snapshot, and must not overwrite it.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, snapshot[part]);
  }
  void queryClient.invalidateQueries({
    queryKey: queryKeys.event(event.id),
    predicate: ({ queryKey }) => OTHER_RESOURCES.includes(getResourceName(queryKey)),
  });
}

/** Records that the socket kept the scope's data current until `timeMs`, for its age offline. */
export function markScopeCurrent(queryClient: QueryClient, scope: LiveScope, timeMs: number): void {
  for (const [, queryKey] of getSnapshotKeys(scope)) {
    queryClient.setQueryData(queryKey, (data) => data, { updatedAt: timeMs });
  }
}
