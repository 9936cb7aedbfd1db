import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SvgRouteMap } from '../../features/map/SvgRouteMap';
import { useLayoutSize } from '../../features/map/useLayoutSize';
import type { RouteMapProps } from '../../services/device';
import { GoogleRouteMap } from './GoogleRouteMap';

/** Mounting the Google map without an API key crashes Android, so such a build never mounts it. */
export function createMapView({ hasMapKey }: { hasMapKey: boolean }): ComponentType<RouteMapProps> {
  return hasMapKey ? GoogleMapWithFallback : SvgRouteMap;
}

/**
 * The Google map draws nothing before `onMapReady`, and has no event for a failed start. The SVG
 * map covers it until then, and permanently if the event never fires.
 */
function GoogleMapWithFallback({ style, ...props }: RouteMapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const [isReady, setIsReady] = useState(false);
  return (
    <View testID="google-map-container" style={[styles.container, style]} onLayout={handleLayout}>
      {size && (
        <GoogleRouteMap {...props} size={size} isReady={isReady} onReady={() => setIsReady(true)} />
      )}
      {!isReady && <SvgRouteMap {...props} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
