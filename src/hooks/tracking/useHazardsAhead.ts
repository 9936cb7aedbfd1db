import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import type { HazardAhead } from '../../helpers/proximity';

/** The caller re-renders only when a selected field differs. */
export function useHazardsAhead<Selected>(select: (hazards: HazardAhead[]) => Selected): Selected {
  return useStore(
    useServices().hazardMonitor.store,
    useShallow(({ hazardsAhead }) => select(hazardsAhead)),
  );
}
