import type { Point, Size } from './mercator';
import { panViewport, zoomViewport, type Viewport } from './viewport';

/** The fingers on the map: their midpoint in the view and the distance between the first two. */
export type TouchSample = { center: Point; spanDp: number; touchCount: number };

export function toTouchSample([first, second]: Point[]): TouchSample | null {
  if (!first) return null;
  if (!second) return { center: first, spanDp: 0, touchCount: 1 };
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spanDp: Math.hypot(first.x - second.x, first.y - second.y),
    touchCount: 2,
  };
}

/** Pans and zooms so that the content under the fingers follows them. */
export function applyTouchMove(
  viewport: Viewport,
  previous: TouchSample,
  current: TouchSample,
  size: Size,
): Viewport {
  // Adding or lifting a finger moves the midpoint without moving the map.
  if (previous.touchCount !== current.touchCount) return viewport;

  const panned = panViewport(viewport, {
    x: current.center.x - previous.center.x,
    y: current.center.y - previous.center.y,
  });
  if (previous.spanDp === 0 || current.spanDp === 0) return panned;
  return zoomViewport(panned, Math.log2(current.spanDp / previous.spanDp), current.center, size);
}
