import type { Coordinate } from '../lib/position';
import type { RoutePoint } from '../services/api/types';
import { clamp, measureBearing, METERS_PER_DEGREE, toRadians } from './geometry';

export const OFF_ROUTE_OFFSET_M = 200;

/** A point where the route comes closest to a coordinate before it leads away again. */
export type RoutePass = {
  distanceFromStartM: number;
  /** The straight-line distance from the coordinate. */
  offsetM: number;
  /** The direction of the route in degrees. */
  bearing: number;
};

/**
 * Returns the nearest pass and those at most `marginM` further away, nearest first.
 * A hairpin, a crossing or a lap gives several.
 */
export function findRoutePasses(
  routePoints: RoutePoint[],
  coordinate: Coordinate,
  marginM: number,
): RoutePass[] {
  // Segments are measured on a plane whose origin is `coordinate`.
  const metersPerLat = METERS_PER_DEGREE;
  const metersPerLng = METERS_PER_DEGREE * Math.cos(toRadians(coordinate.lat));
  const passes: RoutePass[] = [];
  let isOffsetDecreasing = true;

  routePoints.forEach((start, index) => {
    const end = routePoints[index + 1];
    if (!end) return;
    const startEastM = (start.lng - coordinate.lng) * metersPerLng;
    const startNorthM = (start.lat - coordinate.lat) * metersPerLat;
    const spanEastM = (end.lng - start.lng) * metersPerLng;
    const spanNorthM = (end.lat - start.lat) * metersPerLat;
    const squaredLength = spanEastM * spanEastM + spanNorthM * spanNorthM;
    const dotProduct = -(startEastM * spanEastM + startNorthM * spanNorthM);
    // Where the perpendicular from `coordinate` meets the segment's line: 0 at `start`, 1 at `end`.
    const footFraction = squaredLength > 0 ? dotProduct / squaredLength : 1;

    const hasInnerMinimum = footFraction > 0 && footFraction < 1;
    const hasMinimumAtStart = footFraction <= 0 && isOffsetDecreasing;
    const hasMinimumAtFinish = footFraction >= 1 && index === routePoints.length - 2;
    if (hasInnerMinimum || hasMinimumAtStart || hasMinimumAtFinish) {
      const fraction = clamp(footFraction, 0, 1);
      passes.push({
        distanceFromStartM: start.distanceM + (end.distanceM - start.distanceM) * fraction,
        offsetM: Math.hypot(startEastM + spanEastM * fraction, startNorthM + spanNorthM * fraction),
        bearing: measureBearing(start, end),
      });
    }
    isOffsetDecreasing = footFraction >= 1;
  });

  const nearestOffsetM = Math.min(...passes.map((pass) => pass.offsetM));
  return passes
    .filter((pass) => pass.offsetM <= nearestOffsetM + marginM)
    .sort((first, second) => first.offsetM - second.offsetM);
}
