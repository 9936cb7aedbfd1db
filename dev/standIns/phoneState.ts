import type { StoreApi } from 'zustand/vanilla';

import type { PositionFix } from '../../src/lib/position';
import type { LocationPermissionState, PermissionState } from '../../src/services/device';

export type SimulatedPermissions = {
  location: LocationPermissionState;
  camera: PermissionState;
  notifications: PermissionState;
};

export type SimulatedPosition = Omit<PositionFix, 'timestampMs'> & { compassHeading?: number };

/** The conditions that the stand-ins report. The panel and the tests change them. */
export type PhoneState = {
  hasSignal: boolean;
  permissions: SimulatedPermissions;
  /** The answer to the system prompt of an `undetermined` permission. */
  promptAnswer: 'granted' | 'denied';
  /** Null while the receiver has no fix. */
  position: SimulatedPosition | null;
};

export type PhoneStateStore = StoreApi<PhoneState>;

export const DEFAULT_PHONE_STATE: PhoneState = {
  hasSignal: true,
  permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
  promptAnswer: 'granted',
  position: null,
};
