import type { PositionFix } from '../lib/position';
import { clamp, measureBearing, measureDistance } from './geometry';
import type { RouteDirection } from './routeProjection';

const ASSUMED_ACCURACY_M = 10;
/** A displacement is a step when it exceeds this multiple of the two fixes' summed accuracies. */
const JITTER_FACTOR = 3;
const MIN_STEP_M = 20;
/** With very poor GPS, a needless alert is better than a missed one. */
const MAX_STEP_M = 120;
const MOVING_DURATION_MS = 10_000;

export type RoutePosition = {
  fix: PositionFix;
  distanceFromStartM: number | null;
  isOffRoute: boolean;
};

/** A displacement too long to be GPS jitter. */
export type MovementStep = {
  bearing: number;
  /** Null when the step did not follow the route. */
  routeDirection: RouteDirection | null;
};

export type Movement = {
  /** Where `lastStep` ended, or the first position. */
  anchor: RoutePosition;
  lastStep: MovementStep | null;
  isMoving: boolean;
};

/** Derives movement from positions alone, since a fix's speed and heading can be unknown. */
export function updateMovement(previous: Movement | null, position: RoutePosition): Movement {
  if (!previous) return { anchor: position, lastStep: null, isMoving: false };

  const { anchor, lastStep } = previous;
  const minStepM = getMinStep(anchor.fix, position.fix);
  if (measureDistance(anchor.fix, position.fix) < minStepM) {
    const stepAgeMs = position.fix.timestampMs - anchor.fix.timestampMs;
    return { anchor, lastStep, isMoving: lastStep !== null && stepAgeMs <= MOVING_DURATION_MS };
  }

  const step = {
    bearing: measureBearing(anchor.fix, position.fix),
    routeDirection: getRouteDirection(anchor, position, minStepM / 2),
  };
  return { anchor: position, lastStep: step, isMoving: true };
}

function getMinStep(start: PositionFix, end: PositionFix): number {
  const errorM = (start.accuracyM ?? ASSUMED_ACCURACY_M) + (end.accuracyM ?? ASSUMED_ACCURACY_M);
  return clamp(JITTER_FACTOR * errorM, MIN_STEP_M, MAX_STEP_M);
}

function getRouteDirection(
  start: RoutePosition,
  end: RoutePosition,
  minTravelM: number,
): RouteDirection | null {
  if (start.distanceFromStartM === null || end.distanceFromStartM === null) return null;
  if (start.isOffRoute || end.isOffRoute) return null;
  const travelM = end.distanceFromStartM - start.distanceFromStartM;
  if (Math.abs(travelM) < minTravelM) return null;
  return travelM > 0 ? 1 : -1;
}
