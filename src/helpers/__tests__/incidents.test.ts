import * as fc from 'fast-check';

import { buildIncident } from '../../../__integration__/support/factories';
import { isUnseenCritical, sortByUrgency } from '../incidents';

test('incidents sort by unresolved, then severity, then newest', () => {
  const expected = [
    buildIncident({ severity: 3, status: 'acknowledged' }),
    buildIncident({ severity: 2, occurredAt: '2027-03-13T10:05:00Z' }),
    // Earlier than the previous incident, although its text sorts later.
    buildIncident({ severity: 2, occurredAt: '2027-03-13T11:00:00+01:00' }),
    buildIncident({ severity: 1 }),
    buildIncident({ severity: 3, status: 'resolved' }),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(expected, { minLength: expected.length }), (shuffled) => {
      expect(sortByUrgency(shuffled)).toEqual(expected);
    }),
  );
});

test('an acknowledgement does not count as seen by HQ', () => {
  expect(isUnseenCritical(buildIncident({ severity: 3, status: 'acknowledged' }))).toBe(true);
});
