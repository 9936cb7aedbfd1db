import {
  buildFix,
  buildStage,
  buildStageRoute,
} from '../../../../__integration__/support/factories';
import { advanceClock, installFakeClock } from '../../../../__integration__/support/fakeClock';
import { createFakeDevice } from '../../../../__integration__/support/fakeDevice';
import { startTrackingServices } from './trackingHarness';

beforeEach(() => {
  installFakeClock();
});
afterEach(() => {
  jest.clearAllTimers();
});

test('projects a fix onto the opened stage', async () => {
  const { driveThrough, getState } = await startTrackingServices();

  driveThrough(3400);

  expect(getState()).toMatchObject({ status: 'tracking', position: { distanceFromStartM: 3400 } });
});

test('does not use location while no stage is opened', async () => {
  const { device } = await startTrackingServices({ openedStage: null });

  expect(device.location.isWatching()).toBe(false);
});

test('stops and discards the position when the stage is left', async () => {
  const { device, openEvent, driveThrough, getState } = await startTrackingServices();
  driveThrough(3400);

  openEvent.store.setState({ openedStage: null });

  expect(device.location.isWatching()).toBe(false);
  expect(getState()).toMatchObject({ status: 'stopped', position: null });
});

test('ends updates that start only after the stage was left', async () => {
  const device = createFakeDevice();
  const unsubscribe = jest.fn();
  let finishStart;
  device.location.watchPosition = () => new Promise((resolve) => (finishStart = resolve));
  const { openEvent } = await startTrackingServices({ device });

  openEvent.store.setState({ openedStage: null });
  finishStart(unsubscribe);
  await advanceClock();

  expect(unsubscribe).toHaveBeenCalledTimes(1);
});

test('keeps the position when the opened stage changes status', async () => {
  const { openEvent, driveThrough, getState } = await startTrackingServices();
  driveThrough(3400);

  openEvent.store.setState({ openedStage: buildStage({ status: 'cleared' }) });

  expect(getState().position.distanceFromStartM).toBe(3400);
});

test.each(['denied', 'approximate'])('stops when location becomes %s', async (location) => {
  const { device, permissions } = await startTrackingServices();

  permissions.store.setState({ location });

  expect(device.location.isWatching()).toBe(false);
});

test('restarts when location is allowed again', async () => {
  const { device, permissions } = await startTrackingServices();
  permissions.store.setState({ location: 'denied' });

  permissions.store.setState({ location: 'granted' });
  await advanceClock();

  expect(device.location.isWatching()).toBe(true);
});

test('is stale 10 s after the latest fix', async () => {
  const { driveThrough, getState } = await startTrackingServices();
  driveThrough(3400);

  jest.advanceTimersByTime(9_999);
  expect(getState().status).toBe('tracking');
  jest.advanceTimersByTime(1);
  expect(getState().status).toBe('stale');
});

test('starts from the last known fix, marked as stale', async () => {
  const device = createFakeDevice();
  device.location.emitPositionFix(buildFix(2000, { timestampMs: Date.now() - 30_000 }));

  const { getState } = await startTrackingServices({ device });

  expect(getState()).toMatchObject({ status: 'stale', position: { distanceFromStartM: 2000 } });
});

test('ignores a replayed fix that precedes the latest one', async () => {
  const { device, driveThrough, getState } = await startTrackingServices();
  driveThrough(3400);

  device.location.emitPositionFix(buildFix(1000, { timestampMs: Date.now() - 2000 }));

  expect(getState().position.distanceFromStartM).toBe(3400);
});

test('ignores a fix older than 60 s', async () => {
  const { device, getState } = await startTrackingServices();

  device.location.emitPositionFix(buildFix(1000, { timestampMs: Date.now() - 61_000 }));

  expect(getState()).toMatchObject({ status: 'searching', position: null });
});

test('accepts fixes after the device clock is set back', async () => {
  const { driveThrough, getState } = await startTrackingServices();
  driveThrough(3400);

  jest.setSystemTime(Date.now() - 3_600_000);
  driveThrough(3420);

  expect(getState().position.distanceFromStartM).toBe(3420);
});

test('reports a failed start and recovers on a later attempt', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.location, 'watchPosition').mockRejectedValueOnce(new Error('Location is off'));
  const { getState } = await startTrackingServices({ device });
  expect(getState().status).toBe('failed');

  await advanceClock(5_000);

  expect(getState().status).toBe('searching');
  expect(device.location.isWatching()).toBe(true);
});

test('tracks on a phone without a compass', async () => {
  const device = createFakeDevice();
  jest.spyOn(device.location, 'watchCompassHeading').mockRejectedValue(new Error('No compass'));
  const { driveThrough, getState } = await startTrackingServices({ device });

  driveThrough(3400);

  expect(getState()).toMatchObject({ status: 'tracking', position: { heading: null } });
});

test.each([
  ['the compass at a post', { heading: null, speedMps: 0 }, 200],
  ['the direction of travel while driving', { heading: 42, speedMps: 20 }, 42],
  ['unknown in a car whose fix has none', { heading: null, speedMps: 20 }, null],
])('the heading is %s', async (_, motion, expected) => {
  const { device, getState } = await startTrackingServices();
  device.location.emitCompassHeading(200);

  device.location.emitPositionFix(buildFix(3400, motion));

  expect(getState().position.heading).toBe(expected);
});

test('gives the latest fix its km when the route loads', async () => {
  const { openEvent, driveThrough, getState } = await startTrackingServices({
    openedStageRoute: null,
  });
  driveThrough(3400);
  expect(getState().position.distanceFromStartM).toBeNull();

  openEvent.store.setState({ openedStageRoute: buildStageRoute().routePoints });

  expect(getState().position.distanceFromStartM).toBe(3400);
});
