import type { Unsubscribe } from '../../lib/listeners';
import type { PositionFix } from '../../lib/position';
import type { PermissionService, PermissionState } from './permission';

export type LocationPermissionState = PermissionState | 'approximate';

export type LocationService = PermissionService<LocationPermissionState> & {
  getLastKnownFix: (maxAgeMs: number) => Promise<PositionFix | null>;
  /**
   * Delivers about one fix per second, also with the screen locked. Call it in the foreground.
   * Rejects when the platform cannot start location updates.
   */
  watchPosition: (listener: (fix: PositionFix) => void) => Promise<Unsubscribe>;
  /** Delivers the compass heading in degrees, for a user who is not moving. */
  watchCompassHeading: (listener: (heading: number) => void) => Promise<Unsubscribe>;
};
