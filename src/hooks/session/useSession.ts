import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { User } from '../../services/api/types';
import type { SessionState } from '../../services/session';
import { useLastValue } from '../useLastValue';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

/** For screens that exist only while signed in. */
export function useUser(): User {
  return useLastValue(useSession().user, 'user');
}
