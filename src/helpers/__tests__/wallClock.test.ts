import { formatWallClock, parseWallClock } from '../wallClock';

test.each([
  ['Europe/Brussels', '2027-03-28 01:30', '2027-03-28T00:30:00Z'],
  ['Europe/Brussels', '2027-03-28 03:30', '2027-03-28T01:30:00Z'],
  ['Pacific/Auckland', '2027-01-01 00:00', '2026-12-31T11:00:00Z'],
])('in %s, %s is %s', (timezone, wallClock, timestamp) => {
  expect(parseWallClock(wallClock, timezone)).toEqual(new Date(timestamp));
  expect(formatWallClock(new Date(timestamp), timezone)).toBe(wallClock);
});
