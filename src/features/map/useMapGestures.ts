import { useEffect, useLayoutEffect, useState } from 'react';
import type { GestureResponderHandlers } from 'react-native';

import type { MapCamera } from '../../services/device';
import { createMapGestures, type GestureContext } from './mapGestures';

export function useMapGestures(
  context: GestureContext,
  cameraMode: MapCamera['mode'],
): GestureResponderHandlers {
  const [gestures] = useState(() => createMapGestures(context));
  useLayoutEffect(() => gestures.setContext(context));
  // Momentum that outlasts a Recentre press would take the camera back.
  useEffect(
    () => (cameraMode === 'free' ? gestures.stopAnimation : undefined),
    [gestures, cameraMode],
  );
  return gestures.handlers;
}
