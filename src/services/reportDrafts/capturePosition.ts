import {
  CURRENT_FIX_MAX_AGE_MS,
  getFixAgeMs,
  GOOD_ACCURACY_MAX_M,
  LAST_FIX_MAX_AGE_MS,
} from '../tracking/fixLimits';
import type { TrackedPosition } from '../tracking/types';
import type { CapturedPosition } from './types';

export function isCurrentPosition(position: TrackedPosition | null, nowMs: number): boolean {
  return position !== null && getFixAgeMs(position.fix, nowMs) <= CURRENT_FIX_MAX_AGE_MS;
}

/** Returns what a report records of `position`, or null when it is too old to be of use. */
export function capturePosition(
  position: TrackedPosition | null,
  nowMs: number,
): CapturedPosition | null {
  if (!position || getFixAgeMs(position.fix, nowMs) > LAST_FIX_MAX_AGE_MS) return null;

  const { fix, heading, distanceFromStartM, isOffRoute } = position;
  const accuracyM = fix.accuracyM !== null && fix.accuracyM > 0 ? fix.accuracyM : null;
  return {
    lat: fix.lat,
    lng: fix.lng,
    accuracyM,
    heading: heading !== null && heading >= 0 && heading < 360 ? heading : null,
    distanceFromStartM,
    isOffRoute,
    isLowAccuracy: !isCurrentPosition(position, nowMs) || (accuracyM ?? 0) > GOOD_ACCURACY_MAX_M,
  };
}
