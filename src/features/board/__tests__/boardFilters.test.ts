import * as fc from 'fast-check';

import { buildIncident, RECORD_TIME } from '../../../../__integration__/support/factories';
import { filterIncidents, NO_FILTERS } from '../boardFilters';

const INCIDENTS = [
  buildIncident({ id: 'open', stageId: 'a', severity: 1 }),
  buildIncident({ id: 'acknowledged', stageId: 'b', status: 'acknowledged' }),
  buildIncident({ id: 'resolved', stageId: 'b', status: 'resolved' }),
  buildIncident({ id: 'seenCritical', stageId: 'a', severity: 3, seenAt: RECORD_TIME }),
];

test.each([
  [{}, ['open', 'acknowledged', 'resolved', 'seenCritical']],
  [{ stageId: 'b' }, ['acknowledged', 'resolved']],
  [{ status: 'unresolved' }, ['open', 'acknowledged', 'seenCritical']],
  [{ status: 'resolved' }, ['resolved']],
  [{ severity: 1 }, ['open']],
  [{ stageId: 'b', status: 'unresolved' }, ['acknowledged']],
])('the filters %j select %j', (filters, expectedIds) => {
  const incidents = filterIncidents(INCIDENTS, { ...NO_FILTERS, ...filters });

  expect(incidents.map(({ id }) => id)).toEqual(expectedIds);
});

test('no filter hides an unseen Critical incident', () => {
  const filtersArbitrary = fc.record({
    stageId: fc.constantFrom(null, 'a', 'b'),
    status: fc.constantFrom(null, 'unresolved', 'open', 'acknowledged', 'resolved'),
    severity: fc.constantFrom(null, 1, 2, 3),
  });
  fc.assert(
    fc.property(filtersArbitrary, fc.constantFrom('open', 'acknowledged'), (filters, status) => {
      const critical = buildIncident({ stageId: 'a', severity: 3, status });
      return filterIncidents([...INCIDENTS, critical], filters).includes(critical);
    }),
  );
});
