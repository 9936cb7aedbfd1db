import type { RoutePoint } from '../../services/api/types';

/** For the preview only. The server reverses the route that it stores. */
export function reverseRoute(routePoints: RoutePoint[]): RoutePoint[] {
  const lengthM = routePoints[routePoints.length - 1]?.distanceM ?? 0;
  return routePoints.map((point) => ({ ...point, distanceM: lengthM - point.distanceM })).reverse();
}
