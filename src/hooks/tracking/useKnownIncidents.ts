import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Incident } from '../../services/api/types';

/** What the phone knows of a stage's incidents while its own list has not loaded. */
export function useKnownIncidents(stageId: string): Incident[] {
  const incidents = useStore(useServices().openEvent.store, (state) => state.knownIncidents);
  return useMemo(
    () => (incidents ?? []).filter((incident) => incident.stageId === stageId),
    [incidents, stageId],
  );
}
