import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { CacheMessage } from '../services/cache/messageReducers';

/**
 * A mutation of the open event. `sendChange` resolves to the change as a message. The event
 * is fetched again when the socket may not report the side effects, and after any error: a refusal
 * can mean that the cache is stale, and a call without a response may have taken effect.
 */
export function useEventMutation<Variables>(
  sendChange: (variables: Variables) => Promise<CacheMessage>,
): UseMutationResult<CacheMessage, Error, Variables> {
  const { connection, eventCache } = useServices();
  return useMutation({
    mutationFn: sendChange,
    onSuccess: (message) => eventCache.applyMessage(message),
    onSettled(_message, error) {
      const isConnected = connection.store.getState().status === 'connected';
      if (error || !isConnected) connection.refresh();
    },
  });
}

export type EventMutation<Variables> = ReturnType<typeof useEventMutation<Variables>>;
