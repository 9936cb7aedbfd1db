import { expect, test } from '../support/fixtures';
import { buildGpx, buildRoute } from '../support/gpx';
import { ALL_SIZES } from '../support/phone';
import { Rally } from '../support/rally';

const INCIDENTS_ROUTE = 'GET /events/:id/(incidents|snapshot)';

test('a rally day', async ({ demoRally, openPhone }) => {
  const phone = await openPhone({ rally: demoRally, role: 'HQ' });
  const { page } = phone;
  await expect(page.getByTestId('board-list').getByText('Debris').first()).toBeVisible();
  await phone.capture('day', ALL_SIZES);

  await page.getByRole('button', { name: 'Expand the list' }).click();
  await phone.capture('expanded');
  await page.getByRole('button', { name: 'Show the map' }).click();
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await phone.capture('report-stage-choice');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: /^Stage filter/ }).click();
  await page.getByRole('radio', { name: /^SS3/ }).click();
  await phone.capture('stage-filter');
  await page.getByRole('button', { name: /^Severity filter/ }).click();
  await phone.capture('severity-options');
  await page.getByRole('radio', { name: 'Minor' }).click();
  await page.getByRole('button', { name: /^Status filter/ }).click();
  await page.getByRole('radio', { name: 'Acknowledged' }).click();
  await phone.capture('no-match');
});

test('new reports, overlapping pins and long text', async ({ openPhone }) => {
  const rally = await Rally.create({
    name: 'Rallye International des Hautes Fagnes et de l’Amblève',
  });
  await rally.addStage();
  const secondStage = await rally.addStage();
  await rally.addStage({ status: 'closed', gpx: buildGpx([{ points: buildRoute(1) }]) });
  await rally.resolveIncident(await rally.fileIncident({ km: 2.4, severity: 1, role: 'TC' }));
  await rally.fileIncident({ km: 6.7, type: 'debris', role: 'CC' });
  await rally.fileIncident({ stage: secondStage, km: 0, type: 'spectator', carNumber: '12345678' });
  await rally.fileIncident({ km: null, severity: 1, role: 'RACB' });
  const phone = await openPhone({ rally, role: 'HQ' });
  await expect(phone.page.getByText('Connected')).toBeVisible();

  await rally.fileIncident({ km: 6.8, severity: 3, type: 'crash', carNumber: '27' });
  await phone.capture('new-critical', ALL_SIZES);
  await phone.page.getByRole('button', { name: /and 1 other$/ }).click();
  await phone.capture('pin-choice');
  await phone.page.getByRole('button', { name: 'Close', exact: true }).click();
  await phone.setSignal(false);
  await phone.capture('offline');
});

test('no incidents', async ({ rally, openPhone }) => {
  const phone = await openPhone({ rally, role: 'SC' });
  await expect(phone.page.getByText('No incidents reported')).toBeVisible();
  await phone.capture('empty', ['phone', 'small']);
  await phone.setSignal(false);
  await phone.capture('empty-offline');
});

test('no stages', async ({ openPhone }) => {
  const phone = await openPhone({ rally: await Rally.create(), role: 'HQ' });
  await phone.page.getByRole('tab', { name: 'Live board' }).click();
  await expect(phone.page.getByText('Crews can report once you add a stage.')).toBeVisible();
  await phone.capture('no-stages');
});

test('loading', async ({ rally, openPhone }) => {
  const phone = await openPhone({
    rally,
    role: 'HQ',
    beforeLaunch: (launching) =>
      Promise.all([
        launching.holdRequests(INCIDENTS_ROUTE),
        launching.holdRequests('GET /stages/:id/route'),
      ]),
  });
  await expect(phone.page.getByText('Live board').first()).toBeVisible();
  await phone.capture('loading');
});

test('error', async ({ rally, openPhone }) => {
  const phone = await openPhone({
    rally,
    role: 'HQ',
    beforeLaunch: (launching) => launching.failRequests(INCIDENTS_ROUTE),
  });
  await expect(phone.page.getByText('Can’t load the incidents')).toBeVisible();
  await phone.capture('error', ['phone', 'small']);
});
