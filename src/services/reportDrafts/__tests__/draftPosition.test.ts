import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { type ReportingApp, startReporting } from '../../reportQueue/__tests__/reportingHarness';

async function sendDraft(app: ReportingApp, draftId: string) {
  app.reportDrafts.send(draftId);
  await advanceClock();
  return app.server.getReportRequests()[0]?.body;
}

test('files the position and the time of the tap, whatever fix follows', async () => {
  const app = await startReporting();
  app.emitPosition(5100, { heading: 42 });
  const createdAt = new Date().toISOString();
  const draftId = app.tapReport();
  await advanceClock(1_000);
  app.emitPosition(5130, { heading: 90 });

  expect(await sendDraft(app, draftId)).toMatchObject({
    createdAt,
    distanceFromStartM: 5100,
    routeVersion: 1,
    heading: 42,
    accuracyM: 5,
    isLowAccuracy: false,
  });
});

test('takes the first fix that arrives within 5 s of a tap without one', async () => {
  const app = await startReporting();
  const draftId = app.tapReport();
  await advanceClock(3_000);
  app.emitPosition(2000);
  app.emitPosition(2030);

  expect(await sendDraft(app, draftId)).toMatchObject({ distanceFromStartM: 2000 });
});

test('stops waiting for a fix after 5 s', async () => {
  const app = await startReporting();
  app.tapReport();
  await advanceClock(5_000);
  app.emitPosition(2000);

  expect(app.getDrafts()).toMatchObject([{ isAwaitingFix: false, position: null }]);
});

test('ignores a late fix when timers were paused', async () => {
  const app = await startReporting();
  app.tapReport();
  jest.setSystemTime(Date.now() + 30_000);
  app.emitPosition(2000);

  expect(app.getDrafts()).toMatchObject([{ isAwaitingFix: false, position: null }]);
});

test('sends without coordinates, and without waiting, when there is no fix', async () => {
  const app = await startReporting();

  expect(await sendDraft(app, app.tapReport())).toMatchObject({ lat: null, lng: null });
});

test.each([
  { ageMs: 10_000, expected: { distanceFromStartM: 2000, isLowAccuracy: false } },
  { ageMs: 10_001, expected: { distanceFromStartM: 2000, isLowAccuracy: true } },
  { ageMs: 60_000, expected: { distanceFromStartM: 2000, isLowAccuracy: true } },
  { ageMs: 60_001, expected: { distanceFromStartM: null, lat: null } },
])('files $expected for a last fix that is $ageMs ms old', async ({ ageMs, expected }) => {
  const app = await startReporting();
  app.emitPosition(2000, { timestampMs: Date.now() - ageMs });

  expect(await sendDraft(app, app.tapReport())).toMatchObject(expected);
});

test('does not file a fix whose age is unknown because the clock was set back', async () => {
  const app = await startReporting();
  app.emitPosition(2000);
  await advanceClock(5 * 60_000);
  jest.setSystemTime(Date.now() - 60 * 60_000);

  expect(await sendDraft(app, app.tapReport())).toMatchObject({ distanceFromStartM: null });
});

test('replaces an old fix with a current one that arrives during the wait', async () => {
  const app = await startReporting();
  app.emitPosition(2000, { timestampMs: Date.now() - 30_000 });
  const draftId = app.tapReport();
  app.emitPosition(2600);

  expect(await sendDraft(app, draftId)).toMatchObject({
    distanceFromStartM: 2600,
    isLowAccuracy: false,
  });
});

test.each([
  { accuracyM: 50, isLowAccuracy: false },
  { accuracyM: 51, isLowAccuracy: true },
])('sets isLowAccuracy to $isLowAccuracy at $accuracyM m', async (expected) => {
  const app = await startReporting();
  app.emitPosition(2000, { accuracyM: expected.accuracyM });

  expect(await sendDraft(app, app.tapReport())).toMatchObject(expected);
});

test.each([
  { accuracyM: 0, heading: null },
  { accuracyM: -1, heading: -1 },
  { accuracyM: NaN, heading: 720 },
])('files accuracy $accuracyM and heading $heading as unknown', async (fix) => {
  const app = await startReporting();
  app.emitPosition(2000, fix);

  expect(await sendDraft(app, app.tapReport())).toMatchObject({
    accuracyM: null,
    heading: null,
    distanceFromStartM: 2000,
  });
});

test('takes no position that was measured on another stage', async () => {
  const app = await startReporting();
  app.emitPosition(2000);
  app.trackerStore.setState({ stageId: 'stage-2' });

  expect(await sendDraft(app, app.tapReport())).toMatchObject({ distanceFromStartM: null });
});

test('takes no position for a radio call', async () => {
  const app = await startReporting();
  app.emitPosition(2000);
  const draftId = app.tapReport({ isRadioCall: true });
  app.emitPosition(2000);

  expect(await sendDraft(app, draftId)).toMatchObject({ lat: null, distanceFromStartM: null });
});

test('files a typed km in place of the fix', async () => {
  const app = await startReporting();
  app.emitPosition(2000);
  await app.fileReport({ typedKm: '3,4' });

  expect(app.server.incidents).toMatchObject([
    { distanceFromStartM: 3400, isDistanceTyped: true, lat: null, accuracyM: null },
  ]);
});
