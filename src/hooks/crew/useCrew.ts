import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../lib/queryKeys';
import { unwrap } from '../../services/api/client';
import type { Invite, Member } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';

const POLL_INTERVAL_MS = 5000;

/** `invites` is ordered newest first. */
export type Crew = { members: Member[]; invites: Invite[] };

/** The socket carries no membership changes, so the crew is polled while its screen is shown. */
export function useCrew(): UseQueryResult<Crew> {
  const { api, appStatus } = useServices();
  const eventId = useOpenEvent().id;
  const isFocused = useIsFocused();
  const isForeground = useStore(appStatus.store, (state) => state.isForeground);

  return useQuery({
    queryKey: queryKeys.crew(eventId),
    async queryFn() {
      const params = { path: { eventId } };
      const [members, invites] = await Promise.all([
        unwrap(api.GET('/events/{eventId}/members', { params })),
        unwrap(api.GET('/events/{eventId}/invites', { params })),
      ]);
      return { members, invites };
    },
    enabled: isFocused && isForeground,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
