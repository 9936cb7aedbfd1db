import { formatCount } from '../../helpers/format';
import type { RouteMapProps } from '../../services/device';
import type { MapMarker } from './markers';

export function describeMarker(marker: MapMarker): string {
  switch (marker.kind) {
    case 'pin':
      return marker.pinIds.length === 1
        ? marker.leadPin.accessibilityLabel
        : `${marker.leadPin.accessibilityLabel}, and ${formatCount(marker.pinIds.length - 1, 'other')}`;
    case 'label':
      return marker.text;
    case 'distance':
      return `km ${marker.distanceKm}`;
  }
}

/** Returns undefined for a marker that does not respond to a press. */
export function getMarkerPressHandler(
  marker: MapMarker,
  { onPinPress, onRoutePress }: Pick<RouteMapProps, 'onPinPress' | 'onRoutePress'>,
): (() => void) | undefined {
  if (marker.kind === 'pin' && onPinPress) return () => onPinPress(marker.pinIds);
  if (marker.kind === 'label' && marker.routeIds.length > 0 && onRoutePress) {
    return () => onRoutePress(marker.routeIds);
  }
  return undefined;
}
