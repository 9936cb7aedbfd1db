import type { Coordinate } from '../../lib/position';
import { getScale, toWorldPoint, type Point } from './mercator';

/** Points closer than this to the previous one do not change the drawn line. */
const MIN_SEGMENT_DP = 1.5;

/** Builds SVG path data in dp at `zoom`, relative to the world point `origin`. */
export function buildRoutePath(coordinates: Coordinate[], origin: Point, zoom: number): string {
  const scale = getScale(zoom);
  const vertices: string[] = [];
  let previous: Point = { x: Infinity, y: Infinity };

  coordinates.forEach((coordinate, index) => {
    const worldPoint = toWorldPoint(coordinate);
    const point = { x: (worldPoint.x - origin.x) * scale, y: (worldPoint.y - origin.y) * scale };
    const isLast = index === coordinates.length - 1;
    if (isLast || Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_SEGMENT_DP) {
      vertices.push(`${point.x.toFixed(1)} ${point.y.toFixed(1)}`);
      previous = point;
    }
  });
  return `M${vertices.join('L')}`;
}
