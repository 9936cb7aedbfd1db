import { buildEvent, USER_ID } from '../../../../__integration__/support/factories';
import { advanceClock } from '../../../../__integration__/support/fakeClock';
import { queryKeys } from '../../../lib/queryKeys';
import { selectUserQueue } from '../queueSummary';
import { getToken } from './incidentServer';
import { startReporting } from './reportingHarness';

const OTHER_USER_ID = 'user-2';

describe('when the token expires with two reports queued', () => {
  async function startWithExpiredToken() {
    const app = await startReporting();
    app.device.setSignal(false);
    await app.fileReport();
    await app.fileReport();
    app.server.reportBehavior = 'expiredToken';
    app.device.setSignal(true);
    await advanceClock();
    app.server.reportBehavior = 'accept';
    expect(app.getUserId()).toBeUndefined();
    return app;
  }

  test('both arrive after the same user signs in', async () => {
    const app = await startWithExpiredToken();
    await app.restart();
    await app.signIn(USER_ID);

    expect(app.server.incidents).toMatchObject([{ reporterId: USER_ID }, { reporterId: USER_ID }]);
  });

  test('neither is sent under another account', async () => {
    const app = await startWithExpiredToken();
    await app.signIn(OTHER_USER_ID);
    await advanceClock(600_000);

    expect(app.server.incidents).toEqual([]);
    expect(app.disk.getKeys(`report-queue/${USER_ID}/`)).toHaveLength(2);
  });

  test('neither is shown to another account', async () => {
    const app = await startWithExpiredToken();

    expect(selectUserQueue(app.reportQueue.store.getState(), OTHER_USER_ID).entries).toEqual([]);
  });
});

test('uses the reporter’s token when the account changes as a request starts', async () => {
  const app = await startReporting();
  app.server.nextBehaviors = ['networkError'];
  await app.fileReport();
  app.reportQueue.flush();
  await app.signIn(OTHER_USER_ID);

  const tokens = app.server.getReportRequests().map(({ headers }) => headers.get('Authorization'));
  expect(new Set(tokens)).toEqual(new Set([`Bearer ${getToken(USER_ID)}`]));
});

test('sends no photo when the account changes while its file is being read', async () => {
  const app = await startReporting();
  app.device.photoStorage.openPhoto.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 100, new Blob(['jpeg']))),
  );
  await app.fileReport({ hasPhoto: true });
  await app.signIn(OTHER_USER_ID);
  await advanceClock(600_000);

  expect(app.server.getPhotoRequests()).toEqual([]);
});

describe('a report that was refused because its author is not a member', () => {
  async function startAsRevokedMember() {
    const app = await startReporting();
    app.device.server.setRoute('GET /events', () => []);
    app.server.nextBehaviors = ['notMember'];
    await app.fileReport();
    expect(app.getEntries()).toMatchObject([{ failure: { code: 'not_member' } }]);
    return app;
  }

  test('is delivered when the event is back in the author’s list', async () => {
    const app = await startAsRevokedMember();
    app.core.queryClient.setQueryData(queryKeys.events(), [buildEvent()]);
    await advanceClock();

    expect(app.server.incidents).toHaveLength(1);
  });

  test('stays failed when the author joins another event', async () => {
    const app = await startAsRevokedMember();
    app.core.queryClient.setQueryData(queryKeys.events(), [buildEvent({ id: 'event-2' })]);
    await advanceClock();

    expect(app.server.getReportRequests()).toHaveLength(1);
  });

  test('is delivered when the author signs in again', async () => {
    const app = await startAsRevokedMember();
    await app.core.session.signOut();
    await app.signIn(USER_ID);

    expect(app.server.incidents).toHaveLength(1);
  });
});
