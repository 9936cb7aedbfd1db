import * as fc from 'fast-check';

import type { Coordinate, PositionFix } from '../../lib/position';
import type { RoutePoint } from '../../services/api/types';
import { locateDistance, measureDistance, offsetCoordinate } from '../geometry';

const ORIGIN = { lat: 50.5, lng: 6.05 };

type PlanePoint = [eastM: number, northM: number];

export function createCoordinate([eastM, northM]: PlanePoint): Coordinate {
  return offsetCoordinate(ORIGIN, eastM, northM);
}

export function createRoute(points: PlanePoint[]): RoutePoint[] {
  const coordinates = points.map(createCoordinate);
  let distanceM = 0;
  return coordinates.map((coordinate, index) => {
    distanceM += measureDistance(coordinates[index - 1] ?? coordinate, coordinate);
    return { lat: coordinate.lat, lng: coordinate.lng, distanceM };
  });
}

/** Legs that run east and west in turn, joined by semicircles. */
export function createHairpinRoute({ legCount = 12, legLengthM = 300, spacingM = 20 } = {}) {
  const radiusM = spacingM / 2;
  const points: PlanePoint[] = [[0, 0]];
  for (let leg = 0; leg < legCount; leg += 1) {
    const [endEastM, outward] = leg % 2 === 0 ? [legLengthM, 1] : [0, -1];
    for (let step = 0; step <= 6; step += 1) {
      const angle = (step * Math.PI) / 6;
      points.push([
        endEastM + outward * radiusM * Math.sin(angle),
        leg * spacingM + radiusM * (1 - Math.cos(angle)),
      ]);
    }
  }
  return createRoute(points);
}

/** A 300 m approach, two laps of 2 km traced `lapOffsetM` apart, and a 400 m exit. */
export function createTwoLapRoute({ lapOffsetM = 0 } = {}) {
  const createLap = (offsetM: number): PlanePoint[] => [
    [offsetM, offsetM],
    [600 + offsetM, offsetM],
    [600 + offsetM, 400 + offsetM],
    [offsetM, 400 + offsetM],
  ];
  return createRoute([[-300, 0], ...createLap(0), ...createLap(lapOffsetM), [0, 0], [0, -400]]);
}

export function createFix(coordinate: Coordinate, overrides: Partial<PositionFix> = {}) {
  const { lat, lng } = coordinate;
  return { lat, lng, accuracyM: 5, heading: null, speedMps: null, timestampMs: 0, ...overrides };
}

/** The distances of a drive from `startM` to `endM`, one per second. */
export function listDistances(startM: number, endM: number, speedMps = 20): number[] {
  const stepM = Math.sign(endM - startM) * speedMps;
  const length = Math.floor(Math.abs(endM - startM) / speedMps) + 1;
  return Array.from({ length }, (_, index) => startM + index * stepM);
}

type DriveOptions = {
  seed?: number;
  /** The standard deviation on each axis. */
  noiseM?: number;
  /** The correlation between the errors of consecutive fixes, from 0 to 1. */
  correlation?: number;
  /** The standard deviation in degrees. Null gives fixes without a heading. */
  headingNoise?: number | null;
};

/** Returns one fix per second, at each of `distancesM` along the route. */
export function simulateDrive(
  routePoints: RoutePoint[],
  distancesM: number[],
  { seed = 1, noiseM = 10, correlation = 0, headingNoise = null }: DriveOptions = {},
): PositionFix[] {
  const drawNormal = createNormalSource(seed, 3 * distancesM.length);
  let [eastM, northM] = [0, 0];
  const drawError = (previousM: number) =>
    correlation * previousM + Math.sqrt(1 - correlation ** 2) * drawNormal() * noiseM;
  return distancesM.map((distanceM, index) => {
    [eastM, northM] = [drawError(eastM), drawError(northM)];
    const point = locateDistance(routePoints, distanceM);
    const travelM = distanceM - (distancesM[index - 1] ?? distanceM);
    const heading = point.heading + (travelM < 0 ? 180 : 0);
    const hasHeading = headingNoise !== null && travelM !== 0;
    return createFix(offsetCoordinate(point, eastM, northM), {
      // Phones report the radius that holds 68% of fixes, which is 1.5 standard deviations.
      accuracyM: Math.max(1.5 * noiseM, 3),
      heading: hasHeading ? (heading + drawNormal() * headingNoise + 360) % 360 : null,
      timestampMs: index * 1000,
    });
  });
}

/** Draws up to `drawCount` standard normal values with the Box-Muller transform. */
function createNormalSource(seed: number, drawCount: number): () => number {
  const resolution = 2 ** 30;
  const integers = fc.sample(fc.noBias(fc.integer({ min: 1, max: resolution })), {
    seed,
    numRuns: 2 * drawCount,
  });
  const drawUniform = () => (integers.pop() ?? resolution) / resolution;
  return () => Math.sqrt(-2 * Math.log(drawUniform())) * Math.cos(2 * Math.PI * drawUniform());
}
