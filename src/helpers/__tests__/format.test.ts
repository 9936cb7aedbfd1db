import { formatAge, formatKmPosition } from '../format';

test.each([
  [-5_000, 'just now'],
  [59_999, 'just now'],
  [240_000, '4 min'],
  [7_500_000, '2 h 05'],
  [3 * 86_400_000, '3 d'],
])('formats an age of %i ms', (ageMs, expected) => {
  expect(formatAge(ageMs)).toBe(expected);
});

test.each([
  [0, 'km 0.0'],
  [6_849, 'km 6.8'],
  [null, 'km unknown'],
])('formats the position at %s m', (distanceM, expected) => {
  expect(formatKmPosition(distanceM)).toBe(expected);
});
