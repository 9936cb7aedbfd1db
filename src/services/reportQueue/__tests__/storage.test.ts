import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { summarizeQueue } from '../queueSummary';
import { startReporting } from './reportingHarness';

const STORAGE_KEY = 'report-queue/user-1/client-1';

// Phones hold values of this shape. Never edit it: add a constant for each new format.
const FORMAT_1_REPORT = `{"formatVersion":1,"record":{"kind":"report","id":"client-1",
  "userId":"user-1","eventId":"event-1","stageLabel":"SS1 Forest","timezone":"Europe/Brussels",
  "attemptCount":3,"failure":null,"photoFileName":null,"payload":{"clientId":"client-1",
  "stageId":"stage-1","createdAt":"2027-03-13T09:42:07.000Z","lat":50.03,"lng":5,"accuracyM":5,
  "heading":42,"distanceFromStartM":3400,"isDistanceTyped":false,"isLowAccuracy":false,
  "isOffRoute":false,"severity":3,"type":"crash","isHazard":true,"carNumber":"27","note":null}}}`;

test('opens and delivers a report stored in format 1', async () => {
  const app = await startReporting();
  app.disk.items.set(STORAGE_KEY, FORMAT_1_REPORT);
  await app.restart();

  expect(app.server.incidents).toMatchObject([JSON.parse(FORMAT_1_REPORT).record.payload]);
});

test.each([
  ['truncated JSON', FORMAT_1_REPORT.slice(0, 80)],
  ['a newer format', FORMAT_1_REPORT.replace('"formatVersion":1', '"formatVersion":2')],
  ['no record', '{"formatVersion":1}'],
])('keeps a value with %s and counts it as failed', async (_, value) => {
  const app = await startReporting();
  app.disk.items.set(STORAGE_KEY, value);
  await app.restart();

  expect(summarizeQueue(app.reportQueue.store.getState()).failedCount).toBe(1);
  expect(app.disk.items.get(STORAGE_KEY)).toBe(value);
});

test('delivers the reports beside an unreadable value', async () => {
  const app = await startReporting();
  app.disk.items.set('report-queue/user-1/client-0', '{');
  app.disk.items.set(STORAGE_KEY, FORMAT_1_REPORT);
  await app.restart();

  expect(app.server.incidents).toHaveLength(1);
});

test.each(['getAllKeys', 'getItem'] as const)(
  'reads storage again at the next flush after %s failed',
  async (operation) => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(console, 'error').mockImplementation();
    const app = await startReporting();
    app.disk.items.set(STORAGE_KEY, FORMAT_1_REPORT);
    app.disk.failingOperations.add(operation);
    await app.restart();
    expect(app.server.incidents).toHaveLength(0);

    app.disk.failingOperations.clear();
    app.emitSocketReady();
    await advanceClock();
    expect(app.server.incidents).toHaveLength(1);
  },
);

describe('when storage is full', () => {
  async function startWithFullStorage() {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await startReporting();
    app.disk.failingOperations.add('setItem');
    return app;
  }

  test('the report is still uploaded', async () => {
    const app = await startWithFullStorage();
    await app.fileReport();

    expect(app.server.incidents).toHaveLength(1);
  });

  test('the report is marked as unstored until a later write succeeds', async () => {
    const app = await startWithFullStorage();
    app.device.setSignal(false);
    const id = await app.fileReport();
    expect(app.reportQueue.store.getState().unstoredIds).toEqual([id]);

    app.disk.failingOperations.clear();
    await advanceClock(5_000);
    expect(app.reportQueue.store.getState().unstoredIds).toEqual([]);
    expect(app.disk.getKeys('report-queue')).toHaveLength(1);
  });
});
