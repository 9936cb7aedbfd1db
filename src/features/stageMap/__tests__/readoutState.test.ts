import { buildFix } from '../../../../__integration__/support/factories';
import { getReadoutState } from '../readoutState';

function getReadout({ status = 'tracking', accuracyM = 5, ...overrides } = {}) {
  const fix = buildFix(5100, { accuracyM });
  const position = { fix, distanceFromStartM: 5100, isOffRoute: false, heading: 42, ...overrides };
  return getReadoutState({ status, position });
}

test('shows km, heading and accuracy of a current fix', () => {
  expect(getReadout()).toMatchObject({ km: '5.1', heading: 'NE 42°', accuracy: '±5 m' });
});

test('wraps a heading just short of north', () => {
  expect(getReadout({ heading: 359.7 }).heading).toBe('N 0°');
});

test('does not show an unknown heading or accuracy as a measurement', () => {
  expect(getReadout({ heading: null, accuracyM: null })).toMatchObject({
    heading: '–',
    accuracy: '–',
  });
});

test.each([
  [50, false],
  [51, true],
])('with an accuracy of %i m, isLowAccuracy is %s', (accuracyM, expected) => {
  expect(getReadout({ accuracyM }).isLowAccuracy).toBe(expected);
});

test('says "Off route" and keeps the nearest km', () => {
  expect(getReadout({ isOffRoute: true })).toMatchObject({
    km: null,
    headline: 'Off route',
    detail: 'Nearest km 5.1',
  });
});

test('shows nothing of an old fix as current', () => {
  expect(getReadout({ status: 'stale' })).toMatchObject({
    km: null,
    detail: 'Last at km 5.1',
    heading: '–',
    accuracy: '–',
  });
});
