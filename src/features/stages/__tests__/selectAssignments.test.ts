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

test('assignments are ordered by severity, then oldest first', () => {
  const recent = buildIncident({ assignedRole: 'MED', occurredAt: '2027-03-13T10:05:00Z' });
  const old = buildIncident({ assignedRole: 'MED', occurredAt: '2027-03-13T10:00:00Z' });
  const critical = { ...recent, severity: 3 };

  expect(selectAssignments([recent, old, critical], 'MED')).toEqual([critical, old, recent]);
});
