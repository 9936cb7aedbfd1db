import * as fc from 'fast-check';

import { buildIncident } from '../../../__integration__/support/factories';
import { locateDistance } from '../geometry';
import { updateMovement } from '../movement';
import { findHazardsAhead, locateHazards } from '../proximity';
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

const ALERT_RADIUS_M = 300;

const straightRoute = createRoute([
  [0, 0],
  [3000, 0],
]);

function buildHazard(route, distanceFromStartM, overrides = {}) {
  const { lat, lng } = locateDistance(route, distanceFromStartM);
  return buildIncident({ lat, lng, distanceFromStartM, isHazard: true, ...overrides });
}

/** Returns the hazards ahead after each fix. */
function followFixes(route, incidents, fixes) {
  const hazards = locateHazards(incidents, route, ALERT_RADIUS_M);
  let projection = null;
  let movement = null;
  let previousHazardsAhead = [];
  return fixes.map((fix) => {
    projection = route.length > 0 ? projectFix(route, fix, projection) : null;
    const position = { fix, distanceFromStartM: null, isOffRoute: false, ...projection };
    movement = updateMovement(movement, position);
    const input = {
      hazards,
      position,
      movement,
      alertRadiusM: ALERT_RADIUS_M,
      previousHazardsAhead,
    };
    return (previousHazardsAhead = findHazardsAhead(input));
  });
}

/** Returns the rounded distances of the hazards ahead at the end of a drive without noise. */
function findDistancesAhead(route, incidents, distancesM) {
  const fixes = simulateDrive(route, distancesM, { noiseM: 0 });
  const hazardsAhead = followFixes(route, incidents, fixes).at(-1);
  return hazardsAhead.map(({ distanceM }) => Math.round(distanceM));
}

describe('on a straight road with a hazard at 1,000 m', () => {
  const hazard = buildHazard(straightRoute, 1000);

  test.each([
    ['approaching inside the radius', [700, 750], [250]],
    ['approaching outside the radius', [600, 690], []],
    ['approaching against the stage direction', [1300, 1250], [250]],
    ['moving away after passing it', [950, 1050], []],
    ['moving away after a U-turn', [750, 850, 800], []],
    ['standing still', [750, 750, 750], []],
    ['stopped after approaching', [700, ...Array(60).fill(800)], [200]],
  ])('%s', (_, distancesM, expected) => {
    expect(findDistancesAhead(straightRoute, [hazard], distancesM)).toEqual(expected);
  });

  test.each([
    ['an acknowledged hazard counts', { status: 'acknowledged' }, [250]],
    ['a resolved hazard does not count', { status: 'resolved' }, []],
    ['an incident that is no hazard does not count', { isHazard: false }, []],
    ['a hazard without a position does not count', { lat: null, lng: null }, []],
    ['a hazard without a km counts', { distanceFromStartM: null }, [250]],
  ])('%s', (_, overrides, expected) => {
    const incidents = [{ ...hazard, ...overrides }];

    expect(findDistancesAhead(straightRoute, incidents, [700, 750])).toEqual(expected);
  });

  test('a user who approaches across a field gets the straight-line distance', () => {
    const fixes = [400, 250].map((northM) => createFix(createCoordinate([1000, northM])));

    const [hazardAhead] = followFixes(straightRoute, [hazard], fixes).at(-1);

    expect(hazardAhead.distanceM).toBeCloseTo(250, 0);
  });

  test('it is found before the route has loaded', () => {
    const fixes = simulateDrive(straightRoute, [700, 750], { noiseM: 0 });

    expect(followFixes([], [hazard], fixes).at(-1)).toHaveLength(1);
  });

  test('ten minutes of GPS jitter at a post never count as approaching', () => {
    fc.assert(
      fc.property(fc.nat(), fc.constantFrom(2, 5, 10), (seed, noiseM) => {
        const fixes = simulateDrive(straightRoute, Array(600).fill(850), { seed, noiseM });

        expect(followFixes(straightRoute, [hazard], fixes).flat()).toEqual([]);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

test('lists the nearest hazard first', () => {
  const incidents = [1000, 900].map((distanceM) =>
    buildHazard(straightRoute, distanceM, { id: `at-${distanceM}` }),
  );

  expect(findDistancesAhead(straightRoute, incidents, [700, 750])).toEqual([150, 250]);
});

test('finds a hazard beyond a hairpin while the straight-line distance grows', () => {
  const route = createHairpinRoute({ spacingM: 60 });
  const hazard = buildHazard(route, 600);

  expect(findDistancesAhead(route, [hazard], listDistances(0, 200))).toEqual([400]);
});

describe('on two laps', () => {
  const route = createTwoLapRoute();
  const firstLapHazard = buildHazard(route, 700);

  test('a hazard reported on the first lap is ahead on the second', () => {
    expect(findDistancesAhead(route, [firstLapHazard], listDistances(0, 2500))).toEqual([200]);
  });

  test('a hazard just passed is not ahead because of the next lap', () => {
    expect(findDistancesAhead(route, [firstLapHazard], listDistances(0, 800))).toEqual([]);
  });
});

test('a car with 10 m GPS noise is warned 100 m before a hazard anywhere on a stage', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(createHairpinRoute(), createTwoLapRoute({ lapOffsetM: 6 })),
      fc.integer({ min: 400, max: 3800 }),
      fc.integer({ min: 5, max: 40 }),
      fc.nat(),
      (route, hazardDistanceM, speedMps, seed) => {
        const distancesM = listDistances(0, hazardDistanceM - 100, speedMps);
        const fixes = simulateDrive(route, distancesM, { seed });

        const results = followFixes(route, [buildHazard(route, hazardDistanceM)], fixes);

        expect(results.slice(-3).flat()).not.toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
