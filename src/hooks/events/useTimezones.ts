import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { queryKeys } from '../../lib/queryKeys';
import { unwrap } from '../../services/api/client';

/** The IANA names that the server accepts. Hermes cannot list them. */
export function useTimezones(): UseQueryResult<string[]> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeys.timezones(),
    queryFn: () => unwrap(api.GET('/timezones')),
    staleTime: Infinity,
  });
}
