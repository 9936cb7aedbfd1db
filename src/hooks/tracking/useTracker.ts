import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import type { TrackerState } from '../../services/tracking/types';

/** The state changes with every fix. The caller re-renders only when a selected field differs. */
export function useTracker<Selected>(select: (state: TrackerState) => Selected): Selected {
  return useStore(useServices().locationTracker.store, useShallow(select));
}
