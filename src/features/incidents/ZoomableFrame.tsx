import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { toTouchSample, type TouchSample } from '../map/touchGesture';
import { applyPhotoTouch, NO_ZOOM } from './photoZoom';

type Props = { children: ReactNode };

function readTouchSample({ nativeEvent }: GestureResponderEvent): TouchSample | null {
  return toTouchSample(nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY })));
}

/** Pinch and pan for content that fills the window. `ScrollView` zooms on iOS only. */
export function ZoomableFrame({ children }: Props): ReactElement {
  const windowSize = useWindowDimensions();
  const [{ scale, offset }, setZoom] = useState(NO_ZOOM);
  const lastSample = useRef<TouchSample | null>(null);

  function handleMove(event: GestureResponderEvent): void {
    const previous = lastSample.current;
    const current = readTouchSample(event);
    lastSample.current = current;
    if (previous && current)
      setZoom((zoom) => applyPhotoTouch(zoom, previous, current, windowSize));
  }

  return (
    <View
      style={styles.frame}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        lastSample.current = readTouchSample(event);
      }}
      onResponderMove={handleMove}
    >
      <View
        style={[
          styles.content,
          { transform: [{ translateX: offset.x }, { translateY: offset.y }, { scale }] },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
