import AsyncStorage from '@react-native-async-storage/async-storage';

import { setEventRoutes } from '../../../__integration__/support/eventRoutes';
import {
  buildEvent,
  buildStage,
  buildUser,
  EVENT_ID,
} from '../../../__integration__/support/factories';
import { advanceClock, installFakeClock } from '../../../__integration__/support/fakeClock';
import { createFakeDevice } from '../../../__integration__/support/fakeDevice';
import { createCoreServices } from '../coreServices';

export function installTestHooks() {
  beforeEach(async () => {
    await AsyncStorage.clear();
    installFakeClock();
  });
  afterEach(() => jest.clearAllTimers());
}

export function createServedDevice(event = buildEvent(), deviceOptions = {}) {
  const device = createFakeDevice(deviceOptions);
  const clearance = { requests: [], overrides: [] };
  const data = {
    user: buildUser(),
    events: [event],
    stages: [buildStage()],
    incidents: [],
    clearance,
  };
  setEventRoutes(device.server, data);
  return Object.assign(device, { serverData: data });
}

export async function startCore(device) {
  const core = createCoreServices(device, AsyncStorage);
  await core.restore();
  return core;
}

/** Signs in and opens the event. Its socket has not received `ready` yet. */
export async function openEventAs(role, stageId = null) {
  const device = createServedDevice(buildEvent({ role }));
  const core = await startCore(device);
  await core.session.signIn({ token: 'token-1', user: buildUser() });
  await core.queryClient.prefetchQuery(core.queries.events());
  core.selection.openEvent(EVENT_ID);
  core.selection.setOpenedStage(stageId);
  await advanceClock();
  return { core, device, getStatus: () => core.connection.store.getState().status };
}

export async function connectAs(role, stageId = null) {
  const fixture = await openEventAs(role, stageId);
  fixture.device.getOpenSocket().emitReady();
  await advanceClock();
  return fixture;
}
