import { locateDistance } from '../../src/helpers/geometry';
import type { RoutePoint } from '../../src/services/api/types';
import type { SimulatedPosition } from './phoneState';

export const GOOD_ACCURACY_M = 5;

/**
 * Returns what a receiver reports `distanceM` along the route. A negative `speedMps` drives toward
 * the start. At rest there is no heading.
 */
export function getRoutePosition(
  routePoints: RoutePoint[],
  distanceM: number,
  { speedMps = 0, accuracyM = GOOD_ACCURACY_M }: { speedMps?: number; accuracyM?: number } = {},
): SimulatedPosition {
  const { lat, lng, heading: routeHeading } = locateDistance(routePoints, distanceM);
  const heading = speedMps < 0 ? (routeHeading + 180) % 360 : routeHeading;
  return { lat, lng, heading: speedMps ? heading : null, speedMps: Math.abs(speedMps), accuracyM };
}
