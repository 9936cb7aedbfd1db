import { useMemo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { MapRoute } from '../../services/device';
import { colors } from '../../theme';
import { getWorldBounds, toWorldPoint, type Size } from './mercator';
import { buildRoutePath } from './routePath';
import { CASING_DP, getRouteColor, getRouteWidth } from './routeStyle';
import { isInView, toScreenPoint, type Viewport } from './viewport';

type Props = { route: MapRoute; viewport: Viewport; size: Size };

/** The path is built once per whole zoom level. In between, only its transform changes. */
export function RouteLine({ route, viewport, size }: Props): ReactElement | null {
  const { routePoints, isMuted } = route;
  const bounds = useMemo(() => getWorldBounds(routePoints), [routePoints]);
  const worldPoints = useMemo(() => routePoints.map(toWorldPoint), [routePoints]);
  const width = getRouteWidth(viewport.zoom);
  const isVisible = bounds !== null && isInView(bounds, viewport, size, width + CASING_DP);
  const pathZoom = Math.ceil(viewport.zoom);
  const path = useMemo(
    () =>
      isVisible ? buildRoutePath(worldPoints, { x: bounds.minX, y: bounds.minY }, pathZoom) : '',
    [isVisible, worldPoints, bounds, pathZoom],
  );
  if (!isVisible) return null;

  const origin = toScreenPoint({ x: bounds.minX, y: bounds.minY }, viewport, size);
  const scale = 2 ** (viewport.zoom - pathZoom);
  return (
    <G
      transform={`translate(${origin.x} ${origin.y}) scale(${scale})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={path} stroke={colors.card} strokeWidth={(width + CASING_DP) / scale} />
      <Path d={path} stroke={getRouteColor(isMuted)} strokeWidth={width / scale} />
    </G>
  );
}
