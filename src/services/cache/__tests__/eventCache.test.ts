import {
  buildEvent,
  buildIncident,
  buildStage,
} from '../../../../__integration__/support/factories';
import { connectAs, installTestHooks } from '../../__tests__/coreFixture';

installTestHooks();

async function applyMessages(...messages) {
  const { core } = await connectAs('MED');
  messages.forEach(([type, data]) => core.eventCache.applyMessage({ type, data }));
  return core.openEvent.store.getState();
}

test('keeps the higher version when an older response arrives late', async () => {
  const resolved = buildIncident({ status: 'resolved', version: 3 });
  const { incidents } = await applyMessages(
    ['incident.updated', resolved],
    ['incident.updated', buildIncident({ status: 'acknowledged', version: 2 })],
  );
  expect(incidents).toEqual([resolved]);
});

test('does not bring back a removed incident with a late response', async () => {
  const { incidents } = await applyMessages(
    ['incident.removed', { id: 'incident-1', version: 3 }],
    ['incident.updated', buildIncident({ version: 2 })],
  );
  expect(incidents).toEqual([]);
});

test('ignores an incident of another event', async () => {
  const { incidents } = await applyMessages([
    'incident.created',
    buildIncident({ eventId: 'event-2' }),
  ]);
  expect(incidents).toEqual([]);
});

test('restores a deleted stage that returns with a higher version', async () => {
  const { stages } = await applyMessages(
    ['stage.removed', { id: 'stage-1', version: 2 }],
    ['stage.updated', buildStage({ version: 3 })],
  );
  expect(stages).toEqual([buildStage({ version: 3 })]);
});

test('keeps the role of the user when the event changes', async () => {
  const { role: _role, ...data } = buildEvent({ alertRadiusM: 500, version: 2 });
  const { event } = await applyMessages(['event.updated', data]);
  expect(event).toMatchObject({ role: 'MED', alertRadiusM: 500 });
});
