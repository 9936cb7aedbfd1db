import type { Coordinate } from '../lib/position';
import type { RoutePoint } from '../services/api/types';

const EARTH_RADIUS_M = 6_371_008.8;

export const METERS_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in metres. */
export function measureDistance(start: Coordinate, end: Coordinate): number {
  const latTerm = Math.sin(toRadians(end.lat - start.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(end.lng - start.lng) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat)) * lngTerm;
  // Rounding can push `haversine` above 1 for antipodal coordinates.
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the direction from `start` to a nearby `end`, in degrees clockwise from north. */
export function measureBearing(start: Coordinate, end: Coordinate): number {
  const east = (end.lng - start.lng) * Math.cos(toRadians(start.lat));
  const north = end.lat - start.lat;
  return ((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
}

/** Returns the coordinate at an offset of up to a few kilometres from `origin`. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos(toRadians(origin.lat))),
  };
}

/**
 * Returns the point `distanceM` along the route, clamped to its start and finish, with the
 * route's direction there.
 */
export function locateDistance(
  routePoints: RoutePoint[],
  distanceM: number,
): Coordinate & { heading: number } {
  const nextIndex = routePoints.findIndex((point) => point.distanceM > distanceM);
  const endIndex = nextIndex === -1 ? routePoints.length - 1 : Math.max(nextIndex, 1);
  const start = routePoints[endIndex - 1];
  const end = routePoints[endIndex];
  if (!start || !end) {
    throw new RangeError(`routePoints needs at least 2 points, got ${routePoints.length}`);
  }

  const segmentLengthM = end.distanceM - start.distanceM;
  const fraction =
    segmentLengthM > 0 ? clamp((distanceM - start.distanceM) / segmentLengthM, 0, 1) : 0;
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
    heading: measureBearing(start, end),
  };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
