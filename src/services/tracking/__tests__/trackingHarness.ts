import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import {
  buildEvent,
  buildFix,
  buildStage,
  buildStageRoute,
  buildUser,
} from '../../../../__integration__/support/factories';
import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { createFakeDevice } from '../../../../__integration__/support/fakeDevice';
import { createTrackingServices } from '../../tracking';

/** Starts the tracking services on an opened stage, with stores in place of the core services. */
export async function startTrackingServices({
  device = createFakeDevice(),
  user = buildUser(),
  incidents = [],
  ...eventState
}: Record<string, any> = {}) {
  const core = {
    device,
    storage: AsyncStorage,
    alerter: { raiseAlert: jest.fn() },
    appStatus: { store: createStore(() => ({ isForeground: true })), waitForForeground: jest.fn() },
    permissions: { store: createStore(() => ({ location: 'granted' })) },
    session: { store: createStore(() => ({ user })) },
    openEvent: {
      store: createStore(() => ({
        event: buildEvent(),
        openedStage: buildStage(),
        openedStageRoute: buildStageRoute().routePoints,
        knownIncidents: incidents,
        ...eventState,
      })),
    },
  };
  const services = createTrackingServices(core);
  await advanceClock();

  return {
    ...core,
    ...services,
    getState: services.locationTracker.store.getState,
    /** Emits one fix per second, at each distance along the route. */
    driveThrough(...distancesM: number[]) {
      for (const distanceM of distancesM) {
        jest.advanceTimersByTime(1000);
        device.location.emitPositionFix(buildFix(distanceM));
      }
    },
  };
}
