import { act, fireEvent, screen } from '@testing-library/react-native';

import { formatInvitation } from '../src/features/crew/invites';
import { buildEvent, buildIncident, buildInvite, buildStage } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime, renderApp } from './support/renderApp';

const failRequest = () => buildErrorResponse(500, 'internal_error');

describe('Events', () => {
  test('a failed fetch shows an error instead of the invitation', async () => {
    await renderApp({
      startScreen: 'events',
      beforeLaunch: ({ server }) => server.setRoute('GET /events', failRequest),
    });

    expect(await screen.findByText('Can’t load your events')).toBeOnTheScreen();
    expect(screen.queryByText('You need an invitation')).toBeNull();
  });

  test('cached events stay listed with their age when the signal drops', async () => {
    const { device } = await renderApp({ startScreen: 'events' });
    await advanceTime(5 * 60_000);

    act(() => device.setSignal(false));

    expect(screen.getByText('Offline. Last updated 5 min ago.')).toBeOnTheScreen();
    expect(screen.getByText('Test Rally')).toBeOnTheScreen();
  });

  test('pasting the whole shared invitation enters its code', async () => {
    await renderApp({ startScreen: 'events', events: [] });
    const invitation = formatInvitation(buildInvite({ code: 'K7M4QX' }), buildEvent());

    fireEvent.changeText(await screen.findByLabelText('Invite code'), invitation);

    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
  });

  test('a membership appears even when the response to the invite code is lost', async () => {
    const { device, data } = await renderApp({ startScreen: 'events', events: [] });
    device.server.setRoute('POST /invites/redeem', () => {
      data.events = [buildEvent()];
      throw new Error('fetch failed');
    });

    fireEvent.changeText(await screen.findByLabelText('Invite code'), 'K7M4QX');
    fireEvent.press(screen.getByRole('button', { name: 'Join event' }));

    expect(await screen.findByText('Test Rally')).toBeOnTheScreen();
  });
});

describe('Stage picker', () => {
  test('a new assignment appears for Medical', async () => {
    const { emitMessage } = await renderApp({ role: 'MED' });

    await emitMessage({
      type: 'incident.updated',
      data: buildIncident({ type: 'crash', assignedRole: 'MED' }),
    });

    expect(await screen.findByRole('heading', { name: 'Assigned to you' })).toBeOnTheScreen();
  });

  test('Medical is warned when assignments cannot be fetched', async () => {
    await renderApp({
      role: 'MED',
      beforeLaunch: ({ server }) =>
        server.setRoute('GET /events/:id/(incidents|snapshot)', failRequest),
    });

    expect(await screen.findByText('Can’t check for new assignments')).toBeOnTheScreen();
  });

  test('RACB reaches the clearance of a stage without opening its map', async () => {
    await renderApp({ role: 'RACB' });

    fireEvent.press(await screen.findByRole('button', { name: 'Request a release' }));
    fireEvent.press(screen.getByRole('button', { name: 'SS1 Forest' }));

    expect(await screen.findByRole('button', { name: 'Request release' })).toBeOnTheScreen();
  });

  test('a Critical incident removes "Cleared" from a cleared stage', async () => {
    const stage = buildStage({ status: 'cleared' });
    const { emitMessage } = await renderApp({ stages: [stage] });

    await emitMessage({
      type: 'stage.updated',
      data: { ...stage, blockingIncidentCount: 1, version: 2 },
    });

    expect(await screen.findByText('Not clear')).toBeOnTheScreen();
    expect(screen.queryByText(/^Cleared/)).toBeNull();
  });
});
