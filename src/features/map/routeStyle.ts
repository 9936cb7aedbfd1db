import type { MapRoute } from '../../services/device';
import { colors } from '../../theme';

/** The white edge on both sides of the line together. */
export const CASING_DP = 4;

/** A thinner line keeps the bends of a small route apart. */
export function getRouteWidth(zoom: number): number {
  if (zoom < 10.5) return 3;
  return zoom < 12 ? 4 : 5;
}

export function getRouteColor(isMuted = false): string {
  return isMuted ? colors.inactive : colors.panel;
}

/** Muted routes go first, so that a closed run never covers a live run of the same road. */
export function sortRoutesForDrawing(routes: MapRoute[]): MapRoute[] {
  return [...routes.filter((route) => route.isMuted), ...routes.filter((route) => !route.isMuted)];
}
