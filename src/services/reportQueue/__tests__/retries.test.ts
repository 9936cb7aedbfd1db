import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { type ReportingApp, startReporting } from './reportingHarness';

const TRIGGERS: Record<string, (app: ReportingApp) => unknown> = {
  'the signal returns': (app) => [false, true].forEach(app.device.setSignal),
  'the socket is ready': (app) => app.emitSocketReady(),
  'the app enters the foreground': (app) =>
    [false, true].forEach((isForeground) => app.core.appStatus.store.setState({ isForeground })),
  'another report is filed': (app) => app.fileReport(),
};

test('retries after 5 s, 15 s and then every 60 s', async () => {
  const app = await startReporting();
  app.server.reportBehavior = 'networkError';
  const startMs = Date.now();
  await app.fileReport();
  await advanceClock(200_000);

  const attemptTimes = app.server.getReportRequests().map(({ body }) => Date.parse(body.sentAt));
  expect(attemptTimes.map((timeMs) => (timeMs - startMs) / 1000)).toEqual([0, 5, 20, 80, 140, 200]);
});

test.each(Object.keys(TRIGGERS))('ends the backoff when %s', async (trigger) => {
  const app = await startReporting();
  app.server.nextBehaviors = ['networkError'];
  const clientId = await app.fileReport();
  await TRIGGERS[trigger]!(app);
  await advanceClock();

  expect(app.server.incidents).toContainEqual(expect.objectContaining({ clientId }));
});

test.each(['the signal returns', 'the socket is ready'])(
  'replaces a hanging request when %s',
  async (trigger) => {
    const app = await startReporting();
    app.server.nextBehaviors = ['hang'];
    await app.fileReport();
    TRIGGERS[trigger]!(app);
    await advanceClock();

    expect(app.server.incidents).toHaveLength(1);
    expect(app.getEntries()).toEqual([]);
  },
);

test('does not delay a newer report behind a hanging request', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['hang'];
  await app.fileReport({ severity: 3 });
  const clientId = await app.fileReport({ severity: 1 });

  expect(app.server.incidents).toMatchObject([{ clientId }]);
});

test('retries a hanging request after its timeout and the backoff', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['hang'];
  await app.fileReport();
  await advanceClock(10_000 + 5_000);

  expect(app.server.incidents).toHaveLength(1);
});

test.each([
  { pausedMs: 4_999, expectedCount: 0 },
  { pausedMs: 5_000, expectedCount: 1 },
])(
  'delivers $expectedCount on a position update after timers were paused for $pausedMs ms',
  async ({ pausedMs, expectedCount }) => {
    const app = await startReporting();
    app.server.nextBehaviors = ['networkError'];
    await app.fileReport();
    jest.setSystemTime(Date.now() + pausedMs);
    app.emitPosition(1000);
    await advanceClock();

    expect(app.server.incidents).toHaveLength(expectedCount);
  },
);

test('keeps the backoff when the clock is set back', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['networkError'];
  await app.fileReport();
  jest.setSystemTime(Date.now() - 3_600_000);
  await advanceClock(5_000);

  expect(app.server.incidents).toHaveLength(1);
});
