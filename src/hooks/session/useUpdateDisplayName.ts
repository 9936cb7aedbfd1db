import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';

export function useUpdateDisplayName(): UseMutationResult<void, Error, string> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async (displayName: string) =>
      session.updateUser(await unwrap(api.PATCH('/me', { body: { displayName } }))),
  });
}
