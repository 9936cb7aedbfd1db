import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { getErrorCode } from '../lib/errors';
import type { CacheMessage } from '../services/cache/messageReducers';

/**
 * A call that changes the open event. `sendChange` resolves to the change as a message. The event
 * is fetched again when the socket may not report the side effects, or the server disagreed with
 * the cached state.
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
      if (!isConnected || getErrorCode(error) === 'invalid_state') connection.refresh();
    },
  });
}

export type EventMutation<Variables> = ReturnType<typeof useEventMutation<Variables>>;
