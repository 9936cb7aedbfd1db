import { locateDistance, measureBearing, measureDistance } from '../geometry';
import { createCoordinate, createRoute } from './simulatedDrive';

const route = createRoute([
  [0, 0],
  [1000, 0],
  [1000, 1000],
]);

test('measures one degree of latitude as 111.2 km', () => {
  expect(measureDistance({ lat: 50, lng: 6 }, { lat: 51, lng: 6 })).toBeCloseTo(111_195, 0);
});

test.each([
  [[0, 100], 0],
  [[100, 100], 45],
  [[0, -100], 180],
  [[-100, 0], 270],
])('measures the bearing to %j as %i degrees', (point, expected) => {
  expect(measureBearing(createCoordinate([0, 0]), createCoordinate(point))).toBeCloseTo(expected);
});

test.each([
  ['inside a segment', 1400, [1000, 400]],
  ['before the start', -50, [0, 0]],
  ['past the finish', 9000, [1000, 1000]],
])('locates a distance %s', (_, distanceM, expected) => {
  const point = locateDistance(route, distanceM);

  expect(measureDistance(point, createCoordinate(expected))).toBeLessThan(0.5);
});

test("gives the route's direction at the located distance", () => {
  expect(locateDistance(route, 500).heading).toBeCloseTo(90);
});
