import { matchQuery, type QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../lib/listeners';
import { queryKeys } from '../../lib/queryKeys';
import type { MemberEvent } from '../api/types';
import type { CoreServices } from '../coreServices';
import type { LocationTracker } from '../tracking/types';
import type { QueueEntry, ReportQueue } from './types';

type TriggerSources = Pick<CoreServices, 'session' | 'appStatus' | 'connection' | 'queryClient'>;

function hasAccessFailure({ failure }: QueueEntry): boolean {
  return failure?.status === 401 || failure?.status === 403;
}

/** Calls `listener` with the ids that the user's list of events gains. */
function subscribeToJoinedEvents(
  queryClient: QueryClient,
  listener: (eventIds: string[]) => void,
): Unsubscribe {
  const queryKey = queryKeys.events();
  let knownIds: string[] = [];
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (!matchQuery({ queryKey, exact: true }, query)) return;
    const eventIds = queryClient.getQueryData<MemberEvent[]>(queryKey)?.map(({ id }) => id) ?? [];
    const joinedIds = eventIds.filter((id) => !knownIds.includes(id));
    knownIds = eventIds;
    if (joinedIds.length > 0) listener(joinedIds);
  });
}

/** Flushes the queue on every event after which an upload can succeed. */
export function subscribeToFlushTriggers(
  queue: ReportQueue,
  { session, appStatus, connection, queryClient }: TriggerSources,
  trackerStore: LocationTracker['store'],
): Unsubscribe {
  const subscriptions = [
    session.store.subscribe(({ token }, previous) => {
      if (token === previous.token) return;
      queue.restartUploads(['report', 'photo']);
      queue.requeue(hasAccessFailure);
    }),
    appStatus.store.subscribe(({ hasSignal, isForeground }, previous) => {
      // A request that began on a dead link would otherwise hang until its timeout.
      if (hasSignal && !previous.hasSignal) queue.restartUploads(['report', 'photo']);
      else if (isForeground && !previous.isForeground) queue.flush();
    }),
    connection.onReady(() => {
      // A photo keeps its progress: on a weak link the socket reconnects faster than it uploads.
      queue.restartUploads(['report']);
      queue.requeue(hasAccessFailure);
    }),
    subscribeToJoinedEvents(queryClient, (eventIds) =>
      queue.requeue((entry) => hasAccessFailure(entry) && eventIds.includes(entry.eventId)),
    ),
    // Android pauses timers in the background, but still delivers position updates.
    trackerStore.subscribe(queue.retryOverdue),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
