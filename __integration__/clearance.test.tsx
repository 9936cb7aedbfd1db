import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildClearanceRequest, buildIncident, buildStage, RECORD_TIME } from './support/factories';
import { advanceTime, renderApp } from './support/renderApp';

const APPROVED_REQUEST = buildClearanceRequest({
  state: 'approved',
  approvedAt: RECORD_TIME,
  version: 2,
});

function renderZeroCar(options = {}) {
  const clearance = { requests: [APPROVED_REQUEST], overrides: [] };
  return renderApp({ role: '0', clearance, ...options });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime();
}

describe('the release banner', () => {
  it('lists the unresolved hazards of the stage', async () => {
    const incidents = [buildIncident({ type: 'debris', isHazard: true })];
    await renderZeroCar({ incidents });
    expect(await screen.findByText('Debris at km 3.4')).toBeTruthy();
  });

  it('cannot be acknowledged without signal', async () => {
    const { device } = await renderZeroCar();
    act(() => device.setSignal(false));
    expect(await screen.findByText('SS1 release can’t be confirmed')).toBeTruthy();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });

  it('plays no release sound from cached data after a restart without signal', async () => {
    const { device, restartApp } = await renderZeroCar();
    await advanceTime(2_000);
    act(() => device.setSignal(false));
    await restartApp();
    expect(await screen.findByText('SS1 release can’t be confirmed')).toBeTruthy();
    expect(device.alertPlayer.playedSounds).toEqual(['release']);
  });

  it('returns as a warning when a Critical incident follows, even if minimised', async () => {
    const { emitMessage } = await renderZeroCar();
    await pressButton('Minimise');
    const data = buildStage({ blockingIncidentCount: 1, version: 2 });
    await emitMessage({ type: 'stage.updated', data });
    expect(screen.getByText('A Critical incident blocks the release. Do not start.')).toBeTruthy();
  });

  it('leaves Report one tap away on an opened stage', async () => {
    await renderZeroCar({ startScreen: 'stageMap' });
    await screen.findByRole('button', { name: 'Acknowledge' });
    await pressButton('Report');
    expect(await screen.findByRole('button', { name: 'Send' })).toBeTruthy();
  });
});

it('shows the approval, not an error, when its response was lost', async () => {
  const clearance = { requests: [buildClearanceRequest()], overrides: [] };
  const { device, emitMessage } = await renderApp({ role: 'HQ', clearance });
  device.server.setRoute('POST /clearance/:id/decide', () => Promise.reject(new Error('lost')));
  await pressButton(/SS1 release requested/);
  await pressButton('Approve');
  await emitMessage({ type: 'clearance.updated', data: APPROVED_REQUEST });
  expect(screen.getByText('HQ approved the release')).toBeTruthy();
  expect(screen.queryByText(/Can’t reach server/)).toBeNull();
});
