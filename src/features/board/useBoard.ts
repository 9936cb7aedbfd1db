import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { sortByUrgency } from '../../helpers/incidents';
import { useIncidents } from '../../hooks/incidents/useIncidents';
import { useStages } from '../../hooks/stages/useStages';
import type { Incident, Stage } from '../../services/api/types';
import { filterIncidents, NO_FILTERS, type BoardFilters } from './boardFilters';

export type Board = {
  incidentsQuery: UseQueryResult<Incident[]>;
  /** Undefined until loaded. */
  stages: Stage[] | undefined;
  /** The incidents that pass the filters, most urgent first. */
  visibleIncidents: Incident[];
  hiddenCount: number;
  filters: BoardFilters;
  setFilters: (filters: BoardFilters) => void;
};

export function useBoard(): Board {
  const incidentsQuery = useIncidents();
  const incidents = incidentsQuery.data;
  const stages = useStages().data;
  const [chosenFilters, setFilters] = useState(NO_FILTERS);

  // A filter on a deleted stage would hide everything without being visible.
  const hasFilteredStage = stages?.some(({ id }) => id === chosenFilters.stageId);
  const filters = useMemo(
    () => (hasFilteredStage ? chosenFilters : { ...chosenFilters, stageId: null }),
    [chosenFilters, hasFilteredStage],
  );
  const visibleIncidents = useMemo(
    () => sortByUrgency(filterIncidents(incidents ?? [], filters)),
    [incidents, filters],
  );

  const hiddenCount = (incidents?.length ?? 0) - visibleIncidents.length;
  return { incidentsQuery, stages, visibleIncidents, hiddenCount, filters, setFilters };
}
