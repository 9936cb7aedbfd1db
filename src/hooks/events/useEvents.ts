import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { MemberEvent } from '../../services/api/types';

export function useEvents(): UseQueryResult<MemberEvent[]> {
  return useQuery(useServices().queries.events());
}
