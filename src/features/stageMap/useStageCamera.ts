import { useMemo, useState } from 'react';

import { useTracker } from '../../hooks/tracking/useTracker';
import type { MapCamera } from '../../services/device';

type CameraMode = 'fitRoutes' | 'followUser' | 'free';

export type StageCamera = {
  camera: MapCamera;
  /** What the map button switches to, or null when the map already shows all that it can. */
  nextMode: 'fitRoutes' | 'followUser' | null;
  setMode: (mode: CameraMode) => void;
};

/** Until the user chooses, a post sees the whole stage and a crew that drives it is followed. */
export function useStageCamera(): StageCamera {
  const [chosenMode, setMode] = useState<CameraMode | null>(null);
  const { hasPosition, hasMovedOnRoute } = useTracker(({ position, movement }) => ({
    hasPosition: position !== null,
    hasMovedOnRoute: Boolean(movement?.lastStep) && !position?.isOffRoute,
  }));
  const mode = chosenMode ?? (hasMovedOnRoute ? 'followUser' : 'fitRoutes');
  const camera = useMemo(() => ({ mode }), [mode]);

  if (hasPosition && mode !== 'followUser') return { camera, nextMode: 'followUser', setMode };
  return { camera, nextMode: mode === 'fitRoutes' ? null : 'fitRoutes', setMode };
}
