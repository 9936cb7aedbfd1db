import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { buildIncident, STAGE_ID } from '../../../../__integration__/support/factories';
import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { CLOSE_CODES } from '../../../../__integration__/support/fakeSockets';
import { connectAs, installTestHooks } from '../../__tests__/coreFixture';

installTestHooks();

const isAssigned = (incident) => incident.assignedRole === 'MED';
const isOnOpenedStage = (incident) => incident.stageId === STAGE_ID;
const isVisible = (incident) => isAssigned(incident) || isOnOpenedStage(incident);
const sortById = (incidents) =>
  [...incidents].sort((first, second) => first.id.localeCompare(second.id));

/** A server for one Medical user whose messages and responses are delivered step by step. */
function createModelServer(device) {
  const incidents = new Map();
  const pendingResponses = [];
  let pendingMessages = [];
  let isSubscribed = true;

  const listIncidents = (predicate) => [...incidents.values()].filter(predicate);
  const deferResponse = (body) =>
    new Promise((resolve) => pendingResponses.push(() => resolve(body)));
  device.server.setRoute('GET /events/:id/snapshot', () =>
    deferResponse({ ...device.serverData, incidents: listIncidents(isVisible) }),
  );

  return {
    listVisible: () => listIncidents(isVisible),
    hasPending: () => pendingMessages.length + pendingResponses.length > 0,
    change({ index, assignedRole, status }) {
      const id = `incident-${index}`;
      const previous = incidents.get(id);
      const version = (previous?.version ?? 0) + 1;
      const stageId = index % 2 ? STAGE_ID : 'stage-2';
      const incident = buildIncident({ id, stageId, assignedRole, status, version });
      incidents.set(id, incident);
      if (!isSubscribed) return;
      if (isVisible(incident)) pendingMessages.push({ type: 'incident.updated', data: incident });
      else if (previous && isVisible(previous)) {
        pendingMessages.push({ type: 'incident.removed', data: { id, version } });
      }
    },
    deliverMessage() {
      if (pendingMessages.length) device.getOpenSocket().emitMessage(pendingMessages.shift());
    },
    deliverResponse({ index }) {
      pendingResponses.splice(index % (pendingResponses.length || 1), 1)[0]?.();
    },
    disconnect() {
      isSubscribed = false;
      pendingMessages = [];
      device.getOpenSocket().emitClose(CLOSE_CODES.roleChanged);
    },
    subscribe() {
      if (!isSubscribed) device.getOpenSocket().emitReady();
      isSubscribed = true;
    },
  };
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('change', 'deliverMessage', 'subscribe') },
    { weight: 2, arbitrary: fc.constantFrom('deliverResponse', 'disconnect') },
  ),
  index: fc.nat(3),
  assignedRole: fc.constantFrom(null, 'MED', 'REC'),
  status: fc.constantFrom('open', 'resolved'),
});

test('cached state plus messages equals a fresh fetch, in any order of delivery', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    await AsyncStorage.clear();
    const { core, device, getStatus } = await connectAs('MED', STAGE_ID);
    const server = createModelServer(device);

    for (const step of steps) {
      server[step.action](step);
      await advanceClock();
    }
    server.subscribe();
    while (server.hasPending()) {
      server.deliverMessage();
      server.deliverResponse({ index: 0 });
      await advanceClock();
    }
    const { incidents } = core.openEvent.store.getState();
    const status = getStatus();
    core.disposeCore();

    expect(sortById(incidents)).toEqual(sortById(server.listVisible()));
    expect(status).toBe('connected');
  });
  await fc.assert(property, { numRuns: 100 });
});
