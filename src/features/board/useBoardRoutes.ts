import { useMemo } from 'react';

import { formatStageCode } from '../../helpers/labels';
import { useStageRoutes } from '../../hooks/stages/useStageRoute';
import type { MapRoute } from '../../services/device';
import type { Board } from './useBoard';

/** Returns the routes of the stages that the filters or a visible incident select. */
export function useBoardRoutes(board: Board): { routes: MapRoute[]; missingRouteCount: number } {
  const { stages, filters, visibleIncidents } = board;
  const incidentStageIds = new Set(visibleIncidents.map(({ stageId }) => stageId));
  // A string keeps its identity when an incident changes, so the routes are not laid out again.
  const shownStageIds = (stages ?? [])
    .map(({ id }) => id)
    .filter((id) => filters.stageId === null || filters.stageId === id || incidentStageIds.has(id))
    .join();
  const shownStages = useMemo(
    () => stages?.filter(({ id }) => shownStageIds.split(',').includes(id)) ?? [],
    [stages, shownStageIds],
  );

  const stageRoutes = useStageRoutes(shownStages);
  const routes = useMemo(
    () =>
      shownStages.flatMap((stage, index): MapRoute[] => {
        const routePoints = stageRoutes[index];
        const isMuted = stage.status === 'closed';
        return routePoints
          ? [{ id: stage.id, routePoints, label: formatStageCode(stage), isMuted }]
          : [];
      }),
    [shownStages, stageRoutes],
  );
  return { routes, missingRouteCount: shownStages.length - routes.length };
}
