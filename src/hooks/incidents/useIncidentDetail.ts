import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../lib/queryKeys';
import { unwrap } from '../../services/api/client';
import type { IncidentDetail } from '../../services/api/types';
import { POLL_INTERVAL_MS } from '../../services/live/subscription';
import { useOpenEvent } from '../events/useOpenEvent';

/** The incident with its history. The copy in `useIncidents` can have a higher version. */
export function useIncidentDetail(
  incidentId: string,
  shouldPoll: boolean,
): UseQueryResult<IncidentDetail> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.incidentDetail(useOpenEvent().id, incidentId),
    queryFn: () => unwrap(api.GET('/incidents/{incidentId}', { params: { path: { incidentId } } })),
    refetchInterval: shouldPoll && POLL_INTERVAL_MS,
  });
}
