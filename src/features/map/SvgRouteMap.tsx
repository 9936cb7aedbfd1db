import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { usePrefersReducedMotion } from '../../components/ui';
import type { RouteMapProps } from '../../services/device';
import { colors } from '../../theme';
import { MapGrid } from './MapGrid';
import { MarkerLayer } from './MarkerLayer';
import type { Size } from './mercator';
import { RouteLine } from './RouteLine';
import { sortRoutesForDrawing } from './routeStyle';
import { useCameraViewport } from './useCameraViewport';
import { useLayoutSize } from './useLayoutSize';
import { useMapGestures } from './useMapGestures';
import type { Viewport } from './viewport';

/** Draws routes and pins on a plain background. It needs neither tiles nor a network. */
export function SvgRouteMap(props: RouteMapProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="route-map" style={[styles.map, props.style]} onLayout={handleLayout}>
      {size && <MapCanvas {...props} size={size} />}
    </View>
  );
}

function MapCanvas(props: RouteMapProps & { size: Size }): ReactElement {
  const { routes, camera, size, onUserMove } = props;
  const canvasRef = useRef<View>(null);
  const cameraViewport = useCameraViewport(props, size);
  const [userViewport, setUserViewport] = useState<Viewport | null>(null);
  const viewport = camera.mode === 'free' && userViewport ? userViewport : cameraViewport;

  const gestureHandlers = useMapGestures(
    {
      viewport,
      size,
      isReducedMotion: usePrefersReducedMotion(),
      measureOrigin: (onMeasure) =>
        canvasRef.current?.measure((_left, _top, _width, _height, x, y) => onMeasure({ x, y })),
      onChange: (nextViewport) => {
        setUserViewport(nextViewport);
        if (camera.mode !== 'free') onUserMove?.();
      },
    },
    camera.mode,
  );

  return (
    <View
      ref={canvasRef}
      testID="route-map-canvas"
      style={StyleSheet.absoluteFill}
      {...(onUserMove && gestureHandlers)}
    >
      <View aria-hidden style={styles.drawing}>
        <Svg {...size}>
          <MapGrid viewport={viewport} size={size} />
          {sortRoutesForDrawing(routes).map((route) => (
            <RouteLine key={route.id} route={route} viewport={viewport} size={size} />
          ))}
        </Svg>
      </View>
      <MarkerLayer {...props} viewport={viewport} />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.map },
  drawing: { pointerEvents: 'none' },
});
