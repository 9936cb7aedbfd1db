import { createFixClock } from '../fixClock';

const NOW_MS = Date.UTC(2027, 2, 13, 10);
const YEAR_MS = 365 * 24 * 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.useRealTimers());

function recordLiveFixes(clock, offsetMs) {
  clock.recordArrival(Date.now() + offsetMs);
  jest.advanceTimersByTime(1_000);
  clock.recordArrival(Date.now() + offsetMs);
}

test.each([-3 * YEAR_MS, -30_000, 30_000, 3 * YEAR_MS])(
  'a live fix is current when satellite time differs from the device clock by %d ms',
  (offsetMs) => {
    const clock = createFixClock();
    recordLiveFixes(clock, offsetMs);
    expect(clock.toDeviceTime(Date.now() + offsetMs)).toBe(Date.now());
  },
);

test('an old fix keeps its age under a wrong device clock', () => {
  const clock = createFixClock();
  recordLiveFixes(clock, YEAR_MS);
  expect(clock.toDeviceTime(Date.now() + YEAR_MS - 45_000)).toBe(Date.now() - 45_000);
});

test('a cached first fix keeps its age', () => {
  const clock = createFixClock();
  clock.recordArrival(NOW_MS - 600_000);
  expect(clock.toDeviceTime(NOW_MS - 600_000)).toBe(NOW_MS - 600_000);
});

test('delayed fixes that arrive together keep their ages', () => {
  const clock = createFixClock();
  clock.recordArrival(NOW_MS - 31_000);
  clock.recordArrival(NOW_MS - 30_000);
  expect(clock.toDeviceTime(NOW_MS - 30_000)).toBe(NOW_MS - 30_000);
});

test('a fix in the future has no device time before the offset is measured', () => {
  expect(createFixClock().toDeviceTime(NOW_MS + YEAR_MS)).toBeNull();
});

test('a fix slightly in the future is current', () => {
  expect(createFixClock().toDeviceTime(NOW_MS + 300)).toBe(NOW_MS);
});

test.each([0, -1_000])('a fix %d ms after the previous one is rejected', (intervalMs) => {
  const clock = createFixClock();
  clock.recordArrival(NOW_MS);
  expect(clock.recordArrival(NOW_MS + intervalMs)).toBe(false);
});

test('fixes are accepted after the device clock is set back', () => {
  const clock = createFixClock();
  recordLiveFixes(clock, 0);
  jest.setSystemTime(NOW_MS - YEAR_MS);
  expect(clock.recordArrival(Date.now())).toBe(true);
});

test('fixes are accepted again 10 s after one fix with a future timestamp', () => {
  const clock = createFixClock();
  clock.recordArrival(NOW_MS + YEAR_MS);
  jest.advanceTimersByTime(10_000);
  expect(clock.recordArrival(Date.now())).toBe(true);
});
