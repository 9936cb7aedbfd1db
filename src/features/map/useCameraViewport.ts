import { useMemo } from 'react';

import type { MapEdgeInsets, MapPin, RouteMapProps } from '../../services/device';
import { getWorldBounds, toWorldPoint, type Size } from './mercator';
import { centerViewport, fitViewport, type Viewport } from './viewport';

export const NO_INSETS: MapEdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
export const NO_PINS: MapPin[] = [];

/** About 1.7 km across a phone at mid latitudes, so a hazard is visible before it alerts. */
const FOLLOW_ZOOM = 14.5;
const FOCUS_ZOOM = 14.5;
/** Leaves room for the label at each end of a route. */
const FIT_PADDING_DP = 32;
const WORLD_BOUNDS = { minX: 0, minY: 0, maxX: 1, maxY: 1 };

/**
 * Returns the viewport that `camera` asks for. It fits the routes in `free` mode, for use until the
 * first gesture, and in `followUser` mode while the position is unknown.
 */
export function useCameraViewport(props: RouteMapProps, size: Size): Viewport {
  const { routes, pins = NO_PINS, camera, userPosition, edgeInsets = NO_INSETS } = props;
  const routeBounds = useMemo(
    () => getWorldBounds(routes.flatMap((route) => route.routePoints)),
    [routes],
  );

  if (camera.mode === 'focus') {
    return centerViewport(toWorldPoint(camera.center), FOCUS_ZOOM, edgeInsets);
  }
  if (camera.mode === 'followUser' && userPosition) {
    return centerViewport(toWorldPoint(userPosition), FOLLOW_ZOOM, edgeInsets);
  }
  const bounds = routeBounds ?? getWorldBounds(pins) ?? WORLD_BOUNDS;
  return fitViewport(bounds, size, edgeInsets, FIT_PADDING_DP);
}
