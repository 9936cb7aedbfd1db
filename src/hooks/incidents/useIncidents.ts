import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Incident } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';

/**
 * Every incident that the user sees with `stageId` opened, which includes assignments and own
 * reports on other stages. `stageId` defaults to the opened stage.
 */
export function useIncidents(stageId?: string): UseQueryResult<Incident[]> {
  const { queries, openEvent } = useServices();
  const openedStageId = useStore(openEvent.store, (state) => state.openedStage?.id ?? null);
  return useQuery(queries.incidents(useOpenEvent(), stageId ?? openedStageId));
}
