import {
  buildIncident,
  buildStage,
  RECORD_TIME,
} from '../../../../__integration__/support/factories';
import {
  canAcknowledge,
  describePositionSource,
  listIncidentChips,
  listPositionWarnings,
  suggestResponseRole,
} from '../incidentDetailState';
import { getIncidentRowState } from '../incidentRowState';

const NOW_MS = Date.parse(RECORD_TIME) + 4 * 60_000;

function getRowState(overrides, viewerRole = 'HQ') {
  return getIncidentRowState(buildIncident(overrides), buildStage(), viewerRole, NOW_MS);
}

test.each([
  [{}, 'SS1 km 3.4 · CC · 4 min'],
  [{ distanceFromStartM: null }, 'SS1 km unknown · CC · 4 min'],
  [{ isOffRoute: true }, 'SS1 km 3.4 · off route · CC · 4 min'],
])('the row of %j reads "%s"', (overrides, expected) => {
  expect(getRowState(overrides).subtitle).toBe(expected);
});

test.each([
  [{}, 'HQ', 'New'],
  [{}, 'CC', 'Open'],
  [{ seenAt: RECORD_TIME }, 'HQ', 'Open'],
  [{ seenAt: RECORD_TIME, assignedRole: 'MED' }, 'HQ', 'Assigned'],
  [{ status: 'resolved' }, 'HQ', 'Resolved'],
])('the chip of %j for %s reads "%s"', (overrides, role, expected) => {
  expect(getRowState(overrides, role).chip.label).toBe(expected);
});

test.each([
  [{ severity: 3 }, 'SC', 'alarm'],
  [{ type: 'medical' }, 'MED', 'response'],
  [{ type: 'blockage' }, 'REC', 'response'],
  [{ assignedRole: 'REC' }, 'REC', 'response'],
  [{ type: 'medical', status: 'resolved' }, 'MED', 'none'],
  [{ type: 'medical' }, 'CC', 'none'],
])('the emphasis of %j for %s is %s', (overrides, role, expected) => {
  expect(getRowState(overrides, role).emphasis).toBe(expected);
});

test('a resolved incident is not labelled as a hazard', () => {
  const chips = listIncidentChips(buildIncident({ isHazard: true, status: 'resolved' }), NOW_MS);

  expect(chips.map(({ label }) => label)).toEqual(['Serious', 'Resolved', '4 min ago']);
});

test.each([
  [{ accuracyM: 4.6 }, 'GPS ±5 m'],
  [{ accuracyM: null }, 'GPS'],
  [{ isDistanceTyped: true }, 'km typed in'],
  [{ distanceFromStartM: null }, 'no position'],
])('the position source of %j is "%s"', (overrides, expected) => {
  expect(describePositionSource(buildIncident(overrides))).toBe(expected);
});

test.each([
  [{}, 0],
  [{ isLowAccuracy: true, isOffRoute: true }, 2],
  [{ isLowAccuracy: true, isDistanceTyped: true }, 0],
  [{ distanceFromStartM: null }, 1],
])('%j has %i position warnings', (overrides, warningCount) => {
  expect(listPositionWarnings(buildIncident(overrides))).toHaveLength(warningCount);
});

test.each([
  [{}, 'MED', true],
  [{ assignedRole: 'MED' }, 'MED', true],
  [{ assignedRole: 'REC' }, 'MED', false],
  [{ status: 'acknowledged' }, 'MED', false],
  [{ status: 'resolved' }, 'REC', false],
  [{}, 'HQ', false],
])('canAcknowledge(%j, %s) is %s', (overrides, role, expected) => {
  expect(canAcknowledge(buildIncident(overrides), role)).toBe(expected);
});

test.each([
  [{ type: 'medical' }, 'MED'],
  [{ type: 'crash' }, 'MED'],
  [{ type: 'blockage' }, 'REC'],
  [{ type: 'crash', assignedRole: 'REC' }, 'REC'],
])('the Assign sheet for %j preselects %s', (overrides, expected) => {
  expect(suggestResponseRole(buildIncident(overrides))).toBe(expected);
});
