import { buildIncident } from '../../../../__integration__/support/factories';
import { selectAssignments } from '../selectAssignments';

test.each([
  ['an unassigned incident', {}],
  ['an incident assigned to another role', { assignedRole: 'REC' }],
  ['a resolved incident', { assignedRole: 'MED', status: 'resolved' }],
])('%s is not an assignment', (_, overrides) => {
  expect(selectAssignments([buildIncident(overrides)], 'MED')).toEqual([]);
});

test('an acknowledged incident stays an assignment', () => {
  const incident = buildIncident({ assignedRole: 'MED', status: 'acknowledged' });

  expect(selectAssignments([incident], 'MED')).toEqual([incident]);
});

test('the most severe assignment comes first', () => {
  const serious = buildIncident({ assignedRole: 'MED', severity: 2 });
  const critical = buildIncident({ assignedRole: 'MED', severity: 3 });

  expect(selectAssignments([serious, critical], 'MED')).toEqual([critical, serious]);
});
