import * as fc from 'fast-check';

import { getMetersPerDp, getWorldBounds, toCoordinate, toWorldPoint } from '../mercator';
import { buildRoutePath } from '../routePath';
import { applyTouchMove, toTouchSample } from '../touchGesture';
import { centerViewport, fitViewport, MAX_ZOOM, toScreenPoint, zoomViewport } from '../viewport';
import { buildMapRoute, createNumberArbitrary, MAP_SIZE, zoomArbitrary } from './mapFixtures';

const INSETS = { top: 200, right: 10, bottom: 120, left: 30 };
const VIEWPORT = { center: toWorldPoint({ lat: 50, lng: 5 }), zoom: 12 };
const coordinateArbitrary = fc.record({
  lat: createNumberArbitrary(-80, 80),
  lng: createNumberArbitrary(-170, 170),
});

function matchPoint(point) {
  return { x: expect.closeTo(point.x, 3), y: expect.closeTo(point.y, 3) };
}

test('toCoordinate inverts toWorldPoint', () => {
  fc.assert(
    fc.property(coordinateArbitrary, ({ lat, lng }) => {
      expect(toCoordinate(toWorldPoint({ lat, lng }))).toEqual({
        lat: expect.closeTo(lat, 8),
        lng: expect.closeTo(lng, 8),
      });
    }),
  );
});

test('zoom levels have the scale of Google Maps', () => {
  expect(getMetersPerDp(0, 10)).toBeCloseTo(152.9, 0);
});

test('a fitted viewport keeps every coordinate inside the uncovered area', () => {
  fc.assert(
    fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (coordinates) => {
      const viewport = fitViewport(getWorldBounds(coordinates), MAP_SIZE, INSETS, 10);
      return coordinates
        .map((coordinate) => toScreenPoint(toWorldPoint(coordinate), viewport, MAP_SIZE))
        .every(({ x, y }) => x > 30 && x < 380 && y > 200 && y < 480);
    }),
  );
});

test('a fitted viewport stays finite when the insets cover the whole view', () => {
  const bounds = getWorldBounds(buildMapRoute().routePoints);

  const { zoom } = fitViewport(bounds, { width: 320, height: 300 }, INSETS, 36);

  expect(Number.isFinite(zoom)).toBe(true);
});

test('a centred point lies in the middle of the uncovered area', () => {
  const viewport = centerViewport(VIEWPORT.center, 14, INSETS);

  expect(toScreenPoint(VIEWPORT.center, viewport, MAP_SIZE)).toEqual(
    matchPoint({ x: 205, y: 340 }),
  );
});

test('zooming keeps the content under the anchor in position', () => {
  const worldPoint = toWorldPoint({ lat: 50.01, lng: 5.02 });
  const anchor = toScreenPoint(worldPoint, VIEWPORT, MAP_SIZE);
  fc.assert(
    fc.property(zoomArbitrary, (zoom) => {
      const viewport = zoomViewport(VIEWPORT, zoom - VIEWPORT.zoom, anchor, MAP_SIZE);
      expect(toScreenPoint(worldPoint, viewport, MAP_SIZE)).toEqual(matchPoint(anchor));
    }),
  );
});

test('zooming stops at the maximum', () => {
  expect(zoomViewport(VIEWPORT, 50, { x: 0, y: 0 }, MAP_SIZE).zoom).toBe(MAX_ZOOM);
});

describe('applyTouchMove', () => {
  const buildSample = (...positions) => toTouchSample(positions.map((x) => ({ x, y: 300 })));

  test('one finger drags the content', () => {
    const viewport = applyTouchMove(VIEWPORT, buildSample(100), buildSample(140), MAP_SIZE);

    expect(toScreenPoint(VIEWPORT.center, viewport, MAP_SIZE)).toEqual(
      matchPoint({ x: 235, y: 300 }),
    );
  });

  test('doubling the distance between two fingers zooms in one level', () => {
    const viewport = applyTouchMove(
      VIEWPORT,
      buildSample(150, 250),
      buildSample(100, 300),
      MAP_SIZE,
    );

    expect(viewport.zoom).toBeCloseTo(13);
  });

  test('lifting one of two fingers does not move the map', () => {
    expect(applyTouchMove(VIEWPORT, buildSample(100, 300), buildSample(100), MAP_SIZE)).toBe(
      VIEWPORT,
    );
  });
});

describe('buildRoutePath', () => {
  const worldPoints = buildMapRoute().routePoints.map(toWorldPoint);
  const [origin] = worldPoints;

  test('keeps every point that is far enough from the previous one', () => {
    expect(buildRoutePath(worldPoints, origin, 14).split('L')).toHaveLength(worldPoints.length);
  });

  test('reduces a route smaller than a pixel to its ends', () => {
    expect(buildRoutePath(worldPoints, origin, 3)).toBe('M0.0 0.0L0.0 -0.8');
  });
});
