import { createListeners } from '../../src/lib/listeners';
import type { PositionFix } from '../../src/lib/position';
import type { LocationService } from '../../src/services/device';
import { createPermissionService } from './permissions';
import type { PhoneStateStore } from './phoneState';

type SimulatedLocation = LocationService & {
  emitPositionFix: (fix: PositionFix) => void;
  /** Emits the position in the phone state, if there is one, with the current time. */
  emitCurrentFix: () => void;
  emitCompassHeading: (heading: number) => void;
  isWatching: () => boolean;
};

export function createSimulatedLocation(store: PhoneStateStore): SimulatedLocation {
  const fixListeners = createListeners<PositionFix>();
  const compassListeners = createListeners<number>();
  let lastFix: PositionFix | null = null;
  let watcherCount = 0;

  const isPermitted = (): boolean =>
    ['granted', 'approximate'].includes(store.getState().permissions.location);

  function emitPositionFix(fix: PositionFix): void {
    lastFix = fix;
    if (isPermitted()) fixListeners.emit(fix);
  }

  function emitCurrentFix(): void {
    const { position } = store.getState();
    if (!position) return;
    const { compassHeading, ...reading } = position;
    emitPositionFix({ ...reading, timestampMs: Date.now() });
    if (compassHeading !== undefined) compassListeners.emit(compassHeading);
  }

  emitCurrentFix();
  store.subscribe((state, previousState) => {
    if (state.position !== previousState.position) emitCurrentFix();
  });

  return {
    ...createPermissionService(store, 'location'),
    getLastKnownFix: async (maxAgeMs) =>
      isPermitted() && lastFix && Date.now() - lastFix.timestampMs <= maxAgeMs ? lastFix : null,
    async watchPosition(listener) {
      if (!isPermitted()) throw new Error('watchPosition requires the location permission');
      const unsubscribe = fixListeners.subscribe(listener);
      watcherCount += 1;
      return () => {
        watcherCount -= 1;
        unsubscribe();
      };
    },
    watchCompassHeading: async (listener) => compassListeners.subscribe(listener),
    emitPositionFix,
    emitCurrentFix,
    emitCompassHeading: compassListeners.emit,
    isWatching: () => watcherCount > 0,
  };
}
