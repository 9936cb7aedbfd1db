import * as fc from 'fast-check';

import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { type Behavior, BEHAVIORS } from './incidentServer';
import { type ReportingApp, startReporting } from './reportingHarness';

const USER_IDS = ['user-1', 'user-2'];
const STORAGE_LATENCY_MS = 5;

type FiledReport = { clientId: string; userId: string; hasPhoto: boolean };

const behaviorArbitrary = fc.constantFrom(...(Object.keys(BEHAVIORS) as Behavior[]));

const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ action: fc.constant('file'), hasPhoto: fc.boolean() }) },
  // The shortest waits end between a storage write and the request that follows it.
  {
    weight: 3,
    arbitrary: fc.record({
      action: fc.constant('wait'),
      durationMs: fc.constantFrom(1, 5, 10, 5_000, 70_000),
    }),
  },
  fc.record({ action: fc.constant('setSignal'), hasSignal: fc.boolean() }),
  fc.record({ action: fc.constant('signIn'), userId: fc.constantFrom(...USER_IDS) }),
  fc.record({ action: fc.constantFrom('restart', 'reconnect', 'retry') }),
);

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function fileReport(app: ReportingApp, hasPhoto: boolean): Promise<FiledReport[]> {
  const userId = app.getUserId();
  if (!userId) return [];
  const clientId = app.tapReport();
  if (hasPhoto) app.reportDrafts.setPhoto(clientId, await app.device.photoStorage.savePhoto('uri'));
  // No user taps Send sooner than one write after Report.
  await advanceClock(STORAGE_LATENCY_MS);
  app.reportDrafts.send(clientId);
  return [{ clientId, userId, hasPhoto }];
}

async function runSteps(
  behaviors: Behavior[],
  steps: Step[],
  assertInvariant: typeof expectNoneLost,
) {
  const app = await startReporting({ storageLatencyMs: STORAGE_LATENCY_MS });
  const reports: FiledReport[] = [];
  app.server.nextBehaviors = [...behaviors];
  for (const step of steps) {
    if (step.action === 'file') reports.push(...(await fileReport(app, step.hasPhoto)));
    if (step.action === 'wait') await advanceClock(step.durationMs);
    if (step.action === 'setSignal') app.device.setSignal(step.hasSignal);
    if (step.action === 'signIn') await app.signIn(step.userId);
    if (step.action === 'reconnect') app.emitSocketReady();
    if (step.action === 'retry') app.reportQueue.requeue(() => true);
    if (step.action === 'restart') {
      await app.restart();
      await advanceClock(2 * STORAGE_LATENCY_MS);
    }
    assertInvariant(app, reports);
  }
  return { app, reports };
}

function expectNoneLost(app: ReportingApp, reports: FiledReport[]) {
  const visibleIds = [...app.getEntries(), ...app.getDrafts()].map(({ id }) => id);
  for (const { clientId, userId } of reports) {
    const stored = app.server.incidents.filter((incident) => incident.clientId === clientId);
    if (stored.length === 0) expect(visibleIds).toContain(clientId);
    else expect(stored).toMatchObject([{ reporterId: userId }]);
  }
}

/** Restores the network, and has each user send and retry whatever the app still shows. */
async function recoverFromFaults(app: ReportingApp) {
  app.server.nextBehaviors = [];
  app.device.setSignal(true);
  await advanceClock(130_000);
  for (const userId of USER_IDS) {
    await app.signIn(userId);
    app.getDrafts().forEach(({ id }) => app.reportDrafts.send(id));
    app.reportQueue.requeue(() => true);
    await advanceClock(130_000);
  }
}

const scenarioArbitraries = [
  fc.array(behaviorArbitrary, { maxLength: 30, size: 'max' }),
  fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
] as const;

test('each report is stored once under its author, or stays visible on the phone', () =>
  fc.assert(
    fc.asyncProperty(...scenarioArbitraries, async (behaviors, steps) => {
      await runSteps(behaviors, steps, expectNoneLost);
    }),
    { numRuns: 100 },
  ));

test('each report and photo arrives, and the phone empties, once the faults end', () =>
  fc.assert(
    fc.asyncProperty(...scenarioArbitraries, async (behaviors, steps) => {
      const { app, reports } = await runSteps(behaviors, steps, () => {});
      await recoverFromFaults(app);

      const storedReports = app.server.incidents.map(({ clientId, reporterId, photoKey }) => ({
        clientId,
        userId: reporterId,
        hasPhoto: photoKey !== null,
      }));
      expect(new Set(storedReports)).toEqual(new Set(reports));
      expect(app.disk.getKeys('report-')).toEqual([]);
    }),
    { numRuns: 100 },
  ));
