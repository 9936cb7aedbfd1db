import { getQueueChip, getSignOutWarning } from '../describeQueue';

const EMPTY_QUEUE = { isLoaded: true, queuedCount: 0, failedCount: 0, photoCount: 0 };

test.each([
  [{}, 'None'],
  [{ isLoaded: false }, 'Unknown'],
  [{ photoCount: 1 }, '1 photo'],
  [{ queuedCount: 2, photoCount: 1 }, '2 queued'],
  [{ failedCount: 1, queuedCount: 2 }, '1 failed'],
])('the chip for %j reads "%s"', (counts, expectedLabel) => {
  expect(getQueueChip({ ...EMPTY_QUEUE, ...counts }).label).toBe(expectedLabel);
});

test.each([
  [{}, null],
  [{ isLoaded: false }, 'You may have unsent reports'],
  [{ photoCount: 1 }, '1 photo not sent yet'],
  [{ failedCount: 1, queuedCount: 2 }, '3 reports not sent yet'],
])('the sign-out warning for %j is %j', (counts, expectedWarning) => {
  expect(getSignOutWarning({ ...EMPTY_QUEUE, ...counts }, 0)).toBe(expectedWarning);
});

test('the sign-out warning counts an unfinished report', () => {
  expect(getSignOutWarning(EMPTY_QUEUE, 1)).toBe('1 unfinished report not sent yet');
});
