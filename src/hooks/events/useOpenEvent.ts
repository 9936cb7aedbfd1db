import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { MemberEvent } from '../../services/api/types';
import { useLastValue } from '../useLastValue';

export function useOptionalOpenEvent(): MemberEvent | null {
  return useStore(useServices().openEvent.store, (state) => state.event);
}

/** For screens that exist only while an event is open. */
export function useOpenEvent(): MemberEvent {
  return useLastValue(useOptionalOpenEvent(), 'the open event');
}
