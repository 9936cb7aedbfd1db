import { getScale, type Point } from './mercator';

/** A point closer than this to the previous one on both axes does not change the drawn line. */
const MIN_SEGMENT_DP = 1.5;

/** Builds SVG path data in dp at `zoom`, relative to the world point `origin`. */
export function buildRoutePath(worldPoints: Point[], origin: Point, zoom: number): string {
  const scale = getScale(zoom);
  const minSegment = MIN_SEGMENT_DP / scale;
  const vertices: string[] = [];
  let previous: Point = { x: Infinity, y: Infinity };

  worldPoints.forEach((point, index) => {
    const isApart =
      Math.abs(point.x - previous.x) >= minSegment || Math.abs(point.y - previous.y) >= minSegment;
    if (isApart || index === worldPoints.length - 1) {
      const x = (point.x - origin.x) * scale;
      const y = (point.y - origin.y) * scale;
      vertices.push(`${x.toFixed(1)} ${y.toFixed(1)}`);
      previous = point;
    }
  });
  return `M${vertices.join('L')}`;
}
