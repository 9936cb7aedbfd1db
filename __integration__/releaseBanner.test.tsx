import { act, screen } from '@testing-library/react-native';

import { APPROVED_REQUEST, RELEASED_REQUEST, renderWithRequests } from './support/clearance';
import { pressButton } from './support/controls';
import { buildClearanceRequest, buildIncident, buildStage } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { CLOSE_CODES } from './support/fakeSockets';
import { advanceTime } from './support/renderApp';

const ACKNOWLEDGE_ROUTE = 'POST /clearance/:id/ack';

async function renderZeroCar(options = {}, requests = [APPROVED_REQUEST]) {
  const app = await renderWithRequests('0', requests, options);
  await advanceTime(2_000);
  return app;
}

test('lists the unresolved hazards of the stage', async () => {
  await renderZeroCar({ incidents: [buildIncident({ type: 'debris', isHazard: true })] });
  expect(screen.getByText('Debris at km 3.4')).toBeOnTheScreen();
});

test('dismisses its notification when the approval is withdrawn', async () => {
  const { device, data, emitMessage } = await renderZeroCar();
  const dismissNotification = jest.spyOn(device.notifier, 'dismiss');
  const request = { ...APPROVED_REQUEST, state: 'rejected', version: 3 } as const;
  data.clearance.requests = [request];
  await emitMessage({ type: 'clearance.updated', data: request });
  expect(dismissNotification).toHaveBeenCalledWith('stage-1:approved:request-1');
});

test('returns after a restart', async () => {
  const { restartApp } = await renderZeroCar();
  await pressButton('Minimise');
  await restartApp();
  expect(await screen.findByRole('heading', { name: 'SS1 is released' })).toBeOnTheScreen();
});

test('does not repeat its sound after a reconnect', async () => {
  const { device } = await renderZeroCar();
  act(() => device.getOpenSocket().emitClose(CLOSE_CODES.abnormal));
  await advanceTime(5_000);
  expect(device.alertPlayer.playedSounds).toEqual(['release']);
});

test('returns as a warning when a Critical incident follows, even if minimised', async () => {
  const { emitMessage } = await renderZeroCar();
  await pressButton('Minimise');
  const data = buildStage({ blockingIncidentCount: 1, version: 2 });
  await emitMessage({ type: 'stage.updated', data });
  expect(
    screen.getByText('A Critical incident blocks the release. Do not start.'),
  ).toBeOnTheScreen();
});

describe('without signal', () => {
  test('says that the release cannot be confirmed', async () => {
    const { device } = await renderZeroCar();
    act(() => device.setSignal(false));
    expect(await screen.findByText('SS1 release can’t be confirmed')).toBeOnTheScreen();
  });

  test('cannot be acknowledged', async () => {
    const { device } = await renderZeroCar();
    act(() => device.setSignal(false));
    await advanceTime();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });

  test('plays no release sound from cached data after a restart', async () => {
    const { device, restartApp } = await renderZeroCar();
    act(() => device.setSignal(false));
    await restartApp();
    await screen.findByText('SS1 release can’t be confirmed');
    expect(device.alertPlayer.playedSounds).toEqual(['release']);
  });
});

describe('while the socket delivers no message', () => {
  test('becomes a warning when the acknowledgement is refused as blocked', async () => {
    const { device, data } = await renderZeroCar();
    data.stages = [buildStage({ blockingIncidentCount: 1, version: 2 })];
    device.server.setRoute(ACKNOWLEDGE_ROUTE, () => buildErrorResponse(409, 'clearance_blocked'));
    await pressButton('Acknowledge');
    expect(await screen.findByRole('heading', { name: 'SS1 is not clear' })).toBeOnTheScreen();
  });

  test.each([
    ['arrives', () => RELEASED_REQUEST],
    ['is lost', () => Promise.reject(new Error('lost'))],
  ])('shows the cleared stage when the response %s', async (_outcome, respond) => {
    const { device, data } = await renderZeroCar();
    data.stages = [buildStage({ status: 'cleared', version: 2 })];
    data.clearance = { requests: [RELEASED_REQUEST], overrides: [] };
    device.server.setRoute(ACKNOWLEDGE_ROUTE, respond);
    await pressButton('Acknowledge');
    expect(await screen.findByText('Cleared')).toBeOnTheScreen();
  });
});

describe('on an opened stage', () => {
  test('leaves Report one tap away', async () => {
    await renderZeroCar({ startScreen: 'stageMap' });
    await pressButton('Report');
    expect(await screen.findByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('does not cover the notice that a report is queued', async () => {
    const { device } = await renderZeroCar({ startScreen: 'stageMap' });
    act(() => device.setSignal(false));
    await pressButton('Report');
    await pressButton('Send');
    expect(await screen.findByText(/1 queued/)).toBeOnTheScreen();
  });
});

describe('with two stages', () => {
  const secondStage = buildStage({ id: 'stage-2', number: 2 });
  const stages = [buildStage(), secondStage];
  const secondRequest = buildClearanceRequest({
    ...APPROVED_REQUEST,
    id: 'request-2',
    stageId: secondStage.id,
  });

  test('does not cover the warning about the other stage', async () => {
    const { emitMessage } = await renderZeroCar({ stages });
    const data = {
      ...secondStage,
      status: 'cleared',
      blockingIncidentCount: 1,
      version: 2,
    } as const;
    await emitMessage({ type: 'stage.updated', data });
    expect(screen.getByText('Critical incident. Hold the cars.')).toBeOnTheScreen();
  });

  test('is not replaced by a later approval', async () => {
    const { data, emitMessage } = await renderZeroCar({ stages }, [secondRequest]);
    const laterRequest = { ...APPROVED_REQUEST, approvedAt: '2099-01-01T00:00:00Z' };
    data.clearance.requests.push(laterRequest);
    await emitMessage({ type: 'clearance.updated', data: laterRequest });
    await advanceTime(1_000);
    expect(screen.getByRole('heading', { name: 'SS2 is released' })).toBeOnTheScreen();
  });

  test('acknowledges only the first on a double tap', async () => {
    const { device, data } = await renderZeroCar({ stages }, [APPROVED_REQUEST, secondRequest]);
    data.clearance = { requests: [RELEASED_REQUEST, secondRequest], overrides: [] };
    device.server.setRoute(ACKNOWLEDGE_ROUTE, () => RELEASED_REQUEST);
    await pressButton('Acknowledge');
    await advanceTime(200);
    await pressButton('Acknowledge');
    expect(device.server.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(1);
  });
});
