import { createStore } from 'zustand/vanilla';

import { updateMovement } from '../../helpers/movement';
import { projectFix, type RouteProjection } from '../../helpers/routeProjection';
import type { Unsubscribe } from '../../lib/listeners';
import type { PositionFix } from '../../lib/position';
import type { CoreServices } from '../coreServices';
import { CURRENT_FIX_MAX_AGE_MS, LAST_FIX_MAX_AGE_MS } from './fixLimits';
import { startLocationUpdates } from './locationUpdates';
import type { LocationTracker, TrackerState, TrackerStatus } from './types';

/** At a higher speed the user is in a vehicle, whose steel deflects the compass. */
const COMPASS_MAX_SPEED_MPS = 2;

const STOPPED_STATE: TrackerState = {
  stageId: null,
  status: 'stopped',
  position: null,
  movement: null,
};

type TrackerDependencies = Pick<CoreServices, 'device' | 'appStatus' | 'openEvent' | 'permissions'>;

/** Follows the user along the opened stage, for as long as precise location is allowed. */
export function createLocationTracker(dependencies: TrackerDependencies): LocationTracker {
  const { device, appStatus, openEvent, permissions } = dependencies;
  const store = createStore<TrackerState>(() => STOPPED_STATE);
  let stopUpdates: Unsubscribe | null = null;
  let projection: RouteProjection | null = null;
  let compassHeading: number | null = null;
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function getHeading(fix: PositionFix): number | null {
    // The compass delivers no updates in the background.
    const isCompassUsable =
      appStatus.store.getState().isForeground && (fix.speedMps ?? 0) <= COMPASS_MAX_SPEED_MPS;
    return fix.heading ?? (isCompassUsable ? compassHeading : null);
  }

  function publishPosition(fix: PositionFix, status: TrackerStatus): void {
    const routePoints = openEvent.store.getState().openedStageRoute;
    projection = routePoints && projectFix(routePoints, fix, projection);
    const position = {
      fix,
      distanceFromStartM: projection && Math.round(projection.distanceFromStartM),
      isOffRoute: projection?.isOffRoute ?? false,
      heading: getHeading(fix),
    };
    store.setState(({ movement }) => ({
      status,
      position,
      movement: updateMovement(movement, position),
    }));
  }

  function handleFix(fix: PositionFix): void {
    const nowMs = Date.now();
    if (isReplayedFix(fix, store.getState().position?.fix, nowMs)) return;

    const remainingMs = fix.timestampMs + CURRENT_FIX_MAX_AGE_MS - nowMs;
    clearTimeout(staleTimer);
    if (remainingMs > 0) staleTimer = setTimeout(replaceStatus, remainingMs, 'tracking', 'stale');
    publishPosition(fix, remainingMs > 0 ? 'tracking' : 'stale');
  }

  function replaceStatus(oldStatus: TrackerStatus, newStatus: TrackerStatus): void {
    if (store.getState().status === oldStatus) store.setState({ status: newStatus });
  }

  function resetTracker(): void {
    stopUpdates?.();
    clearTimeout(staleTimer);
    stopUpdates = null;
    projection = null;
    compassHeading = null;
  }

  function restartTracker(): void {
    resetTracker();
    const stageId = openEvent.store.getState().openedStage?.id ?? null;
    const shouldTrack = stageId !== null && permissions.store.getState().location === 'granted';
    store.setState({ ...STOPPED_STATE, stageId, status: shouldTrack ? 'searching' : 'stopped' });
    if (!shouldTrack) return;

    stopUpdates = startLocationUpdates({
      location: device.location,
      appStatus,
      onFix: handleFix,
      onCompassHeading: (heading) => (compassHeading = heading),
      onStart: () => replaceStatus('failed', 'searching'),
      onFailure: () => store.setState({ status: 'failed' }),
    });
  }

  function reprojectPosition(): void {
    const { position, status } = store.getState();
    projection = null;
    if (position) publishPosition(position.fix, status);
  }

  const unsubscribers = [
    openEvent.store.subscribe((state, previous) => {
      if (state.openedStage?.id !== previous.openedStage?.id) restartTracker();
      else if (state.openedStageRoute !== previous.openedStageRoute) reprojectPosition();
    }),
    permissions.store.subscribe((state, previous) => {
      if (state.location !== previous.location) restartTracker();
    }),
  ];
  restartTracker();

  return {
    store,
    dispose() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      resetTracker();
    },
  };
}

/** Platforms deliver cached and buffered fixes again when updates start or resume. */
function isReplayedFix(
  fix: PositionFix,
  latestFix: PositionFix | undefined,
  nowMs: number,
): boolean {
  if (nowMs - fix.timestampMs > LAST_FIX_MAX_AGE_MS) return true;
  // A latest fix in the future means that the device clock was set back.
  if (!latestFix || latestFix.timestampMs > nowMs) return false;
  return fix.timestampMs < latestFix.timestampMs;
}
