import type { LocationHeadingObject, LocationObjectCoords } from 'expo-location';

import type { PositionFix } from '../../lib/position';

/** Below walking speed the direction of travel is GPS noise. */
const MIN_MOVING_SPEED_MPS = 1;
const UNKNOWN_TRUE_HEADING = -1;

/**
 * iOS reports an unknown value as a negative number, and Android reports it as 0.
 * Returns null for a negative accuracy, with which iOS marks the coordinates as invalid.
 */
export function toPositionFix(
  { latitude, longitude, accuracy, heading, speed }: LocationObjectCoords,
  timestampMs: number,
): PositionFix | null {
  if (accuracy !== null && accuracy < 0) return null;

  const speedMps = speed !== null && speed >= 0 ? speed : null;
  const isMoving = speedMps !== null && speedMps >= MIN_MOVING_SPEED_MPS;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy === 0 ? null : accuracy,
    heading: isMoving && heading !== null && heading > 0 ? heading % 360 : null,
    speedMps,
    timestampMs,
  };
}

/** Android adds the declination without wrapping, so a valid `trueHeading` can be negative. */
export function toCompassHeading(reading: LocationHeadingObject): number | null {
  if (reading.trueHeading !== UNKNOWN_TRUE_HEADING) return (reading.trueHeading + 360) % 360;
  return reading.magHeading >= 0 ? reading.magHeading : null;
}
