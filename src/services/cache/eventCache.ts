import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { createListeners } from '../../lib/listeners';
import { queryKeys } from '../../lib/queryKeys';
import type { IncidentDetail } from '../api/types';
import {
  type CacheMessage,
  createClearanceReducer,
  createIncidentsReducer,
  createStagesReducer,
  type MessageReducer,
  reduceEvents,
} from './messageReducers';

export type EventCache = {
  /** Applies a change to every cached list. Of two versions of a record, the higher one wins. */
  applyMessage: (message: CacheMessage) => void;
  /** Runs `fetchData`, then reapplies the messages that arrived while it was in flight. */
  fetchAndReplay: <Data>(
    fetchData: () => Promise<Data>,
    reduce: MessageReducer<Data>,
  ) => Promise<Data>;
};

export function createEventCache(queryClient: QueryClient): EventCache {
  const messages = createListeners<CacheMessage>();
  /** Keeps a late response from bringing back a record that a newer message removed. */
  const removedVersionById = new Map<string, number>();

  function reduceQuery<Data>(
    queryKey: QueryKey,
    reduce: MessageReducer<Data>,
    message: CacheMessage,
  ): void {
    const state = queryClient.getQueryState<Data>(queryKey);
    if (state?.data === undefined) return;
    const data = reduce(state.data, message);
    // One message does not make the rest of the list newer, so the list keeps its age.
    if (data !== state.data) {
      queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
    }
  }

  function reduceEventQueries(message: CacheMessage): void {
    for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: ['event'] })) {
      const [, eventId, resource, recordId] = queryKey as [string, string, string, string | null];
      if (resource === 'stages') reduceQuery(queryKey, createStagesReducer(eventId), message);
      if (resource === 'clearance') reduceQuery(queryKey, createClearanceReducer(eventId), message);
      if (resource === 'incidents') {
        reduceQuery(queryKey, createIncidentsReducer(eventId, recordId), message);
      }
      if (resource === 'incidentDetail' && recordId === message.data.id) {
        invalidateDetail(queryKey, message);
      }
    }
  }

  /** Messages carry no history, so an outdated detail is fetched again if it is on screen. */
  function invalidateDetail(queryKey: QueryKey, { data }: CacheMessage): void {
    const detail = queryClient.getQueryData<IncidentDetail>(queryKey);
    if (detail && 'version' in data && detail.version < data.version) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  function isSupersededByRemoval({ data }: CacheMessage): boolean {
    return 'version' in data && data.version <= (removedVersionById.get(data.id) ?? -1);
  }

  return {
    applyMessage(message) {
      if (isSupersededByRemoval(message)) return;
      if (message.type === 'incident.removed' || message.type === 'stage.removed') {
        removedVersionById.set(message.data.id, message.data.version);
      }
      messages.emit(message);
      reduceQuery(queryKeys.events(), reduceEvents, message);
      reduceEventQueries(message);
    },
    async fetchAndReplay<Data>(fetchData: () => Promise<Data>, reduce: MessageReducer<Data>) {
      const received: CacheMessage[] = [];
      const unsubscribe = messages.subscribe((message) => received.push(message));
      try {
        const data = await fetchData();
        return received.reduce<Data>((reduced, message) => reduce(reduced, message), data);
      } finally {
        unsubscribe();
      }
    },
  };
}
