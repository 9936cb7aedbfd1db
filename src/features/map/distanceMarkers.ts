import { locateDistance } from '../../helpers/geometry';
import type { MapRoute } from '../../services/device';
import {
  DISTANCE_MARKER_SIZE_DP,
  hasCollision,
  type DistanceMarker,
  type MapMarker,
} from './markers';
import { getMetersPerDp, getScale, toWorldPoint } from './mercator';

const INTERVALS_KM = [1, 2, 5, 10, 20, 50];
/** The least length of drawn route between two markers. */
const MIN_SPACING_DP = 90;

/** Marks round kilometres as densely as `zoom` allows, omitting any that would collide. */
export function layOutDistanceMarkers(
  routes: MapRoute[],
  obstacles: MapMarker[],
  zoom: number,
): DistanceMarker[] {
  const scale = getScale(zoom);
  const markers: DistanceMarker[] = [];

  for (const { id, routePoints } of routes) {
    const finish = routePoints[routePoints.length - 1];
    if (!finish) continue;
    const minIntervalKm = (MIN_SPACING_DP * getMetersPerDp(finish.lat, zoom)) / 1000;
    const intervalKm = INTERVALS_KM.find((interval) => interval >= minIntervalKm) ?? Infinity;

    for (
      let distanceKm = intervalKm;
      distanceKm * 1000 < finish.distanceM;
      distanceKm += intervalKm
    ) {
      const marker: DistanceMarker = {
        kind: 'distance',
        key: `distance:${id}:${distanceKm}`,
        point: toWorldPoint(locateDistance(routePoints, distanceKm * 1000)),
        size: { width: DISTANCE_MARKER_SIZE_DP, height: DISTANCE_MARKER_SIZE_DP },
        distanceKm,
      };
      if (!hasCollision(marker, obstacles, scale) && !hasCollision(marker, markers, scale)) {
        markers.push(marker);
      }
    }
  }
  return markers;
}
