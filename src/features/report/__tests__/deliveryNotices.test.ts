import { buildIncident, RECORD_TIME } from '../../../../__integration__/support/factories';
import type { QueueState } from '../../../services/reportQueue/types';
import { findLatestReport, getReceiptNotice } from '../deliveryNotices';
import { getQueueScreenState } from '../queueScreenState';

test.each([
  { seenAt: null, ageMs: 300_000, expectedTitle: 'Delivered' },
  { seenAt: null, ageMs: 300_001, expectedTitle: undefined },
  { seenAt: RECORD_TIME, ageMs: 60_000, expectedTitle: 'Seen by HQ' },
  { seenAt: RECORD_TIME, ageMs: 60_001, expectedTitle: undefined },
])('the receipt is $expectedTitle after $ageMs ms', ({ seenAt, ageMs, expectedTitle }) => {
  const options = { nowMs: Date.parse(RECORD_TIME) + ageMs, hasPendingPhoto: false };

  expect(getReceiptNotice(buildIncident({ seenAt }), options)?.title).toBe(expectedTitle);
});

test('the receipt does not claim a photo that is still on the phone', () => {
  const options = { nowMs: Date.parse(RECORD_TIME), hasPendingPhoto: true };

  expect(getReceiptNotice(buildIncident(), options)?.message).toBe(
    'Your report at km 3.4 · photo to follow',
  );
});

test('the latest report is the user’s own, on the given stage', () => {
  const incidents = [
    buildIncident({ id: 'expected', receivedAt: '2027-03-13T10:01:00Z' }),
    buildIncident({ id: 'older' }),
    buildIncident({ id: 'other-user', receivedAt: '2027-03-13T10:02:00Z', reporterId: 'user-2' }),
    buildIncident({ id: 'other-stage', receivedAt: '2027-03-13T10:03:00Z', stageId: 'stage-2' }),
  ];

  expect(findLatestReport(incidents, 'user-1', 'stage-1')?.id).toBe('expected');
});

test.each([
  ['loading', 'loading'],
  ['failed', 'error'],
  ['loaded', 'empty'],
] as const)('a queue without entries that is %s shows the %s view', (loadStatus, expectedView) => {
  const queue: QueueState = { loadStatus, entries: [], unstoredIds: [], unreadableKeys: [] };

  expect(getQueueScreenState(queue).view).toBe(expectedView);
});
