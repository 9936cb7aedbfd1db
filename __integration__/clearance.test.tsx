import { act, fireEvent, screen } from '@testing-library/react-native';

import { APPROVED_REQUEST, RELEASED_REQUEST, renderWithRequests } from './support/clearance';
import { pressButton } from './support/controls';
import {
  buildClearanceOverride,
  buildClearanceRequest,
  buildIncident,
  buildStage,
} from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime } from './support/renderApp';

function buildRejectedRequest(request, rejectionReason) {
  const rejectedAt = new Date().toISOString();
  return { ...request, state: 'rejected', rejectionReason, rejectedAt, version: 3 };
}

describe('HQ', () => {
  async function openPendingRequest() {
    const app = await renderWithRequests('HQ', [buildClearanceRequest()]);
    await pressButton(/SS1 release requested/);
    return app;
  }

  test('hears a new request', async () => {
    const { device, emitMessage } = await renderWithRequests('HQ', []);
    await emitMessage({ type: 'clearance.updated', data: buildClearanceRequest() });
    expect(device.alertPlayer.playedSounds).toEqual(['release']);
  });

  test('sees the approval, not an error, when its response was lost', async () => {
    const { device, data } = await openPendingRequest();
    data.clearance = { requests: [APPROVED_REQUEST], overrides: [] };
    device.server.setRoute('POST /clearance/:id/decide', () => Promise.reject(new Error('lost')));
    await pressButton('Approve');
    await screen.findByText('HQ approved the release');
    expect(screen.queryByText(/Can’t reach server/)).toBeNull();
  });

  test('keeps a typed rejection when another HQ approves meanwhile', async () => {
    const { emitMessage } = await openPendingRequest();
    await pressButton('Reject');
    fireEvent.changeText(screen.getByLabelText('Reason (optional)'), 'Post 7 is empty');
    await emitMessage({ type: 'clearance.updated', data: APPROVED_REQUEST });
    expect(screen.getByDisplayValue('Post 7 is empty')).toBeOnTheScreen();
  });

  test('is told why an override is refused after a further Critical incident', async () => {
    const { device } = await renderWithRequests('HQ', [buildClearanceRequest()], {
      stages: [buildStage({ blockingIncidentCount: 1 })],
      incidents: [buildIncident({ severity: 3, isClearanceBlocking: true })],
    });
    device.server.setRoute('POST /stages/:id/clearance-override', () =>
      buildErrorResponse(409, 'clearance_blocked'),
    );
    await pressButton(/SS1 request blocked/);
    await pressButton('Override the block');
    fireEvent.changeText(screen.getByLabelText('Reason'), 'Car is in the field');
    await pressButton('Override');
    expect(await screen.findByText(/Another Critical incident came in/)).toBeOnTheScreen();
  });

  test('can close the stage when the acknowledgement precedes its withdrawal', async () => {
    const { emitMessage } = await openPendingRequest();
    await emitMessage({ type: 'clearance.updated', data: RELEASED_REQUEST });
    const data = buildStage({ status: 'cleared', version: 2 });
    await emitMessage({ type: 'stage.updated', data });
    expect(screen.getByRole('button', { name: 'Close stage' })).toBeOnTheScreen();
  });
});

describe('RACB', () => {
  test('is told of a rejection', async () => {
    const { emitMessage } = await renderWithRequests('RACB', [buildClearanceRequest()]);
    const data = buildRejectedRequest(buildClearanceRequest(), 'rejected');
    await emitMessage({ type: 'clearance.updated', data });
    expect(screen.getByText('SS1: HQ rejected the request')).toBeOnTheScreen();
  });

  test('is told of an override', async () => {
    const { emitMessage } = await renderWithRequests('RACB', []);
    const data = buildClearanceOverride();
    await emitMessage({ type: 'clearance.overridden', data });
    expect(screen.getByText('SS1: HQ overrode the block')).toBeOnTheScreen();
  });

  test('does not carry a typed note to the stage of a tapped alert', async () => {
    const stages = [buildStage(), buildStage({ id: 'stage-2', number: 2 })];
    const { emitMessage } = await renderWithRequests('RACB', [], {
      stages,
      startScreen: 'stageMap',
    });
    await pressButton('Clearance');
    await pressButton('Request release');
    fireEvent.changeText(screen.getByLabelText('Note for HQ (optional)'), 'All posts manned');
    await pressButton('Cancel');
    const data = buildClearanceOverride({ stageId: 'stage-2' });
    await emitMessage({ type: 'clearance.overridden', data });
    await pressButton(/SS2: HQ overrode the block/);
    await pressButton('Request release');
    expect(screen.getByLabelText('Note for HQ (optional)')).toHaveDisplayValue('');
  });

  test('sees an approval as unconfirmed without signal', async () => {
    const { device } = await renderWithRequests('RACB', [APPROVED_REQUEST]);
    act(() => device.setSignal(false));
    expect(await screen.findByText('SS1 release can’t be confirmed')).toBeOnTheScreen();
  });
});

describe('the 0 car', () => {
  const buildBlockedStage = (version) =>
    buildStage({ status: 'cleared', blockingIncidentCount: 1, version });

  test('hears a Critical incident on a cleared stage', async () => {
    const stages = [buildStage({ status: 'cleared' })];
    const { device, emitMessage } = await renderWithRequests('0', [RELEASED_REQUEST], { stages });
    await emitMessage({ type: 'stage.updated', data: buildBlockedStage(2) });
    expect(device.alertPlayer.playedSounds).toEqual(['hazard']);
  });

  test('hears a new block when the previous one ended while it was offline', async () => {
    const stages = [buildBlockedStage(2)];
    const { device, data } = await renderWithRequests('0', [RELEASED_REQUEST], { stages });
    act(() => device.setSignal(false));
    data.stages = [buildBlockedStage(4)];
    act(() => device.setSignal(true));
    await advanceTime(1_000);
    expect(device.alertPlayer.playedSounds).toEqual(['hazard', 'hazard']);
  });

  test('is told when HQ closes the stage that it has just acknowledged', async () => {
    const stages = [buildStage({ status: 'cleared' })];
    const { emitMessage } = await renderWithRequests('0', [RELEASED_REQUEST], { stages });
    const data = buildStage({ status: 'closed', version: 2 });
    await emitMessage({ type: 'stage.updated', data });
    expect(screen.getByText('SS1 is no longer cleared')).toBeOnTheScreen();
  });

  test('hears nothing when the acknowledgement arrives before the cleared stage', async () => {
    const { device, data, emitMessage } = await renderWithRequests('0', [APPROVED_REQUEST]);
    data.clearance.requests = [RELEASED_REQUEST];
    data.stages = [buildStage({ status: 'cleared', version: 2 })];
    await emitMessage({ type: 'clearance.updated', data: RELEASED_REQUEST });
    await emitMessage({ type: 'stage.updated', data: data.stages[0] });
    expect(device.alertPlayer.playedSounds).toEqual(['release']);
  });

  test('is told of a withdrawal although RACB has already asked again', async () => {
    const { device, data } = await renderWithRequests('0', [APPROVED_REQUEST]);
    act(() => device.setSignal(false));
    data.clearance.requests = [
      buildRejectedRequest(APPROVED_REQUEST, 'withdrawn'),
      buildClearanceRequest({ id: 'request-2', requestedAt: '2099-01-01T00:00:00Z' }),
    ];
    act(() => device.setSignal(true));
    expect(await screen.findByText('SS1: HQ withdrew the approval')).toBeOnTheScreen();
  });
});
