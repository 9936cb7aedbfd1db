import { useServices } from '../../context/ServicesContext';
import { toAuthorizationHeader, unwrap } from '../../services/api/client';

/**
 * The local session ends first, so that sign-out works without signal and the server's closing of
 * the socket is not reported as an expired session.
 */
export function useSignOut(): () => void {
  const { api, session } = useServices();

  return function signOut() {
    const { token } = session.store.getState();
    if (!token) return;
    void session.signOut();
    unwrap(api.POST('/auth/sign-out', { headers: toAuthorizationHeader(token) })).catch((error) =>
      console.warn('Token invalidation failed; the token stays valid until it expires', error),
    );
  };
}
