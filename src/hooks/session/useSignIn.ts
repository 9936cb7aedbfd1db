import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (email: string) => unwrap(api.POST('/auth/request', { body: { email } })),
  });
}

/** Takes the code that was sent to `email` and starts the session. */
export function useVerifySignInCode(email: string): UseMutationResult<void, Error, string> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async (code: string) =>
      session.signIn(await unwrap(api.POST('/auth/verify', { body: { email, code } }))),
  });
}
