import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Incident, IncidentDetail } from '../../services/api/types';
import { useIncidentDetail } from './useIncidentDetail';
import { useIncidents } from './useIncidents';

export type IncidentResult = {
  /** The newest known version. The cached list supplies it at once, and without a connection. */
  incident: Incident | undefined;
  detailQuery: UseQueryResult<IncidentDetail>;
  /** The device time at which `incident` was last known to be current. */
  updatedAtMs: number;
};

export function useIncident(incidentId: string): IncidentResult {
  const listQuery = useIncidents();
  const listed = listQuery.data?.find(({ id }) => id === incidentId);
  // The socket reports only on the incidents in the list.
  const shouldPoll = listed === undefined;
  const detailQuery = useIncidentDetail(incidentId, shouldPoll);
  const detail = detailQuery.data;

  // A change that arrives during the first fetch finds no cached detail to invalidate.
  const { refetch } = detailQuery;
  const isDetailOutdated = detail && listed ? detail.version < listed.version : false;
  useEffect(() => {
    if (isDetailOutdated) void refetch({ cancelRefetch: false });
  }, [isDetailOutdated, refetch]);

  return {
    incident: detail && (!listed || detail.version > listed.version) ? detail : listed,
    detailQuery,
    updatedAtMs: Math.max(detailQuery.dataUpdatedAt, listed ? listQuery.dataUpdatedAt : 0),
  };
}
