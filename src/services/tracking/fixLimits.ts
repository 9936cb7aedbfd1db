import type { PositionFix } from '../../lib/position';

/** An older fix no longer tells where the user is now. */
export const CURRENT_FIX_MAX_AGE_MS = 10_000;
/** An older fix is not used at all. */
export const LAST_FIX_MAX_AGE_MS = 60_000;
export const GOOD_ACCURACY_MAX_M = 50;

/** After the device clock is set back a fix can lie in the future, which does not make it new. */
export function getFixAgeMs({ timestampMs }: PositionFix, nowMs: number): number {
  return Math.abs(nowMs - timestampMs);
}
