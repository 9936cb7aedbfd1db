import { toCompassHeading, toPositionFix } from '../readings';

const COORDS = { latitude: 50.5, longitude: 6.1, accuracy: 5, heading: 42, speed: 20 };

test('a complete reading keeps every measurement', () => {
  expect(toPositionFix(COORDS, 1_000)).toEqual({
    lat: 50.5,
    lng: 6.1,
    accuracyM: 5,
    heading: 42,
    speedMps: 20,
    timestampMs: 1_000,
  });
});

test.each([
  ['Android heading', { heading: 0 }, 'heading'],
  ['Android accuracy', { accuracy: 0 }, 'accuracyM'],
  ['iOS heading', { heading: -1 }, 'heading'],
  ['iOS speed', { speed: -1 }, 'speedMps'],
])('an unknown %s is null', (_name, overrides, field) => {
  expect(toPositionFix({ ...COORDS, ...overrides }, 0)[field]).toBeNull();
});

test('a stationary reading has no heading', () => {
  expect(toPositionFix({ ...COORDS, speed: 0.3 }, 0).heading).toBeNull();
});

test('a reading with invalid coordinates is no fix', () => {
  expect(toPositionFix({ ...COORDS, accuracy: -1 }, 0)).toBeNull();
});

test.each([
  [90, 88, 90],
  [-3, 2, 357],
  [-1, 88, 88],
  [-1, -1, null],
])('true heading %d and magnetic heading %d give %s', (trueHeading, magHeading, expected) => {
  expect(toCompassHeading({ trueHeading, magHeading, accuracy: 3 })).toBe(expected);
});
