import { expect, test } from '../support/fixtures';
import { ALL_SIZES, type Phone } from '../support/phone';
import { getLastButton } from '../support/reporting';

const CRASH = {
  km: 6.8,
  severity: 3,
  type: 'crash',
  carNumber: '27',
  note: 'Car on its roof after the bridge, left side. Crew is out.',
} as const;

function pressButton({ page }: Phone, name: string | RegExp) {
  return getLastButton(page, name).click();
}

test('headquarters', async ({ rally, openPhone }) => {
  await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: 'HQ' });
  await pressButton(phone, /^Crash.*reported by/);
  await pressButton(phone, 'Assign');
  await phone.capture('assign');
  await pressButton(phone, 'Assign to Medical');
  await phone.capture('hq', ALL_SIZES);

  await pressButton(phone, 'Resolve');
  const releaseRequests = await phone.holdRequests('POST /incidents/:id/resolve');
  await pressButton(phone, 'Resolve incident');
  await phone.capture('resolve-pending');
  releaseRequests();
  await phone.capture('resolved');

  await phone.setSignal(false);
  await pressButton(phone, 'Reopen');
  await phone.capture('offline-failure');
});

test('medical', async ({ rally, openPhone }) => {
  await rally.assignIncident(await rally.fileIncident(CRASH), 'MED');
  const phone = await openPhone({ rally, role: 'MED' });
  await pressButton(phone, /^Crash.*reported by/);
  await phone.capture('medical');
  await pressButton(phone, 'Acknowledge');
  await phone.capture('medical-acknowledged');
});

test('a late report without a position, with long text and no history', async ({
  rally,
  openPhone,
}) => {
  await rally.fileIncident({
    km: null,
    type: 'spectator',
    carNumber: '12345678',
    note: 'About forty people stand on the outside of the fast left after the farm. '.repeat(3),
    createdAt: new Date(Date.now() - 13 * 60_000).toISOString(),
  });
  const phone = await openPhone({ rally, role: 'SC' });
  await phone.failRequests('GET /incidents/:id');
  await pressButton(phone, /^Spectators.*reported by/);
  await phone.capture('late', ['phone', 'small']);
});

test('the reporter adds a photo', async ({ rally, openPhone }) => {
  await rally.fileIncident({
    ...CRASH,
    role: 'CC',
    accuracyM: 80,
    isLowAccuracy: true,
    isOffRoute: true,
  });
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 6.5 });
  await pressButton(phone, /^Crash · car 27, Critical/);
  await phone.capture('reporter');

  const releaseRequests = await phone.holdRequests('PUT /incidents/:id/photo');
  await pressButton(phone, 'Add a photo');
  await pressButton(phone, 'Take photo');
  await pressButton(phone, 'Use photo');
  await phone.capture('photo-queued');
  const restoreRequests = await phone.failRequests('GET /incidents/:id/photo');
  releaseRequests();
  await expect(phone.page.getByText('Can’t load the photo')).toBeVisible();
  await phone.capture('photo-error');
  restoreRequests();
  await pressButton(phone, 'Retry the photo');
  await phone.capture('photo');
  await pressButton(phone, 'View the photo full screen');
  await phone.capture('photo-full-screen');
});

test('an incident that is not cached', async ({ rally, openPhone }) => {
  const { id: incidentId } = await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: 'CC' });
  await expect(phone.page.getByText('Forest 1')).toBeVisible();
  await phone.failRequests('GET /incidents/:id');
  const releaseRequests = await phone.holdRequests('GET /incidents/:id');
  await phone.openNotification({ kind: 'incident', title: 'Crash', body: '', incidentId });
  await phone.capture('loading');
  releaseRequests();
  await phone.capture('error');
});
