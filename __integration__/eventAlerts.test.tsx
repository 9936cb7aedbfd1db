import { act, screen } from '@testing-library/react-native';

import { buildEvent, buildIncident, buildIncidentDetail, RECORD_TIME } from './support/factories';
import { CLOSE_CODES } from './support/fakeSockets';
import { advanceTime, renderApp } from './support/renderApp';

const buildCrewIncident = (overrides = {}) => buildIncident({ reporterId: 'user-2', ...overrides });

describe('HQ', () => {
  test('hears a new incident once', async () => {
    const { device, emitMessage } = await renderApp({ role: 'HQ' });
    await emitMessage({ type: 'incident.created', data: buildCrewIncident() });
    await advanceTime(20_000);
    expect(device.alertPlayer.playedSounds).toEqual(['incident']);
  });

  test('hears a Critical incident until it is seen', async () => {
    const { device, emitMessage } = await renderApp({ role: 'HQ' });
    const incident = buildCrewIncident({ severity: 3 });
    await emitMessage({ type: 'incident.created', data: incident });
    await advanceTime(16_000);
    const data = { ...incident, seenAt: RECORD_TIME, version: 2 };
    await emitMessage({ type: 'incident.updated', data });
    await advanceTime(16_000);
    expect(device.alertPlayer.playedSounds).toHaveLength(3);
  });

  test('hears the incidents missed while offline as one sound', async () => {
    const { device, data } = await renderApp({ role: 'HQ' });
    act(() => device.setSignal(false));
    data.incidents.push(buildCrewIncident({ id: 'first' }), buildCrewIncident({ id: 'second' }));
    act(() => device.setSignal(true));
    await advanceTime(1_000);
    expect(device.alertPlayer.playedSounds).toEqual(['incident']);
  });

  test('gets only the vibration with the sound switched off', async () => {
    const preferences = { isSoundEnabled: false };
    const { device, emitMessage } = await renderApp({ role: 'HQ', preferences });
    await emitMessage({ type: 'incident.created', data: buildCrewIncident() });
    expect(device.alertPlayer).toMatchObject({ playedSounds: [], vibrations: ['incident'] });
  });
});

describe('Medical', () => {
  test('sees a new assignment on the Stage map', async () => {
    const { emitMessage } = await renderApp({ role: 'MED', startScreen: 'stageMap' });
    const data = buildCrewIncident({ type: 'crash', assignedRole: 'MED' });
    await emitMessage({ type: 'incident.updated', data });
    expect(screen.getByText('Assigned to you: Crash')).toBeOnTheScreen();
  });

  test('opens the incident from its notification', async () => {
    const { device } = await renderApp({ role: 'MED' });
    device.server.setRoute('GET /incidents/:id', () =>
      buildIncidentDetail({ note: 'Crew is out' }),
    );
    const message = { kind: 'incident', title: '', body: '', incidentId: 'incident-1' } as const;
    act(() => device.notifier.emitMessage(message));
    expect(await screen.findByText('Crew is out')).toBeOnTheScreen();
  });
});

test('tells a member that HQ changed their role', async () => {
  const { device, data } = await renderApp({ role: 'CC' });
  data.events = [buildEvent({ role: 'TC' })];
  act(() => device.getOpenSocket().emitClose(CLOSE_CODES.roleChanged));
  expect(await screen.findByText('Your role is now Timing crew')).toBeOnTheScreen();
});
