import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

import { describeMarker, getMarkerPressHandler } from '../../features/map/markerActions';
import { getAppearanceKey, HALO_SIZE } from '../../features/map/markers';
import { MarkerView } from '../../features/map/MarkerView';
import { toCoordinate, type Size } from '../../features/map/mercator';
import { useMapMarkers } from '../../features/map/useMapMarkers';
import { USER_MARKER_LABEL, UserMarker } from '../../features/map/UserMarker';
import { isPointInView, type Viewport } from '../../features/map/viewport';
import { useTimeout } from '../../hooks/useTimeout';
import type { RouteMapProps } from '../../services/device';
import { toLatLng } from './latLng';

type Props = RouteMapProps & { viewport: Viewport; size: Size };

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEX = { distance: 1, label: 2, user: 3, pin: 4 };
/** Long enough for a marker's SVG and text to be drawn before its bitmap is frozen. */
const BITMAP_CAPTURE_MS = 500;

export function GoogleMarkers(props: Props): ReactElement {
  const { viewport, size, userPosition } = props;
  // `viewport` is known only when a gesture ends, so markers are mounted a screen beyond each edge.
  const markers = useMapMarkers(props, viewport.zoom).filter((marker) =>
    isPointInView(marker.point, viewport, size, Math.max(size.width, size.height)),
  );

  return (
    <>
      {markers.map((marker) => (
        <BitmapMarker
          // Google draws a marker as a bitmap and misses later changes, so each appearance has its own key.
          key={getAppearanceKey(marker)}
          size={marker.size}
          coordinate={toLatLng(toCoordinate(marker.point))}
          zIndex={Z_INDEX[marker.kind] + (marker.kind === 'pin' ? marker.leadPin.severity : 0)}
          accessibilityLabel={describeMarker(marker)}
          onPress={getMarkerPressHandler(marker, props)}
        >
          <MarkerView marker={marker} isAnimated={false} />
        </BitmapMarker>
      ))}
      {userPosition && (
        <BitmapMarker
          key={userPosition.heading === null ? 'user-dot' : 'user-arrow'}
          size={HALO_SIZE}
          coordinate={toLatLng(userPosition)}
          zIndex={Z_INDEX.user}
          accessibilityLabel={USER_MARKER_LABEL}
          flat
          rotation={userPosition.heading ?? 0}
        >
          <UserMarker heading={userPosition.heading === null ? null : 0} />
        </BitmapMarker>
      )}
    </>
  );
}

/** Stops tracking its content once drawn: a tracked marker is redrawn on every frame. */
function BitmapMarker({ size, children, ...props }: MapMarkerProps & { size: Size }): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useTimeout(() => setIsTracking(false), BITMAP_CAPTURE_MS);

  return (
    <Marker {...props} anchor={CENTER_ANCHOR} tracksViewChanges={isTracking}>
      <View collapsable={false} style={size}>
        {children}
      </View>
    </Marker>
  );
}
