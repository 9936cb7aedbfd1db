import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';

import type { RouteMapProps } from '../../services/device';
import { touchTarget } from '../../theme';
import { describeMarker, getMarkerPressHandler } from './markerActions';
import { HALO_SIZE, type MapMarker } from './markers';
import { MarkerView } from './MarkerView';
import { toWorldPoint, type Point, type Size } from './mercator';
import { useMapMarkers } from './useMapMarkers';
import { USER_MARKER_LABEL, UserMarker } from './UserMarker';
import { isPointInView, toScreenPoint, type Viewport } from './viewport';

type Props = RouteMapProps & { viewport: Viewport; size: Size };

/** Positions with a transform, which needs no layout pass while the map moves. */
function getBoxStyle({ x, y }: Point, { width, height }: Size): ViewStyle {
  return {
    width,
    height,
    transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }],
  };
}

const NO_OFFSET: Point = { x: 0, y: 0 };

/** The touch target covers the pin or label, not its halo or the space that it was shifted by. */
function getTargetStyle(marker: MapMarker, point: Point, offset: Point): ViewStyle {
  const width = Math.max(marker.kind === 'label' ? marker.width : 0, touchTarget.standard);
  return getBoxStyle(
    { x: point.x + offset.x, y: point.y + offset.y },
    { width, height: touchTarget.standard },
  );
}

/** Mounts only the markers in view, so their number is bounded by the screen's area. */
export function MarkerLayer(props: Props): ReactElement {
  const { viewport, size, userPosition } = props;
  const markers = useMapMarkers(props, viewport.zoom).filter((marker) =>
    isPointInView(marker.point, viewport, size, HALO_SIZE.width),
  );

  function renderMarker(marker: MapMarker): ReactElement {
    const point = toScreenPoint(marker.point, viewport, size);
    const onPress = getMarkerPressHandler(marker, props);
    const offset = marker.kind === 'label' ? marker.offset : NO_OFFSET;
    const targetStyle = getTargetStyle(marker, point, offset);
    const content = (
      <View style={[styles.inert, { left: -offset.x, top: -offset.y }]}>
        <MarkerView marker={marker} isAnimated />
      </View>
    );
    const accessibility = { accessible: true, 'aria-label': describeMarker(marker) };
    return onPress ? (
      <Pressable
        key={marker.key}
        role="button"
        {...accessibility}
        onPress={onPress}
        style={({ pressed }) => [styles.box, targetStyle, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    ) : (
      <View
        key={marker.key}
        role="img"
        {...accessibility}
        style={[styles.box, styles.inert, targetStyle]}
      >
        {content}
      </View>
    );
  }

  return (
    <>
      {markers.filter((marker) => marker.kind !== 'pin').map(renderMarker)}
      {userPosition && (
        <View
          accessible
          role="img"
          aria-label={USER_MARKER_LABEL}
          style={[
            styles.box,
            styles.inert,
            getBoxStyle(toScreenPoint(toWorldPoint(userPosition), viewport, size), HALO_SIZE),
          ]}
        >
          <UserMarker heading={userPosition.heading} />
        </View>
      )}
      {markers.filter((marker) => marker.kind === 'pin').map(renderMarker)}
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', top: 0, left: 0, alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.7 },
});
