import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';
import type { MemberEvent } from '../../services/api/types';

export function useRedeemInvite(
  onJoin: (event: MemberEvent) => void,
): UseMutationResult<MemberEvent, Error, string> {
  const { api, eventCache, queries, queryClient, selection } = useServices();

  return useMutation({
    mutationFn: (code: string) => unwrap(api.POST('/invites/redeem', { body: { code } })),
    onSuccess(event) {
      eventCache.applyMessage({ type: 'event.joined', data: event });
      selection.setRevokedEventName(null);
      onJoin(event);
    },
    // After a lost response the code is used up, and only the list shows the membership.
    onError: () => void queryClient.prefetchQuery(queries.events()),
  });
}
