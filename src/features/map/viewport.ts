import { clamp } from '../../helpers/geometry';
import type { MapEdgeInsets } from '../../services/device';
import { getScale, getZoom, type Bounds, type Point, type Size } from './mercator';

/** `center` is the world point in the middle of the view. */
export type Viewport = { center: Point; zoom: number };

const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;
/** Stops a very short route from filling the view with a few metres of road. */
const MAX_FIT_ZOOM = 17;
/** Applies when the insets leave less of the view uncovered. */
const MIN_FIT_SIZE_DP = 16;

export function toScreenPoint(worldPoint: Point, viewport: Viewport, size: Size): Point {
  const scale = getScale(viewport.zoom);
  return {
    x: (worldPoint.x - viewport.center.x) * scale + size.width / 2,
    y: (worldPoint.y - viewport.center.y) * scale + size.height / 2,
  };
}

/** Moves the map's content by `offset` dp. */
export function panViewport({ center, zoom }: Viewport, offset: Point): Viewport {
  const scale = getScale(zoom);
  return {
    center: {
      x: clamp(center.x - offset.x / scale, 0, 1),
      y: clamp(center.y - offset.y / scale, 0, 1),
    },
    zoom,
  };
}

/** Zooms by `zoomDelta` levels. The content under the screen point `anchor` stays in position. */
export function zoomViewport(
  viewport: Viewport,
  zoomDelta: number,
  anchor: Point,
  size: Size,
): Viewport {
  const offset = { x: anchor.x - size.width / 2, y: anchor.y - size.height / 2 };
  const { center } = panViewport(viewport, { x: -offset.x, y: -offset.y });
  const zoom = clamp(viewport.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panViewport({ center, zoom }, offset);
}

/** Puts `worldPoint` in the middle of the area that `insets` leave uncovered. */
export function centerViewport(worldPoint: Point, zoom: number, insets: MapEdgeInsets): Viewport {
  const offset = { x: (insets.left - insets.right) / 2, y: (insets.top - insets.bottom) / 2 };
  return panViewport({ center: worldPoint, zoom }, offset);
}

/** Shows all of `bounds` inside the uncovered area, with `paddingDp` to spare on each side. */
export function fitViewport(
  bounds: Bounds,
  size: Size,
  insets: MapEdgeInsets,
  paddingDp: number,
): Viewport {
  const width = size.width - insets.left - insets.right - 2 * paddingDp;
  const height = size.height - insets.top - insets.bottom - 2 * paddingDp;
  const scale = Math.min(
    Math.max(width, MIN_FIT_SIZE_DP) / (bounds.maxX - bounds.minX),
    Math.max(height, MIN_FIT_SIZE_DP) / (bounds.maxY - bounds.minY),
  );
  const center = { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
  return centerViewport(center, Math.min(getZoom(scale), MAX_FIT_ZOOM), insets);
}

/** Tells whether `bounds` overlap the view or the `marginDp` around it. */
export function isInView(
  bounds: Bounds,
  viewport: Viewport,
  size: Size,
  marginDp: number,
): boolean {
  const min = toScreenPoint({ x: bounds.minX, y: bounds.minY }, viewport, size);
  const max = toScreenPoint({ x: bounds.maxX, y: bounds.maxY }, viewport, size);
  return (
    max.x >= -marginDp &&
    max.y >= -marginDp &&
    min.x <= size.width + marginDp &&
    min.y <= size.height + marginDp
  );
}

export function isPointInView(
  { x, y }: Point,
  viewport: Viewport,
  size: Size,
  marginDp: number,
): boolean {
  return isInView({ minX: x, minY: y, maxX: x, maxY: y }, viewport, size, marginDp);
}
