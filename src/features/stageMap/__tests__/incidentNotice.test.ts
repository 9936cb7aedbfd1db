import { getIncidentNotice } from '../incidentNotice';

test.each([
  ['connected', 3_600_000, undefined],
  ['reconnecting', 15_000, undefined],
  ['reconnecting', 31_000, 'Hazards may be missing'],
  ['noSignal', 0, 'Hazards may be missing'],
  ['unreachable', 0, 'Hazards may be missing'],
  ['connected', null, 'Loading incidents'],
  ['reconnecting', null, 'Loading incidents'],
  ['noSignal', null, 'Incidents not loaded'],
  ['unreachable', null, 'Incidents not loaded'],
])('%s with ageMs %s gives the notice %s', (connectionStatus, ageMs, expectedTitle) => {
  expect(getIncidentNotice({ connectionStatus, ageMs })?.title).toBe(expectedTitle);
});
