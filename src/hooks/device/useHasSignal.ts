import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';

export function useHasSignal(): boolean {
  return useStore(useServices().appStatus.store, (state) => state.hasSignal);
}
