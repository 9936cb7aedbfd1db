import * as fc from 'fast-check';

import { locateDistance } from '../geometry';
import { projectFix } from '../routeProjection';
import {
  createCoordinate,
  createFix,
  createHairpinRoute,
  createRoute,
  createTwoLapRoute,
  listDistances,
  simulateDrive,
} from './simulatedDrive';

const TOLERANCE_M = 50;
const SEEDS = [1, 2, 3, 4, 5];

const straightRoute = createRoute([
  [0, 0],
  [2000, 0],
]);
const hairpinRoute = createHairpinRoute();
const twoLapRoute = createTwoLapRoute({ lapOffsetM: 6 });
/** Crosses itself at 500 m, heading east, and at 1,700 m, heading south. */
const crossingRoute = createRoute([
  [-500, 0],
  [300, 0],
  [300, 300],
  [0, 300],
  [0, -500],
]);
const outAndBackRoute = createRoute([
  [0, 0],
  [1000, 0],
  [0, 0],
]);

function projectFixes(route, fixes) {
  let projection = null;
  return fixes.map((fix) => (projection = projectFix(route, fix, projection)));
}

function measureErrors(route, distancesM, options) {
  return projectFixes(route, simulateDrive(route, distancesM, options)).map((projection, index) =>
    Math.abs(projection.distanceFromStartM - distancesM[index]),
  );
}

function measureHitRate(route, distancesM, options = {}) {
  const errorsM = SEEDS.flatMap((seed) => measureErrors(route, distancesM, { ...options, seed }));
  return errorsM.filter((errorM) => errorM <= TOLERANCE_M).length / errorsM.length;
}

describe('a single fix', () => {
  test('projects onto the nearest segment', () => {
    const projection = projectFix(straightRoute, createFix(createCoordinate([700, 40])), null);

    expect(projection.distanceFromStartM).toBeCloseTo(700, 0);
  });

  test('is on the route at 199 m', () => {
    const projection = projectFix(straightRoute, createFix(createCoordinate([700, 199])), null);

    expect(projection.isOffRoute).toBe(false);
  });

  test('is off route at 201 m and keeps its distance', () => {
    const projection = projectFix(straightRoute, createFix(createCoordinate([700, 201])), null);

    expect(projection).toMatchObject({
      isOffRoute: true,
      distanceFromStartM: expect.closeTo(700, 0),
    });
  });

  test.each([
    [90, 500],
    [180, 1700],
  ])('on a crossing with heading %i is at %i m', (heading, expected) => {
    const fix = createFix(createCoordinate([0, 0]), { heading });

    expect(projectFix(crossingRoute, fix, null).distanceFromStartM).toBeCloseTo(expected, 0);
  });

  test('on a lap is on the first lap', () => {
    const fix = createFix(createCoordinate([300, 6]));

    expect(projectFix(twoLapRoute, fix, null).distanceFromStartM).toBeCloseTo(600, 0);
  });
});

describe.each([
  ['a noisy heading', 15],
  ['no heading', null],
])('at 1 Hz with 10 m noise and %s, 99%% of readouts are within 50 m', (_, headingNoise) => {
  test.each([
    ['hairpins', hairpinRoute],
    ['two laps', twoLapRoute],
    ['two identical laps', createTwoLapRoute()],
    ['a crossing', crossingRoute],
    ['a road driven out and back', outAndBackRoute],
  ])('over %s', (_, route) => {
    const distancesM = listDistances(0, route.at(-1).distanceM);

    expect(measureHitRate(route, distancesM, { headingNoise })).toBeGreaterThanOrEqual(0.99);
  });

  test.each([
    ['hairpins', hairpinRoute],
    ['two laps', twoLapRoute],
  ])('against the stage direction over %s', (_, route) => {
    const distancesM = listDistances(route.at(-1).distanceM, 0);

    expect(measureHitRate(route, distancesM, { headingNoise })).toBeGreaterThanOrEqual(0.99);
  });

  test('with a U-turn on the second lap', () => {
    const distancesM = [...listDistances(0, 3000), ...listDistances(3000, 0)];

    expect(measureHitRate(twoLapRoute, distancesM, { headingNoise })).toBeGreaterThanOrEqual(0.99);
  });
});

