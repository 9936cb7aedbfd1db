import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { Incident } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';

/** The incidents of one stage, without the user's assignments and reports on other stages. */
export function useStageIncidents(stageId: string): UseQueryResult<Incident[]> {
  const select = useCallback(
    (incidents: Incident[]) => incidents.filter((incident) => incident.stageId === stageId),
    [stageId],
  );
  return useQuery({ ...useServices().queries.incidents(useOpenEvent(), stageId), select });
}
