/**
 * Projects fixes onto a route. Where several passes of the route lie within GPS error, each pass and
 * direction of travel is a hypothesis with a cost (a negative log-likelihood) that carries over
 * from fix to fix, as in the Viterbi algorithm. The lowest-cost one is the readout, and the others
 * remain available, so later fixes correct a wrong choice.
 */
import type { PositionFix } from '../lib/position';
import type { RoutePoint } from '../services/api/types';
import { measureDistance, toRadians } from './geometry';
import { findRoutePasses, OFF_ROUTE_OFFSET_M, type RoutePass } from './routePasses';

/** Includes the error of the GPX trace, which a fix's accuracy does not cover. */
const MIN_POSITION_ERROR_M = 15;
const MAX_PASS_COUNT = 12;
/** After a longer gap the previous km says nothing about the next one. */
const MAX_HISTORY_AGE_MS = 5 * 60_000;
/** The growth of the tolerated mismatch between road and straight-line travel during a gap. */
const TRAVEL_ERROR_MPS = 5;

// Motion outweighs the offset from the road, because GPS error drifts to one side for many fixes.
const TRAVEL_MISMATCH_WEIGHT = 6;
const OPPOSITE_HEADING_COST = 6;
const U_TURN_COST = 24;
/** Added per fix to every hypothesis but the readout, so that noise never swaps two equal laps. */
const RUNNER_UP_COST = 0.3;
/** Without history, prefer the stage direction, then the first lap. */
const INITIAL_REVERSE_COST = 6;
const INITIAL_LATER_PASS_COST = 0.5;

const DIRECTIONS = [1, -1] as const;

/** 1 is from start to finish. */
export type RouteDirection = (typeof DIRECTIONS)[number];

type Hypothesis = { distanceFromStartM: number; direction: RouteDirection; cost: number };

type ProjectionHistory = { fix: PositionFix; hypotheses: Hypothesis[] };

export type RouteProjection = {
  distanceFromStartM: number;
  isOffRoute: boolean;
  /** The hypotheses of the latest fix that was on the route. */
  history: ProjectionHistory | null;
};

/** `previous` is the result for the preceding fix on the same route. */
export function projectFix(
  routePoints: RoutePoint[],
  fix: PositionFix,
  previous: RouteProjection | null,
): RouteProjection {
  const errorM = Math.max(fix.accuracyM ?? 0, MIN_POSITION_ERROR_M);
  const passes = findRoutePasses(routePoints, fix, 3 * errorM).slice(0, MAX_PASS_COUNT);
  const [nearestPass] = passes;
  if (!nearestPass) {
    throw new RangeError(`routePoints needs at least 2 points, got ${routePoints.length}`);
  }

  const history = getRecentHistory(previous, fix);
  if (nearestPass.offsetM > OFF_ROUTE_OFFSET_M) {
    return { distanceFromStartM: nearestPass.distanceFromStartM, isOffRoute: true, history };
  }

  const hypotheses = passes.flatMap((pass) =>
    DIRECTIONS.map((direction) => {
      const priorCost = history
        ? getTransitionCost(history, fix, pass, direction)
        : getInitialCost(passes, pass, direction);
      const cost = priorCost + getFixCost(fix, errorM, pass, direction);
      return { distanceFromStartM: pass.distanceFromStartM, direction, cost };
    }),
  );
  const best = hypotheses.reduce((first, second) => (second.cost < first.cost ? second : first));
  const rebasedHypotheses = hypotheses.map((hypothesis) => ({
    ...hypothesis,
    cost: hypothesis === best ? 0 : hypothesis.cost - best.cost + RUNNER_UP_COST,
  }));
  return {
    distanceFromStartM: best.distanceFromStartM,
    isOffRoute: false,
    history: { fix, hypotheses: rebasedHypotheses },
  };
}

function getRecentHistory(
  previous: RouteProjection | null,
  fix: PositionFix,
): ProjectionHistory | null {
  if (!previous?.history) return null;
  const ageMs = fix.timestampMs - previous.history.fix.timestampMs;
  return ageMs <= MAX_HISTORY_AGE_MS ? previous.history : null;
}

function getFixCost(
  fix: PositionFix,
  errorM: number,
  pass: RoutePass,
  direction: RouteDirection,
): number {
  const offsetCost = (pass.offsetM / errorM) ** 2 / 2;
  if (fix.heading === null) return offsetCost;
  const alignment = direction * Math.cos(toRadians(fix.heading - pass.bearing));
  return offsetCost + (OPPOSITE_HEADING_COST * (1 - alignment)) / 2;
}

function getInitialCost(passes: RoutePass[], pass: RoutePass, direction: RouteDirection): number {
  const isLaterPass = passes.some((other) => other.distanceFromStartM < pass.distanceFromStartM);
  return (isLaterPass ? INITIAL_LATER_PASS_COST : 0) + (direction === 1 ? 0 : INITIAL_REVERSE_COST);
}

/** The minimum cost of a transition to `pass` from a hypothesis of the previous fix. */
function getTransitionCost(
  history: ProjectionHistory,
  fix: PositionFix,
  pass: RoutePass,
  direction: RouteDirection,
): number {
  const straightTravelM = measureDistance(history.fix, fix);
  const elapsedSeconds = Math.abs(fix.timestampMs - history.fix.timestampMs) / 1000;
  const toleranceM = MIN_POSITION_ERROR_M + TRAVEL_ERROR_MPS * elapsedSeconds;

  const costs = history.hypotheses.map((origin) => {
    const roadTravelM = (pass.distanceFromStartM - origin.distanceFromStartM) * direction;
    // The logarithm limits the cost of a jump to another part of the route after a wrong choice.
    const mismatchCost = Math.log1p(((roadTravelM - straightTravelM) / toleranceM) ** 2);
    const turnCost = origin.direction === direction ? 0 : U_TURN_COST;
    return origin.cost + TRAVEL_MISMATCH_WEIGHT * mismatchCost + turnCost;
  });
  return Math.min(...costs);
}
