import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildEvent,
  buildIncident,
  buildUser,
} from '../../../../__integration__/support/factories';
import { startTracking } from './trackingHarness';

const MINUTE_MS = 60_000;
const APPROACH_M = [4500, 4600, 4750];

const crash = buildIncident({
  distanceFromStartM: 5000,
  type: 'crash',
  severity: 3,
  isHazard: true,
  reporterRole: '00',
});

/** Starts the services with the crash cached, and drives to 250 m before it. */
async function approachCrash(options = {}) {
  const tracking = await startTracking({ incidents: [crash], ...options });
  tracking.driveThrough(...APPROACH_M);
  return tracking;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});
afterEach(() => {
  jest.clearAllTimers();
});

test('alerts once on the way to a hazard', async () => {
  const { alerter, driveThrough } = await approachCrash();

  driveThrough(4800, 4850, 4900);

  expect(alerter.raiseAlert.mock.calls).toEqual([
    [
      {
        kind: 'hazard',
        title: 'Crash in 250 m',
        body: 'Critical · km 5.0 · reported by 00',
        incidentId: crash.id,
      },
    ],
  ]);
});

test.each([
  [9, 1],
  [10, 2],
])('a second approach after %i minutes makes %i alerts', async (minutes, expectedCount) => {
  const { alerter, driveThrough } = await approachCrash();

  jest.advanceTimersByTime(minutes * MINUTE_MS);
  driveThrough(...APPROACH_M);

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(expectedCount);
});

test('a crew that waits before a hazard is not alerted again', async () => {
  const { alerter, driveThrough } = await approachCrash();

  driveThrough(...Array(15 * 60).fill(4750));

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
});

test('a crew that lost GPS before a hazard is not alerted again', async () => {
  const { alerter, openEvent } = await approachCrash();
  jest.advanceTimersByTime(15 * MINUTE_MS);

  openEvent.store.setState({ incidents: [{ ...crash, version: 2 }] });

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
});

test('a restart keeps the sound suppressed and still lists the hazard', async () => {
  (await approachCrash()).disposeTracking();

  const { alerter, hazardMonitor } = await approachCrash();

  expect(alerter.raiseAlert).not.toHaveBeenCalled();
  expect(hazardMonitor.store.getState().hazardsAhead).toHaveLength(1);
});

test('another user of the phone gets their own alert', async () => {
  (await approachCrash()).disposeTracking();

  const { alerter } = await approachCrash({ user: buildUser({ id: 'user-2' }) });

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
});

test('a device clock that is set back does not extend the suppression', async () => {
  const { alerter, driveThrough } = await approachCrash();

  jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
  driveThrough(...APPROACH_M);

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(2);
});

test('alerts although the stored alert history is damaged', async () => {
  await AsyncStorage.setItem('hazardAlerts', '{"state":');

  const { alerter } = await approachCrash();

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
});

test('a hazard filed ahead of a moving car alerts before the next fix', async () => {
  const { alerter, openEvent } = await approachCrash({ incidents: [] });

  openEvent.store.setState({ incidents: [crash] });

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
});

test('a resolved hazard leaves the list before the next fix', async () => {
  const { hazardMonitor, openEvent } = await approachCrash();

  openEvent.store.setState({ incidents: [{ ...crash, status: 'resolved' }] });

  expect(hazardMonitor.store.getState().hazardsAhead).toEqual([]);
});

test('a hazard of another stage on the same road does not alert', async () => {
  const { alerter } = await approachCrash({ incidents: [{ ...crash, stageId: 'stage-2' }] });

  expect(alerter.raiseAlert).not.toHaveBeenCalled();
});

test("uses the event's alert radius", async () => {
  const { alerter } = await approachCrash({ event: buildEvent({ alertRadiusM: 200 }) });

  expect(alerter.raiseAlert).not.toHaveBeenCalled();
});
