import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera, type MapStyleElement } from 'react-native-maps';

import { usePrefersReducedMotion } from '../../components/ui';
import { toCoordinate, toWorldPoint, type Size } from '../../features/map/mercator';
import { getRouteWidth } from '../../features/map/routeStyle';
import { NO_INSETS, useCameraViewport } from '../../features/map/useCameraViewport';
import type { Viewport } from '../../features/map/viewport';
import type { RouteMapProps } from '../../services/device';
import { GoogleMarkers } from './GoogleMarkers';
import { GoogleRouteLine } from './GoogleRouteLine';
import { fromLatLng, toLatLng } from './latLng';

type Props = RouteMapProps & { size: Size; isReady: boolean; onReady: () => void };

const CAMERA_ANIMATION_MS = 400;

/** Shops and bus stops have icons that compete with incident pins. */
const MAP_STYLE: MapStyleElement[] = ['poi', 'transit'].map((featureType) => ({
  featureType,
  elementType: 'labels',
  stylers: [{ visibility: 'off' }],
}));

export function GoogleRouteMap(props: Props): ReactElement {
  const { routes, camera, size, edgeInsets = NO_INSETS, isReady, onReady, onUserMove } = props;
  const mapRef = useRef<MapView>(null);
  const isReducedMotion = usePrefersReducedMotion();
  const isFree = camera.mode === 'free';

  // `mapPadding` keeps Google's logo uncovered and centres the camera in the remaining area.
  const cameraViewport = useCameraViewport(
    { ...props, edgeInsets: NO_INSETS },
    {
      width: size.width - edgeInsets.left - edgeInsets.right,
      height: size.height - edgeInsets.top - edgeInsets.bottom,
    },
  );
  const { x, y } = cameraViewport.center;
  const { zoom } = cameraViewport;
  const targetCamera = useMemo<Camera>(
    () => ({ center: toLatLng(toCoordinate({ x, y })), zoom, heading: 0, pitch: 0 }),
    [x, y, zoom],
  );
  const [initialCamera] = useState(targetCamera);
  const [userViewport, setUserViewport] = useState<Viewport | null>(null);

  useEffect(() => {
    if (!isReady || isFree) return;
    if (isReducedMotion) mapRef.current?.setCamera(targetCamera);
    else mapRef.current?.animateCamera(targetCamera, { duration: CAMERA_ANIMATION_MS });
  }, [isReady, isFree, isReducedMotion, targetCamera]);

  function readUserViewport(): void {
    if (!isFree) return;
    mapRef.current?.getCamera().then(
      (current) =>
        setUserViewport({
          center: toWorldPoint(fromLatLng(current.center)),
          zoom: current.zoom ?? zoom,
        }),
      // The call rejects when the map is being unmounted, which leaves no markers to lay out.
      () => undefined,
    );
  }

  const viewport = isFree && userViewport ? userViewport : cameraViewport;
  const isInteractive = onUserMove !== undefined;
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={isReady ? edgeInsets : undefined}
      paddingAdjustmentBehavior="never"
      customMapStyle={MAP_STYLE}
      userInterfaceStyle="light"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={onReady}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (!isGesture || isFree) return;
        setUserViewport(cameraViewport);
        onUserMove?.();
      }}
      onRegionChangeComplete={readUserViewport}
    >
      {routes.map((route) => (
        <GoogleRouteLine
          key={route.id}
          routePoints={route.routePoints}
          isMuted={route.isMuted}
          width={getRouteWidth(viewport.zoom)}
        />
      ))}
      <GoogleMarkers {...props} viewport={viewport} />
    </MapView>
  );
}
