import { AppState } from 'react-native';

import {
  buildClearanceRequest,
  buildEvent,
  buildIncident,
  STAGE_ID,
} from '../../../../__integration__/support/factories';
import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { buildErrorResponse } from '../../../../__integration__/support/fakeServer';
import { CLOSE_CODES } from '../../../../__integration__/support/fakeSockets';
import { connectAs, openEventAs, installTestHooks } from '../../__tests__/coreFixture';

installTestHooks();

const countRefetches = (device) => device.server.getRequests('GET /events/:id/snapshot').length;

/** Leaves the foreground and returns after `durationMs`, during which no timer runs. */
function suspendApp(durationMs) {
  const [, onChange] = AppState.addEventListener.mock.calls.at(-1);
  onChange('background');
  jest.setSystemTime(Date.now() + durationMs);
  onChange('active');
}

describe('status', () => {
  test('is reconnecting until the socket is ready', async () => {
    const { getStatus } = await openEventAs('HQ');
    expect(getStatus()).toBe('reconnecting');
  });

  test('is connected after ready and the refetch', async () => {
    const { getStatus } = await connectAs('HQ');
    expect(getStatus()).toBe('connected');
  });

  test('is not connected when the refetch after ready fails', async () => {
    const { device, getStatus } = await openEventAs('HQ');
    device.server.setRoute('GET /events/:id/snapshot', () =>
      buildErrorResponse(500, 'internal_error'),
    );
    device.getOpenSocket().emitReady();
    await advanceClock();
    expect(getStatus()).toBe('unreachable');
  });

  test('is noSignal as soon as the signal drops', async () => {
    const { device, getStatus } = await connectAs('HQ');
    device.setSignal(false);
    expect(getStatus()).toBe('noSignal');
  });

  test('leaves connected after 25 s of silence', async () => {
    const { getStatus } = await connectAs('HQ');
    await advanceClock(25_000);
    expect(getStatus()).toBe('reconnecting');
  });

  test('leaves connected on return from a suspension that missed heartbeats', async () => {
    const { getStatus } = await connectAs('HQ');
    suspendApp(3_600_000);
    expect(getStatus()).toBe('reconnecting');
  });

  test('stays connected on return from a suspension between two heartbeats', async () => {
    const { getStatus } = await connectAs('HQ');
    suspendApp(5_000);
    expect(getStatus()).toBe('connected');
  });

  test('stays connected while heartbeats arrive', async () => {
    const { device, getStatus } = await connectAs('HQ');
    await advanceClock(20_000);
    const data = { serverTime: new Date().toISOString() };
    device.getOpenSocket().emitMessage({ type: 'heartbeat', data });
    await advanceClock(20_000);
    expect(getStatus()).toBe('connected');
  });
});

describe('fetching', () => {
  test('polls at once and then every 15 s after the socket goes silent', async () => {
    const { device } = await connectAs('HQ');
    const countBefore = countRefetches(device);
    await advanceClock(25_000 + 30_000);
    expect(countRefetches(device) - countBefore).toBe(3);
  });

  test('applies a message without a request', async () => {
    const { core, device } = await connectAs('HQ');
    const countBefore = countRefetches(device);
    device.getOpenSocket().emitMessage({ type: 'incident.created', data: buildIncident() });
    await advanceClock(20_000);
    expect(core.openEvent.store.getState().incidents).toEqual([buildIncident()]);
    expect(countRefetches(device)).toBe(countBefore);
  });

  test('refetches even when the cached data is dated in the future', async () => {
    const { device } = await connectAs('HQ');
    const countBefore = countRefetches(device);
    jest.setSystemTime(new Date('2001-01-01'));
    device.getOpenSocket().emitClose(CLOSE_CODES.abnormal);
    await advanceClock();
    expect(countRefetches(device)).toBe(countBefore + 1);
  });

  test('fetches the incidents that an approval makes visible to the 0 car', async () => {
    const { core, device } = await connectAs('0');
    device.serverData.incidents = [buildIncident()];
    const data = buildClearanceRequest({ state: 'approved' });
    device.getOpenSocket().emitMessage({ type: 'clearance.updated', data });
    await advanceClock();
    expect(core.openEvent.store.getState().incidents).toEqual([buildIncident()]);
  });

  test('dates offline data by the last message, not by the last fetch', async () => {
    const { core, device } = await connectAs('HQ');
    await advanceClock(20_000);
    const heartbeatAtMs = Date.now();
    const data = { serverTime: new Date().toISOString() };
    device.getOpenSocket().emitMessage({ type: 'heartbeat', data });
    await advanceClock(5_000);
    device.setSignal(false);
    await advanceClock();
    const { queryKey } = core.queries.incidents(buildEvent(), null);
    expect(core.queryClient.getQueryState(queryKey).dataUpdatedAt).toBe(heartbeatAtMs);
  });
});

describe('socket', () => {
  test('subscribes a crew to the opened stage', async () => {
    const { device } = await connectAs('CC', STAGE_ID);
    expect(device.getOpenSocket().url).toBe('wss://api.test/live?eventId=event-1&stageId=stage-1');
  });

  test('keeps the socket of HQ when a stage is opened', async () => {
    const { core, device } = await connectAs('HQ');
    core.selection.setOpenedStage(STAGE_ID);
    expect(device.sockets).toHaveLength(1);
  });

  test('reconnects after 1, 2, 5 and then every 10 s', async () => {
    const { device } = await connectAs('HQ');
    for (const delayMs of [1_000, 2_000, 5_000, 10_000, 10_000]) {
      const socketCount = device.sockets.length;
      device.getOpenSocket().emitClose(CLOSE_CODES.abnormal);
      await advanceClock(delayMs - 1);
      expect(device.sockets).toHaveLength(socketCount);
      await advanceClock(1);
      expect(device.sockets).toHaveLength(socketCount + 1);
    }
  });

  test('reconnects without backoff when the signal returns', async () => {
    const { device } = await connectAs('HQ');
    device.setSignal(false);
    await advanceClock(60_000);
    device.setSignal(true);
    expect(device.sockets).toHaveLength(2);
  });

  test('ends the session instead of reconnecting with an expired token', async () => {
    const { core, device } = await connectAs('HQ');
    device.getOpenSocket().emitClose(CLOSE_CODES.unauthenticated);
    await advanceClock(60_000);
    expect(core.session.store.getState()).toMatchObject({ status: 'signedOut', hasExpired: true });
    expect(device.sockets).toHaveLength(1);
  });

  test('takes the new role after a role change', async () => {
    const { core, device } = await connectAs('HQ');
    device.serverData.events = [buildEvent({ role: 'MED' })];
    device.getOpenSocket().emitClose(CLOSE_CODES.roleChanged);
    await advanceClock();
    expect(core.openEvent.store.getState().event.role).toBe('MED');
  });

  test('corrects a wrong device clock from the server time', async () => {
    const { core, device } = await openEventAs('HQ');
    const serverTime = '2031-05-01T10:00:00Z';
    device.getOpenSocket().emitMessage({ type: 'ready', data: { serverTime } });
    expect(core.serverClock.getNowMs()).toBe(Date.parse(serverTime));
  });
});
