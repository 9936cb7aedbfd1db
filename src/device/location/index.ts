import * as Location from 'expo-location';

import { createListeners } from '../../lib/listeners';
import type { PositionFix } from '../../lib/position';
import type { LocationPermissionState, LocationService } from '../../services/device';
import { toPermissionState } from '../permissionState';
import { createBackgroundTask, UPDATE_OPTIONS } from './backgroundTask';
import { createFixClock } from './fixClock';
import { toCompassHeading, toPositionFix } from './readings';

/** Android's settings dialog would make a network location provider mandatory. GPS is enough. */
const WATCH_OPTIONS = { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false };

/** Both platforms report approximate location as granted. */
function toLocationPermissionState(
  response: Location.LocationPermissionResponse,
): LocationPermissionState {
  const state = toPermissionState(response);
  const isApproximate =
    response.android?.accuracy === 'coarse' || response.ios?.accuracy === 'reduced';
  return state === 'granted' && isApproximate ? 'approximate' : state;
}

export function createLocationService(): LocationService {
  const backgroundTask = createBackgroundTask(handleLocation);
  const fixClock = createFixClock();
  const fixes = createListeners<PositionFix>();

  function convertLocation({ coords, timestamp }: Location.LocationObject): PositionFix | null {
    const timestampMs = fixClock.toDeviceTime(timestamp);
    return timestampMs === null ? null : toPositionFix(coords, timestampMs);
  }

  function handleLocation(location: Location.LocationObject): void {
    if (!fixClock.recordArrival(location.timestamp)) return;
    const fix = convertLocation(location);
    if (fix) fixes.emit(fix);
  }

  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(toLocationPermissionState),

    requestPermission: () =>
      Location.requestForegroundPermissionsAsync().then(toLocationPermissionState),

    async getLastKnownFix(maxAgeMs) {
      // The native `maxAge` option compares with the device clock and accepts any future timestamp.
      const location = await Location.getLastKnownPositionAsync();
      const fix = location && convertLocation(location);
      return fix && Date.now() - fix.timestampMs <= maxAgeMs ? fix : null;
    },

    async watchPosition(listener) {
      // With location switched off, Android registers the task and then delivers nothing.
      if (!(await Location.hasServicesEnabledAsync())) {
        throw new Error('Location services are disabled on this device.');
      }
      const unsubscribe = fixes.subscribe(listener);
      let subscription: Location.LocationSubscription | undefined;
      try {
        // Android delivers the task's fixes through its job scheduler, which can delay them. The
        // direct subscription keeps the readout current while the app is on screen.
        subscription = await Location.watchPositionAsync(WATCH_OPTIONS, handleLocation);
        const releaseTask = await backgroundTask.acquire();
        return () => {
          unsubscribe();
          subscription?.remove();
          releaseTask();
        };
      } catch (error) {
        unsubscribe();
        subscription?.remove();
        throw error;
      }
    },

    async watchCompassHeading(listener) {
      const subscription = await Location.watchHeadingAsync((reading) => {
        const heading = toCompassHeading(reading);
        if (heading !== null) listener(heading);
      });
      return () => subscription.remove();
    },
  };
}
