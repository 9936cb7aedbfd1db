import type { MapRoute } from '../../services/device';
import { colors } from '../../theme';

export const ROUTE_WIDTH_DP = 5;
export const CASING_WIDTH_DP = 9;

export function getRouteColor(isMuted = false): string {
  return isMuted ? colors.inactive : colors.panel;
}

/** Muted routes go first, so that a closed run never covers a live run of the same road. */
export function sortRoutesForDrawing(routes: MapRoute[]): MapRoute[] {
  return [...routes.filter((route) => route.isMuted), ...routes.filter((route) => !route.isMuted)];
}
