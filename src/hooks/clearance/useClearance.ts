import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { Clearance } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';

/** The requests and overrides of every stage of the open event. */
export function useClearance(): UseQueryResult<Clearance> {
  return useQuery(useServices().queries.clearance(useOpenEvent().id));
}
