import { useMemo } from 'react';

import type { MapPin, MapRoute, RouteMapProps } from '../../services/device';
import { layOutDistanceMarkers } from './distanceMarkers';
import { layOutLabels, listEndpointLabels, listRouteLabels } from './labelMarkers';
import type { MapMarker } from './markers';
import { groupPins } from './pinMarkers';
import { NO_PINS } from './useCameraViewport';

const LAYOUTS_PER_ZOOM_LEVEL = 4;

/** Returns every marker at `zoom` in drawing order: the most urgent pin is last, on top. */
export function layOutMarkers(
  routes: MapRoute[],
  routeMarkers: RouteMapProps['routeMarkers'],
  pins: MapPin[],
  zoom: number,
): MapMarker[] {
  const pinMarkers = groupPins(pins, zoom).reverse();
  switch (routeMarkers) {
    case 'label':
      return [...layOutLabels(listRouteLabels(routes), pinMarkers, zoom), ...pinMarkers];
    case 'distance': {
      const markers = [
        ...layOutLabels(listEndpointLabels(routes), pinMarkers, zoom),
        ...pinMarkers,
      ];
      return [...layOutDistanceMarkers(routes, markers, zoom), ...markers];
    }
  }
}

/** The layout is independent of the map's centre, so a pan or a position update reuses it. */
export function useMapMarkers(props: RouteMapProps, zoom: number): MapMarker[] {
  const { routes, routeMarkers, pins = NO_PINS } = props;
  // Rounding down only moves markers further apart than the layout assumes.
  const layoutZoom = Math.floor(zoom * LAYOUTS_PER_ZOOM_LEVEL) / LAYOUTS_PER_ZOOM_LEVEL;
  return useMemo(
    () => layOutMarkers(routes, routeMarkers, pins, layoutZoom),
    [routes, routeMarkers, pins, layoutZoom],
  );
}
