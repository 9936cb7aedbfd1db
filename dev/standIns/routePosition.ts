import { locateDistance } from '../../src/helpers/geometry';
import type { RoutePoint } from '../../src/services/api/types';
import type { SimulatedPosition } from './phoneState';

export const GOOD_ACCURACY_M = 5;

/**
 * Returns what a receiver reports `distanceM` along the route. A negative `speedMps` drives toward
 * the start. At rest only the compass has a heading.
 */
export function getRoutePosition(
  routePoints: RoutePoint[],
  distanceM: number,
  { speedMps = 0, accuracyM = GOOD_ACCURACY_M }: { speedMps?: number; accuracyM?: number } = {},
): SimulatedPosition {
  const { lat, lng, heading: routeHeading } = locateDistance(routePoints, distanceM);
  const heading = speedMps < 0 ? (routeHeading + 180) % 360 : routeHeading;
  return {
    lat,
    lng,
    heading: speedMps ? heading : null,
    compassHeading: heading,
    speedMps: Math.abs(speedMps),
    accuracyM,
  };
}
