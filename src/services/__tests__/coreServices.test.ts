import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildEvent,
  buildIncident,
  buildStageRoute,
  STAGE_ID,
} from '../../../__integration__/support/factories';
import { advanceClock } from '../../../__integration__/support/fakeClock';
import { buildErrorResponse } from '../../../__integration__/support/fakeServer';
import { CLOSE_CODES } from '../../../__integration__/support/fakeSockets';
import { connectAs, createServedDevice, startCore, installTestHooks } from './coreFixture';

installTestHooks();

const PERSIST_DELAY_MS = 2_000;

async function restartCore(core, deviceOptions) {
  await advanceClock(PERSIST_DELAY_MS);
  core.disposeCore();
  const device = createServedDevice(buildEvent(), { token: 'token-1', ...deviceOptions });
  const restartedCore = await startCore(device);
  await advanceClock();
  return { core: restartedCore, device };
}

async function readStoredText() {
  await advanceClock(PERSIST_DELAY_MS);
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('a cold start', () => {
  test('reopens the last stage with its route and incidents without signal', async () => {
    const first = await connectAs('CC', STAGE_ID);
    first.device.getOpenSocket().emitMessage({ type: 'incident.created', data: buildIncident() });
    const { core } = await restartCore(first.core, { hasSignal: false });
    expect(core.openEvent.store.getState()).toMatchObject({
      openedStage: { id: STAGE_ID },
      openedStageRoute: buildStageRoute().routePoints,
      incidents: [buildIncident()],
    });
  });

  test('keeps the cache through two starts without signal', async () => {
    const first = await connectAs('CC', STAGE_ID);
    const second = await restartCore(first.core, { hasSignal: false });
    const { core } = await restartCore(second.core, { hasSignal: false });
    expect(core.openEvent.store.getState().openedStage.id).toBe(STAGE_ID);
  });

  test('does not download an unchanged route again', async () => {
    const first = await connectAs('CC', STAGE_ID);
    const { device } = await restartCore(first.core, {});
    expect(device.server.getRequests('GET /stages/:id/route')).toEqual([]);
  });

  test('ignores a token that survived a reinstall', async () => {
    const core = await startCore(createServedDevice(buildEvent(), { token: 'token-1' }));
    expect(core.session.store.getState().status).toBe('signedOut');
  });
});

describe('stored data', () => {
  test('includes the routes of a joined event that was never opened', async () => {
    const core = await startCore(createServedDevice());
    await core.queryClient.prefetchQuery(core.queries.events());
    expect(await readStoredText()).toContain('routePoints');
  });

  test('never includes the token', async () => {
    await connectAs('CC', STAGE_ID);
    expect(await readStoredText()).not.toContain('token-1');
  });

  test('includes no event data after sign-out', async () => {
    const { core } = await connectAs('CC', STAGE_ID);
    await core.session.signOut();
    expect(await readStoredText()).not.toContain(STAGE_ID);
  });

  test('includes no event data after revocation', async () => {
    const { device } = await connectAs('CC', STAGE_ID);
    device.server.setRoute('GET /events', () => []);
    device.getOpenSocket().emitClose(CLOSE_CODES.notMember);
    expect(await readStoredText()).not.toContain(STAGE_ID);
  });
});

test('closes the event and names it when polling finds the user revoked', async () => {
  const { core, device } = await connectAs('CC');
  device.server.setRoute('GET /events', () => []);
  device.server.setRoute('GET /events/:id/snapshot', () => buildErrorResponse(403, 'not_member'));
  device.getOpenSocket().emitClose(CLOSE_CODES.abnormal);
  await advanceClock();
  expect(core.selection.store.getState()).toMatchObject({
    eventId: null,
    revokedEventName: 'Test Rally',
  });
});

test('stays signed in through a network failure', async () => {
  const { core, device } = await connectAs('CC');
  device.setSignal(false);
  await advanceClock(120_000);
  expect(core.session.store.getState().status).toBe('signedIn');
});
