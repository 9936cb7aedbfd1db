import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { RoutePoint, Stage } from '../../services/api/types';

export function useStageRoute(stage: Stage): UseQueryResult<RoutePoint[]> {
  return useQuery(useServices().queries.route(stage));
}

function combineRoutes(results: UseQueryResult<RoutePoint[]>[]): (RoutePoint[] | undefined)[] {
  return results.map((result) => result.data);
}

/** Returns the route of each stage in the same order, or undefined where it has not loaded. */
export function useStageRoutes(stages: Stage[]): (RoutePoint[] | undefined)[] {
  const { queries } = useServices();
  return useQueries({ queries: stages.map(queries.route), combine: combineRoutes });
}
