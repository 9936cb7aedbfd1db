import { readSignInCode } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, test as base } from './support/fixtures';
import type { Phone } from './support/phone';
import {
  attachPhoto,
  fileReport,
  getBoardRow,
  getButton,
  sendReport,
  waitForKm,
} from './support/reporting';

const test = base.extend<{ crew: Phone }>({
  crew: async ({ rally, openPhone }, provide) => {
    const crew = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 3.4 });
    await waitForKm(crew.page, '3.4');
    await provide(crew);
  },
});

test('Report then Send shows on HQ’s board with its km and severity 2', async ({
  rally,
  crew,
  openPhone,
}) => {
  const hq = await openPhone({ rally, role: 'HQ' });
  await expect(hq.page.getByText('Connected').first()).toBeVisible();

  await getButton(crew.page, 'Report').click();
  await getButton(crew.page, 'Send').click();

  await expect(getBoardRow(hq.page, 'km 3.4')).toHaveAccessibleName(/Serious/, { timeout: 3_000 });
});

test('the reporter sees Delivered, then Seen by HQ', async ({ rally, crew, openPhone }) => {
  await fileReport(crew.page);
  await expect(getButton(crew.page, /Delivered/)).toBeVisible();

  const hq = await openPhone({ rally, role: 'HQ' });
  await getBoardRow(hq.page, 'km 3.4').click();

  await expect(getButton(crew.page, /Seen by HQ/)).toBeVisible();
});

test('two reports filed without signal each arrive once', async ({ rally, crew }) => {
  await crew.setSignal(false);
  await fileReport(crew.page, 'Debris');
  await fileReport(crew.page, 'Spectators');
  await expect(getButton(crew.page, /2 queued/)).toBeVisible();

  await crew.setSignal(true);

  await expect(getButton(crew.page, /Delivered/)).toBeVisible();
  const incidents = await rally.fetchIncidents();
  expect(incidents.map(({ type }) => type).sort()).toEqual(['debris', 'spectator']);
});

test('HQ’s detail view shows an attached photo', async ({ rally, crew, openPhone }) => {
  await getButton(crew.page, 'Report').click();
  await attachPhoto(crew.page);
  await sendReport(crew.page);

  const hq = await openPhone({ rally, role: 'HQ' });
  await getBoardRow(hq.page, 'km 3.4').click();

  const photo = hq.page.getByRole('img', { name: 'Incident photo' });
  await expect(photo).toBeVisible();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});

test('a double tap on Send files one report and opens no other', async ({ rally, crew }) => {
  await getButton(crew.page, 'Report').click();
  await getButton(crew.page, 'Send').dblclick({ delay: 40 });

  await expect(getButton(crew.page, /Delivered/)).toBeVisible();
  await expect(getButton(crew.page, 'Send')).toBeHidden();
  expect(await rally.fetchIncidents()).toHaveLength(1);
});

test('a double tap on Use photo does not send the report', async ({ crew }) => {
  await getButton(crew.page, 'Report').click();
  await getButton(crew.page, 'Photo').click();
  await getButton(crew.page, 'Take photo').click();
  await getButton(crew.page, 'Use photo').dblclick({ delay: 80 });

  await getButton(crew.page, 'Photo attached').click();
  await expect(getButton(crew.page, 'Retake')).toBeVisible();
});

test('a draft survives a restart with the km of its tap', async ({ rally, crew }) => {
  await getButton(crew.page, 'Report').click();
  await crew.page.getByRole('textbox', { name: 'Note' }).fill('Tree across the road');
  await crew.standAt(6);

  await crew.restart();
  await getButton(crew.page, /Unfinished report/).click();
  await sendReport(crew.page);

  await expect
    .poll(() => rally.fetchIncidents())
    .toMatchObject([
      { note: 'Tree across the road', distanceFromStartM: expect.closeTo(3400, -1) },
    ]);
});

test('a km typed without signal or GPS is pinned on the route', async ({ rally, openPhone }) => {
  const crew = await openPhone({ rally, role: 'CC', stage: rally.stage });
  await expect(crew.page.getByText('Start', { exact: true })).toBeVisible();
  await crew.setSignal(false);
  await getButton(crew.page, 'Report').click();
  await crew.page.getByRole('textbox', { name: 'Km from the start' }).fill('3,4');
  await sendReport(crew.page);
  await expect(getButton(crew.page, 'Other, Serious, km 3.4, Queued')).toBeVisible();

  await crew.setSignal(true);

  await expect
    .poll(() => rally.fetchIncidents())
    .toMatchObject([{ distanceFromStartM: 3400, isDistanceTyped: true, lat: expect.any(Number) }]);
});

test('a lost response and a restart leave one incident with one photo', async ({ rally, crew }) => {
  await crew.page.route(`${API_URL}/incidents`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getButton(crew.page, 'Report').click();
  await attachPhoto(crew.page);
  await sendReport(crew.page);
  await expect(getButton(crew.page, /1 queued/)).toBeVisible();
  await expect.poll(() => rally.fetchIncidents()).toMatchObject([{ photoKey: null }]);

  await crew.page.unrouteAll({ behavior: 'wait' });
  await crew.restart();

  await expect
    .poll(() => rally.fetchIncidents())
    .toMatchObject([{ photoKey: expect.any(String), version: 2 }]);
});

test('queued reports arrive after the session ends and the same user signs in', async ({
  rally,
  crew,
}) => {
  const { api, user } = await rally.getMember('CC');
  await crew.setSignal(false);
  await fileReport(crew.page);
  await fileReport(crew.page);
  await api.POST('/auth/sign-out');

  await crew.setSignal(true);
  await crew.page.getByLabel('Email').fill(user.email);
  await getButton(crew.page, 'Send code').click();
  await expect(crew.page.getByText('Check your email')).toBeVisible();
  expect(await rally.fetchIncidents()).toEqual([]);
  await crew.page.getByLabel('Sign-in code').fill(await readSignInCode(user.email));

  await expect
    .poll(() => rally.fetchIncidents())
    .toMatchObject([{ reporterId: user.id }, { reporterId: user.id }]);
});

test('a report from a phone whose clock is years wrong has its true age at HQ', async ({
  rally,
  openPhone,
}) => {
  const crew = await openPhone({
    rally,
    role: 'CC',
    stage: rally.stage,
    km: 3.4,
    beforeLaunch: ({ page }) => page.clock.setSystemTime('2019-06-01T08:00:00Z'),
  });
  await waitForKm(crew.page, '3.4');
  await fileReport(crew.page);

  const hq = await openPhone({ rally, role: 'HQ' });

  await expect(getBoardRow(hq.page, 'km 3.4')).toHaveAccessibleName(/just now/);
});
