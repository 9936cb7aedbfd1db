import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createLocationService } from '..';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

// Read before any service exists: importing the module must define the task.
const [taskName, executeTask] = TaskManager.defineTask.mock.calls[0];

const removeSubscription = jest.fn();
let isTaskStarted;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const runTask = (body) => Promise.all([executeTask(body), jest.runOnlyPendingTimersAsync()]);

function buildLocation(ageMs = 0) {
  const coords = { latitude: 50.5, longitude: 6.1, accuracy: 5, heading: 42, speed: 20 };
  return { coords, timestamp: Date.now() - ageMs };
}

async function startWatching() {
  const listener = jest.fn();
  const service = createLocationService();
  const unsubscribe = await service.watchPosition(listener);
  return { service, listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  isTaskStarted = false;
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async () => isTaskStarted);
  Location.startLocationUpdatesAsync.mockImplementation(async () => (isTaskStarted = true));
  Location.stopLocationUpdatesAsync.mockImplementation(async () => (isTaskStarted = false));
});
afterEach(() => jest.useRealTimers());

test.each([
  [{ status: 'granted', android: { accuracy: 'fine' } }, 'granted'],
  [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
  [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ status: 'denied', canAskAgain: false, ios: { accuracy: 'reduced' } }, 'denied'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
])('permission response %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await createLocationService().getPermission()).toBe(expected);
});

test('the task runs as a foreground service that never pauses', async () => {
  await startWatching();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.any(Object),
    }),
  );
});

test('a fix from the background task reaches the listener', async () => {
  const { listener } = await startWatching();
  await runTask({ data: { locations: [buildLocation()] } });
  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ lat: 50.5, lng: 6.1 }));
});

test('a fix from both the subscription and the task is delivered once', async () => {
  const { listener } = await startWatching();
  Location.watchPositionAsync.mock.calls[0][1](buildLocation());
  await runTask({ data: { locations: [buildLocation()] } });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('due timers fire before the task finishes', async () => {
  const calls = [];
  setTimeout(() => calls.push('timer'), 0);
  void executeTask({ data: { locations: [] } }).then(() => calls.push('task'));
  await jest.runOnlyPendingTimersAsync();
  expect(calls).toEqual(['timer', 'task']);
});

test('a task error delivers no fix', async () => {
  const { listener } = await startWatching();
  await runTask({ data: null, error: { message: 'kCLErrorDomain 0' } });
  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing stops the task and the subscription', async () => {
  const { unsubscribe } = await startWatching();
  unsubscribe();
  await flushPromises();
  expect(isTaskStarted).toBe(false);
  expect(removeSubscription).toHaveBeenCalled();
});

test('the task keeps running for a second watcher when the first unsubscribes twice', async () => {
  const { service, unsubscribe } = await startWatching();
  await service.watchPosition(jest.fn());
  unsubscribe();
  unsubscribe();
  await flushPromises();
  expect(isTaskStarted).toBe(true);
});

test('a slow stop does not end the task of the next watcher', async () => {
  const { service, unsubscribe } = await startWatching();
  Location.stopLocationUpdatesAsync.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 500));
    isTaskStarted = false;
  });
  unsubscribe();
  await flushPromises();
  void service.watchPosition(jest.fn());
  await jest.advanceTimersByTimeAsync(500);
  expect(isTaskStarted).toBe(true);
});

test('a task left registered by a killed process is stopped at start-up', async () => {
  isTaskStarted = true;
  createLocationService();
  await flushPromises();
  expect(isTaskStarted).toBe(false);
});

test('a task that cannot start rejects and removes the subscription', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('not allowed'));
  await expect(startWatching()).rejects.toThrow('not allowed');
  expect(removeSubscription).toHaveBeenCalled();
});

test('the task starts after a failed attempt', async () => {
  const service = createLocationService();
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('not allowed'));
  await service.watchPosition(jest.fn()).catch(() => undefined);
  await service.watchPosition(jest.fn());
  expect(isTaskStarted).toBe(true);
});

test('watching rejects when location is switched off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await expect(startWatching()).rejects.toThrow('disabled');
});

test('the last known fix is returned up to the maximum age', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(60_000));
  const fix = await createLocationService().getLastKnownFix(60_000);
  expect(fix.timestampMs).toBe(Date.now() - 60_000);
});

test.each([60_001, -3_600_000])('a last known fix of age %d ms is ignored', async (ageMs) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildLocation(ageMs));
  expect(await createLocationService().getLastKnownFix(60_000)).toBeNull();
});

test('only valid compass readings reach the listener', async () => {
  const listener = jest.fn();
  await createLocationService().watchCompassHeading(listener);
  const emitReading = Location.watchHeadingAsync.mock.calls[0][0];
  emitReading({ trueHeading: -1, magHeading: -1 });
  emitReading({ trueHeading: 90, magHeading: 88 });
  expect(listener.mock.calls).toEqual([[90]]);
});
