import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { startReporting } from '../../reportQueue/__tests__/reportingHarness';
import { DEFAULT_FIELDS } from '../draftRules';

test('files a report of severity 2 and type other by default', async () => {
  const app = await startReporting();
  await app.fileReport();

  expect(app.server.incidents).toMatchObject([{ severity: 2, type: 'other', isHazard: false }]);
});

test('files one report when Send is tapped twice', async () => {
  const app = await startReporting();
  const draftId = await app.fileReport();
  app.reportDrafts.send(draftId);
  await advanceClock();

  expect(app.server.getReportRequests()).toHaveLength(1);
});

test('offers a draft again after a process kill, as it was left', async () => {
  const app = await startReporting();
  app.emitPosition(5100);
  const draftId = app.tapReport();
  app.reportDrafts.setFields(draftId, { ...DEFAULT_FIELDS, severity: 3, note: 'On its roof' });
  app.reportDrafts.setPhoto(draftId, 'photo.jpg');
  await advanceClock();
  const expectedDrafts = app.getDrafts();
  await app.restart();

  expect(app.getDrafts()).toEqual(expectedDrafts);
});

test('keeps a recovered draft when a new report is filed', async () => {
  const app = await startReporting();
  const id = app.tapReport();
  await advanceClock();
  await app.restart();
  await app.fileReport();

  expect(app.getDrafts()).toMatchObject([{ id }]);
});

test('does not offer a draft whose report reached the queue before the kill', async () => {
  const app = await startReporting({ storageLatencyMs: 5 });
  app.device.setSignal(false);
  const id = await app.fileReport();
  await advanceClock(5);
  expect(app.disk.getKeys('report-draft')).toHaveLength(1);
  await app.restart();
  await advanceClock(50);

  expect(app.getDrafts()).toEqual([]);
  expect(app.getEntries()).toMatchObject([{ id }]);
});

test('does not offer a draft whose report is delivered while the drafts are read', async () => {
  const app = await startReporting({ storageLatencyMs: 5 });
  app.device.setSignal(false);
  await app.fileReport();
  await advanceClock(5);
  app.device.setSignal(true);
  await app.restart();
  await advanceClock(50);

  expect(app.server.incidents).toHaveLength(1);
  expect(app.getDrafts()).toEqual([]);
});

test('offers the draft again when its report could not be stored', async () => {
  const app = await startReporting();
  app.device.setSignal(false);
  const id = app.tapReport();
  await advanceClock();
  app.disk.failingOperations.add('setItem');
  app.reportDrafts.send(id);
  await advanceClock();
  app.disk.failingOperations.clear();
  await app.restart();

  expect(app.getDrafts()).toMatchObject([{ id }]);
});

test('does not offer a draft whose report was delivered without being stored', async () => {
  const app = await startReporting();
  const id = app.tapReport();
  await advanceClock();
  app.disk.failingOperations.add('setItem');
  app.reportDrafts.send(id);
  await advanceClock();
  await app.restart();

  expect(app.getDrafts()).toEqual([]);
});

test('offers a draft once the storage can be read again', async () => {
  const app = await startReporting();
  const id = app.tapReport();
  await advanceClock();
  app.disk.failingOperations.add('getAllKeys');
  await app.restart();

  app.disk.failingOperations.clear();
  app.reportQueue.flush();
  await advanceClock();

  expect(app.getDrafts()).toMatchObject([{ id }]);
});

test('deletes the previous photo on a retake', async () => {
  const app = await startReporting();
  const draftId = app.tapReport();
  app.reportDrafts.setPhoto(draftId, 'first.jpg');
  app.reportDrafts.setPhoto(draftId, 'second.jpg');

  expect(app.device.photoStorage.deletePhoto.mock.calls).toEqual([['first.jpg']]);
});

test('leaves nothing of a discarded draft', async () => {
  const app = await startReporting();
  const draftId = app.tapReport();
  app.reportDrafts.setPhoto(draftId, await app.device.photoStorage.savePhoto('uri'));
  app.reportDrafts.discard(draftId);
  await advanceClock(10_000);

  expect(app.disk.getKeys('report-')).toEqual([]);
  expect(app.device.photoStorage.fileNames.size).toBe(0);
});

test('removes the characters that the server would refuse from a note', async () => {
  const app = await startReporting();
  await app.fileReport({ note: ' Fire 🔥\0 spreading \uD83D' });

  expect(app.server.incidents).toMatchObject([{ note: 'Fire 🔥 spreading' }]);
});
