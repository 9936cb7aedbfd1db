import type { StoreApi } from 'zustand/vanilla';

import type { Movement } from '../../helpers/movement';
import type { PositionFix } from '../../lib/position';

/** A fix, projected onto the route of the opened stage. */
export type TrackedPosition = {
  fix: PositionFix;
  /** Whole metres. Kept when off route; null until the stage's route has loaded. */
  distanceFromStartM: number | null;
  isOffRoute: boolean;
  /** The direction of travel, or the compass heading of a user who is not moving. */
  heading: number | null;
};

/**
 * `stopped`: no stage is opened, or precise location is not allowed.
 * `searching`: no fix has arrived yet. `stale`: the latest fix is older than 10 s.
 * `failed`: the platform could not start location updates. The tracker keeps trying.
 */
export type TrackerStatus = 'stopped' | 'searching' | 'tracking' | 'stale' | 'failed';

export type TrackerState = {
  stageId: string | null;
  status: TrackerStatus;
  /** The latest position on `stageId`, of any age: check `fix.timestampMs`. */
  position: TrackedPosition | null;
  movement: Movement | null;
};

export type LocationTracker = {
  /** Changes with every fix, also while the screen is locked. */
  store: StoreApi<TrackerState>;
  dispose: () => void;
};
