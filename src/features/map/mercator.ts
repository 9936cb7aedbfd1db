import { clamp, METERS_PER_DEGREE, toRadians } from '../../helpers/geometry';
import type { Coordinate } from '../../lib/position';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Bounds = { minX: number; minY: number; maxX: number; maxY: number };

/** The width of the world at zoom 0. Zoom levels equal those of Google Maps. */
const WORLD_SIZE_DP = 256;
const MAX_LATITUDE = 85.051129;

/** Projects to Web Mercator world coordinates: 0 to 1 on both axes, with y growing southwards. */
export function toWorldPoint({ lat, lng }: Coordinate): Point {
  const latitudeRad = toRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI) };
}

export function toCoordinate({ x, y }: Point): Coordinate {
  const latitudeRad = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (latitudeRad * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

/** Returns the number of dp per world unit at `zoom`. */
export function getScale(zoom: number): number {
  return WORLD_SIZE_DP * 2 ** zoom;
}

export function getZoom(scale: number): number {
  return Math.log2(scale / WORLD_SIZE_DP);
}

export function getMetersPerDp(latitude: number, zoom: number): number {
  return (360 * METERS_PER_DEGREE * Math.cos(toRadians(latitude))) / getScale(zoom);
}

/** Returns the bounds in world coordinates, or null when `coordinates` is empty. */
export function getWorldBounds(coordinates: Coordinate[]): Bounds | null {
  if (coordinates.length === 0) return null;
  const northWest = { lat: -Infinity, lng: Infinity };
  const southEast = { lat: Infinity, lng: -Infinity };
  for (const { lat, lng } of coordinates) {
    northWest.lat = Math.max(northWest.lat, lat);
    northWest.lng = Math.min(northWest.lng, lng);
    southEast.lat = Math.min(southEast.lat, lat);
    southEast.lng = Math.max(southEast.lng, lng);
  }
  const min = toWorldPoint(northWest);
  const max = toWorldPoint(southEast);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}