test('holds the hairpin leg while the GPS error drifts toward the next leg', () => {
  const distancesM = listDistances(0, hairpinRoute.at(-1).distanceM, 8);
  const options = { correlation: 0.97, headingNoise: null };

  expect(measureHitRate(hairpinRoute, distancesM, options)).toBeGreaterThanOrEqual(0.99);
});

test('corrects a wrong first lap once the car takes the exit', () => {
  const errorsM = measureErrors(twoLapRoute, listDistances(3000, 4400), {});

  expect(errorsM[0]).toBeGreaterThan(1900);
  expect(errorsM.at(-1)).toBeLessThan(TOLERANCE_M);
});

test('corrects a first fix on the wrong hairpin leg within 10 s', () => {
  const firstFix = createFix(createCoordinate([50, 20]), { timestampMs: -1000 });
  const fixes = simulateDrive(hairpinRoute, listDistances(70, 250), { headingNoise: 15 });

  const projections = projectFixes(hairpinRoute, [firstFix, ...fixes]);

  expect(projections[0].distanceFromStartM).toBeGreaterThan(500);
  expect(Math.abs(projections.at(-1).distanceFromStartM - 250)).toBeLessThan(TOLERANCE_M);
});

test('stays on the second lap after 30 s without a fix', () => {
  const fixes = simulateDrive(twoLapRoute, listDistances(0, 3300));

  const projections = projectFixes(twoLapRoute, [...fixes.slice(0, -31), fixes.at(-1)]);

  expect(Math.abs(projections.at(-1).distanceFromStartM - 3300)).toBeLessThan(TOLERANCE_M);
});

test('stays on the second lap after a fix far off the route', () => {
  const fixes = simulateDrive(twoLapRoute, listDistances(0, 2700));
  Object.assign(fixes.at(-2), createCoordinate([300, -900]));

  const projections = projectFixes(twoLapRoute, fixes);

  expect(Math.abs(projections.at(-1).distanceFromStartM - 2700)).toBeLessThan(TOLERANCE_M);
});

test.each([
  ['between hairpin legs', hairpinRoute, 800],
  ['on the second lap', twoLapRoute, 2600],
])('holds the km of a post that stands %s for 10 minutes', (_, route, postDistanceM) => {
  const distancesM = [...listDistances(0, postDistanceM), ...Array(600).fill(postDistanceM)];

  expect(measureHitRate(route, distancesM)).toBeGreaterThanOrEqual(0.99);
});

test('a post that opens the stage on a later hairpin leg gets the km of that leg', () => {
  expect(measureHitRate(hairpinRoute, Array(60).fill(800), { noiseM: 2 })).toBe(1);
});

test('any sequence of fixes gives distances between start and finish', () => {
  const offsetM = fc.integer({ min: -3000, max: 3000 });
  const fixArbitrary = fc
    .record({
      point: fc.tuple(offsetM, offsetM),
      accuracyM: fc.option(fc.integer({ min: 1, max: 3000 })),
      heading: fc.option(fc.integer({ min: 0, max: 359 })),
      timestampMs: fc.nat(600_000),
    })
    .map(({ point, ...overrides }) => createFix(createCoordinate(point), overrides));

  fc.assert(
    fc.property(fc.array(fixArbitrary), (fixes) => {
      for (const { distanceFromStartM } of projectFixes(hairpinRoute, fixes)) {
        expect(distanceFromStartM).toBeGreaterThanOrEqual(0);
        expect(distanceFromStartM).toBeLessThanOrEqual(hairpinRoute.at(-1).distanceM);
      }
    }),
    { seed: 1 },
  );
});

test('projects onto a route with repeated points', () => {
  const route = createRoute([
    [0, 0],
    [0, 0],
    [500, 0],
    [500, 0],
  ]);

  const projection = projectFix(route, createFix(locateDistance(route, 200)), null);

  expect(projection.distanceFromStartM).toBeCloseTo(200, 0);
});
