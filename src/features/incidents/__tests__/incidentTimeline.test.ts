import { buildIncident, RECORD_TIME } from '../../../../__integration__/support/factories';
import { buildIncidentTimeline } from '../incidentTimeline';

function buildTimeline(overrides, history, now = RECORD_TIME) {
  return buildIncidentTimeline(
    buildIncident(overrides),
    history,
    'Europe/Brussels',
    Date.parse(now),
  );
}

function buildEntry(action, actorRole, assignedRole = null) {
  return { id: action, action, actorRole, assignedRole, occurredAt: RECORD_TIME };
}

test('each history entry is one step', () => {
  const history = [
    buildEntry('reported', 'CC'),
    buildEntry('photo_added', 'CC'),
    buildEntry('seen', 'SC'),
    buildEntry('assigned', 'HQ', 'REC'),
    buildEntry('acknowledged', 'REC'),
    buildEntry('resolved', 'HQ'),
    buildEntry('reopened', 'HQ'),
  ];

  expect(buildTimeline({}, history).map(({ title }) => title)).toEqual([
    'Reported',
    'Photo added',
    'Seen by HQ',
    'Assigned to Recovery',
    'Acknowledged by Recovery',
    'Resolved by HQ',
    'Reopened by HQ',
  ]);
});

test('a late report shows both times in the timezone of the event', () => {
  expect(buildTimeline({ receivedAt: '2027-03-13T10:13:00Z' }, [])).toMatchObject([
    { title: 'Reported', time: '11:00:00' },
    { title: 'Reached HQ', time: '11:13:00', detail: '13 min after the report' },
  ]);
});

test('without its history the timeline has the steps that the incident records', () => {
  const steps = buildTimeline({ seenAt: RECORD_TIME, resolvedAt: RECORD_TIME }, undefined);

  expect(steps.map(({ title }) => title)).toEqual(['Reported', 'Seen by HQ', 'Resolved by HQ']);
});

test('an assignment that is not acknowledged ends the timeline with a waiting step', () => {
  expect(buildTimeline({ assignedRole: 'MED' }, []).at(-1)).toMatchObject({
    title: 'Waiting for Medical',
    state: 'current',
  });
});

test('a step from another day carries its date', () => {
  expect(buildTimeline({}, [], '2027-03-13T23:30:00Z')[0].detail).toBe('13 March 2027');
});
