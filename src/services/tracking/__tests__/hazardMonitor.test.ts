import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  buildEvent,
  buildIncident,
  buildUser,
} from '../../../../__integration__/support/factories';
import { installFakeClock } from '../../../../__integration__/support/fakeClock';
import {
  createFix,
  createHairpinRoute,
  listDistances,
} from '../../../helpers/__tests__/simulatedDrive';
import { locateDistance } from '../../../helpers/geometry';
import { startTrackingServices } from './trackingHarness';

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
  const tracking = await startTrackingServices({ incidents: [crash], ...options });
  tracking.driveThrough(...APPROACH_M);
  return tracking;
}

beforeEach(async () => {
  installFakeClock();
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

  openEvent.store.setState({ knownIncidents: [{ ...crash, version: 2 }] });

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

  openEvent.store.setState({ knownIncidents: [crash] });

  expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
});

test('a resolved hazard leaves the list before the next fix', async () => {
  const { hazardMonitor, openEvent } = await approachCrash();

  openEvent.store.setState({ knownIncidents: [{ ...crash, status: 'resolved' }] });

  expect(hazardMonitor.store.getState().hazardsAhead).toEqual([]);
});

describe('with a hazard on the next leg, 100 m away', () => {
  /** Drives from the start to `endM` on legs of `legLengthM`, with the hazard beside the start. */
  async function driveFirstLegs(legLengthM: number, endM: number) {
    const route = createHairpinRoute({ legCount: 2, legLengthM, spacingM: 100 });
    const distanceFromStartM = route.at(-2).distanceM - 180;
    const { lat, lng } = locateDistance(route, distanceFromStartM);
    const incidents = [{ ...crash, lat, lng, distanceFromStartM }];
    const tracking = await startTrackingServices({ incidents, openedStageRoute: route });
    for (const distanceM of listDistances(0, endM)) {
      jest.advanceTimersByTime(1000);
      const fix = createFix(locateDistance(route, distanceM), { timestampMs: Date.now() });
      tracking.device.location.emitPositionFix(fix);
    }
    return tracking;
  }

  test('lists it while the road first leads out of the radius', async () => {
    const { hazardMonitor } = await driveFirstLegs(1500, 100);

    expect(hazardMonitor.store.getState().hazardsAhead).toHaveLength(1);
  });

  test('sounds when the road returns to it', async () => {
    const { alerter } = await driveFirstLegs(1500, 3000);

    expect(alerter.raiseAlert.mock.calls).toMatchObject([[{ title: 'Crash in 280 m' }]]);
  });

  test('sounds at once when the road stays within the radius', async () => {
    const { alerter } = await driveFirstLegs(250, 60);

    expect(alerter.raiseAlert).toHaveBeenCalledTimes(1);
  });
});

test('a hazard of another stage on the same road does not alert', async () => {
  const { alerter } = await approachCrash({ incidents: [{ ...crash, stageId: 'stage-2' }] });

  expect(alerter.raiseAlert).not.toHaveBeenCalled();
});

test("uses the event's alert radius", async () => {
  const { alerter } = await approachCrash({ event: buildEvent({ alertRadiusM: 200 }) });

  expect(alerter.raiseAlert).not.toHaveBeenCalled();
});
