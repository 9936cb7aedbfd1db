import { buildEvent } from '../../../../__integration__/support/factories';
import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { startReporting } from './reportingHarness';

describe('delivery', () => {
  test('removes a confirmed report from memory and storage', async () => {
    const app = await startReporting();
    const clientId = await app.fileReport();

    expect(app.server.incidents).toMatchObject([{ clientId }]);
    expect(app.getEntries()).toEqual([]);
    expect(app.disk.getKeys('report-')).toEqual([]);
  });

  test('stores a report before it uploads it', async () => {
    const app = await startReporting({ storageLatencyMs: 50 });
    await app.fileReport();
    expect(app.server.getReportRequests()).toHaveLength(0);

    await advanceClock(50);
    expect(app.server.getReportRequests()).toHaveLength(1);
  });

  test('adds the delivered incident to the cache', async () => {
    const app = await startReporting();
    const { queryKey } = app.core.queries.incidents(buildEvent(), 'stage-1');
    app.core.queryClient.setQueryData(queryKey, []);
    const clientId = await app.fileReport();

    expect(app.core.queryClient.getQueryData(queryKey)).toMatchObject([{ clientId }]);
  });

  test('fails the first of three reports on 422 and delivers the other two', async () => {
    const app = await startReporting();
    app.device.setSignal(false);
    const refusedId = await app.fileReport({ severity: 3 });
    const otherIds = [await app.fileReport(), await app.fileReport({ severity: 1 })];
    app.server.nextBehaviors = ['invalid'];
    app.device.setSignal(true);
    await advanceClock();

    expect(app.server.incidents.map(({ clientId }) => clientId)).toEqual(otherIds);
    expect(app.getEntries()).toMatchObject([{ id: refusedId, failure: { code: 'invalid_input' } }]);
  });

  test.each(['portalHtml', 'portalJson', 'proxyForbidden', 'serverError', 'rateLimited'] as const)(
    'keeps a report queued after %s',
    async (behavior) => {
      const app = await startReporting();
      app.server.reportBehavior = behavior;
      const id = await app.fileReport();

      expect(app.getEntries()).toMatchObject([{ id, attemptCount: 1, failure: null }]);
    },
  );

  test('stores one incident and sends its photo once after a lost response and a restart', async () => {
    const app = await startReporting();
    app.server.nextBehaviors = ['lostResponse'];
    const clientId = await app.fileReport({ hasPhoto: true });
    await app.restart();
    await advanceClock(120_000);

    expect(app.server.incidents).toMatchObject([{ clientId, photoKey: 'photo-key' }]);
    expect(app.server.getPhotoRequests()).toHaveLength(1);
  });

  test('delivers a report that is added during a flush, and the one in progress', async () => {
    const app = await startReporting({ storageLatencyMs: 5 });
    app.device.setSignal(false);
    const firstId = await app.fileReport();
    await advanceClock(20);
    app.device.setSignal(true);
    const secondId = await app.fileReport();
    await advanceClock(20);

    expect(app.server.incidents.map(({ clientId }) => clientId)).toEqual([firstId, secondId]);
    expect(app.disk.getKeys('report-')).toEqual([]);
  });

  test('sends the highest severity first', async () => {
    const app = await startReporting();
    app.device.setSignal(false);
    for (const severity of [1, 3, 2] as const) await app.fileReport({ severity });
    app.device.setSignal(true);
    await advanceClock();

    expect(app.server.incidents.map(({ severity }) => severity)).toEqual([3, 2, 1]);
  });

  test('sends the time of the tap and of the attempt from a clock that is years wrong', async () => {
    const app = await startReporting();
    jest.setSystemTime(new Date('2001-01-01T00:00:00Z'));
    app.server.nextBehaviors = ['networkError'];
    await app.fileReport();
    await advanceClock(5_000);

    expect(app.server.getReportRequests()[1]?.body).toMatchObject({
      createdAt: '2001-01-01T00:00:00.000Z',
      sentAt: '2001-01-01T00:00:05.000Z',
    });
  });
});

describe('a failed report', () => {
  async function startWithFailedReport() {
    const app = await startReporting();
    app.server.nextBehaviors = ['invalid'];
    await app.fileReport({ hasPhoto: true });
    return app;
  }

  test('is not retried on its own, even after a restart', async () => {
    const app = await startWithFailedReport();
    await app.restart();
    await advanceClock(600_000);

    expect(app.server.getReportRequests()).toHaveLength(1);
    expect(app.getEntries()).toMatchObject([{ failure: { status: 422 } }]);
  });

  test('is delivered after a requeue', async () => {
    const app = await startWithFailedReport();
    app.reportQueue.requeue(() => true);
    await advanceClock();

    expect(app.server.incidents).toHaveLength(1);
  });

  test('is discarded together with its photo', async () => {
    const app = await startWithFailedReport();
    await app.reportQueue.discard(app.getEntries()[0]!);

    expect(app.getEntries()).toEqual([]);
    expect(app.disk.getKeys('report-')).toEqual([]);
    expect(app.device.photoStorage.fileNames.size).toBe(0);
  });

  test('cannot be discarded once it is queued again', async () => {
    const app = await startWithFailedReport();
    app.server.reportBehavior = 'hang';
    app.reportQueue.requeue(() => true);
    await app.reportQueue.discard(app.getEntries()[0]!);

    expect(app.getEntries()).toHaveLength(1);
  });
});
