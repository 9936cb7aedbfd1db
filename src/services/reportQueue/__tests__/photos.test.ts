import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { REPORT_CONTEXT, startReporting } from './reportingHarness';

test('deletes the file once the photo is delivered', async () => {
  const app = await startReporting();
  await app.fileReport({ hasPhoto: true });

  expect(app.server.incidents).toMatchObject([{ photoKey: 'photo-key' }]);
  expect(app.device.photoStorage.fileNames.size).toBe(0);
});

test('defers a photo while a report is in flight', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['hang'];
  await app.fileReport();
  await app.fileReport({ hasPhoto: true });

  expect(app.server.getPhotoRequests()).toHaveLength(0);
});

test('does not delay a report behind a hanging photo', async () => {
  const app = await startReporting();
  app.server.photoBehavior = 'hang';
  await app.fileReport({ hasPhoto: true });
  await app.fileReport();

  expect(app.server.incidents).toHaveLength(2);
});

test('interrupts a photo for a new report, and sends it again afterwards', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['accept', 'hang'];
  await app.fileReport({ hasPhoto: true });
  await app.fileReport();

  expect(app.server.incidents).toMatchObject([{ photoKey: 'photo-key' }, { photoKey: null }]);
});

test('retries a photo after a restart without sending its report again', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['accept', 'networkError'];
  await app.fileReport({ hasPhoto: true });
  await app.restart();

  expect(app.server.incidents).toMatchObject([{ photoKey: 'photo-key' }]);
  expect(app.server.getReportRequests()).toHaveLength(1);
});

test('keeps a photo queued when a captive portal answers 200', async () => {
  const app = await startReporting();
  app.server.photoBehavior = 'portalJson';
  await app.fileReport({ hasPhoto: true });

  expect(app.getEntries()).toMatchObject([{ kind: 'photo', failure: null }]);
});

test('lets a slow photo continue when the socket reconnects', async () => {
  const app = await startReporting();
  app.server.photoBehavior = 'hang';
  await app.fileReport({ hasPhoto: true });
  app.emitSocketReady();
  await advanceClock();

  expect(app.server.getPhotoRequests()).toHaveLength(1);
});

test('delivers the report and fails the photo when its file is gone', async () => {
  const app = await startReporting();
  app.device.photoStorage.openPhoto.mockResolvedValue(null);
  await app.fileReport({ hasPhoto: true });

  expect(app.server.incidents).toHaveLength(1);
  expect(app.getEntries()).toMatchObject([{ kind: 'photo', failure: { code: 'photo_missing' } }]);
});

test('skips the photo of a repeated report whose incident already has one', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['lostResponse'];
  await app.fileReport({ hasPhoto: true });
  app.server.incidents[0]!.photoKey = 'photo-key';
  await advanceClock(5_000);

  expect(app.server.getPhotoRequests()).toEqual([]);
  expect(app.getEntries()).toEqual([]);
});

test('uploads a photo that is added to a delivered incident', async () => {
  const app = await startReporting();
  await app.fileReport();
  const fileName = await app.device.photoStorage.savePhoto('uri');
  await app.reportQueue.addPhoto(app.server.incidents[0]!, REPORT_CONTEXT, fileName);
  await advanceClock();

  expect(app.server.incidents).toMatchObject([{ photoKey: 'photo-key' }]);
});

test('replaces a refused photo with a new one', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['accept', 'invalid', 'hang'];
  await app.fileReport({ hasPhoto: true });
  const photoFileName = await app.device.photoStorage.savePhoto('uri');
  await app.reportQueue.addPhoto(app.server.incidents[0]!, REPORT_CONTEXT, photoFileName);

  expect(app.getEntries()).toMatchObject([{ photoFileName, failure: null }]);
});
