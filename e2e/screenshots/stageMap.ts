import { clearStage } from '../support/clearance';
import { expect, test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';
import type { Rally } from '../support/rally';
import { fileReport, getButton } from '../support/reporting';

const PHONE_SIZES = ALL_SIZES.filter((size) => size !== 'tablet');

async function fileIncidents(rally: Rally) {
  await rally.resolveIncident(await rally.fileIncident({ role: 'TC', km: 2.4, severity: 1 }));
  await rally.fileIncident({ km: 6.8, severity: 3, type: 'crash', carNumber: '27' });
  await rally.fileIncident({ km: 8.9, type: 'debris' });
}

test('driving a stage', async ({ rally, openPhone }) => {
  await fileIncidents(rally);
  const phone = await openPhone({ rally, role: '000', stage: rally.stage, km: 5.1 });
  await expect(getButton(phone.page, 'Incidents, 2 unresolved')).toBeVisible();
  await phone.capture('standing', ALL_SIZES);

  await phone.driveTo(6.55);
  await phone.capture('hazard', ALL_SIZES);

  await phone.setSignal(false);
  await fileReport(phone.page, 'Critical');
  await phone.setPermissions({ notifications: 'denied' });
  await phone.capture('hazard-offline', PHONE_SIZES);

  await getButton(phone.page, /^Incidents/).click();
  await phone.capture('incidents-offline', PHONE_SIZES);
});

test('position states', async ({ rally, openPhone }) => {
  const stage = await rally.addStage({ number: 14, name: 'Saint-Léger-les-Mélèzes – La Bâtie' });
  const permissions = { notifications: 'undetermined' } as const;
  const phone = await openPhone({ rally, role: 'CC', stage, permissions });
  await expect(phone.page.getByText('Finding you')).toBeVisible();
  await phone.capture('no-fix', PHONE_SIZES);

  await phone.setPermissions({ notifications: 'granted' });
  await phone.standAt(3.2, { accuracyM: 120 });
  await phone.capture('weak-gps', PHONE_SIZES);

  await phone.setState({ position: null });
  await expect(phone.page.getByText('GPS lost')).toBeVisible({ timeout: 15_000 });
  await phone.capture('gps-lost');

  await phone.standAt(4, { stage: rally.stage });
  await phone.capture('off-route', PHONE_SIZES);
});

test('location permission', async ({ rally, openPhone }) => {
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage });
  for (const location of ['undetermined', 'denied', 'approximate'] as const) {
    await phone.setPermissions({ location });
    await phone.capture(`location-${location}`, PHONE_SIZES);
  }
});

test('data that has not loaded', async ({ rally, openPhone }) => {
  const options = { rally, role: 'CC', stage: rally.stage, km: 2 } as const;
  const loadingPhone = await openPhone({
    ...options,
    beforeLaunch: (phone) => phone.holdRequests('GET /:collection/:id/(incidents|snapshot)'),
  });
  await expect(loadingPhone.page.getByText('Loading incidents')).toBeVisible();
  await loadingPhone.capture('loading');
  await getButton(loadingPhone.page, 'Incidents').click();
  await loadingPhone.capture('incidents-loading');

  const offlinePhone = await openPhone({ ...options, hasSignal: false });
  await expect(offlinePhone.page.getByText('Incidents not loaded')).toBeVisible();
  await offlinePhone.capture('not-loaded', PHONE_SIZES);
  await getButton(offlinePhone.page, 'Incidents').click();
  await offlinePhone.capture('incidents-error');
});

test('a cleared stage', async ({ rally, openPhone }) => {
  await clearStage(rally);
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 4.2 });
  await expect(phone.page.getByRole('alert').getByText('cars may start')).toBeVisible();
  await phone.capture('cleared', PHONE_SIZES);

  await phone.setSignal(false);
  await phone.capture('cleared-offline');

  await phone.setSignal(true);
  await rally.fileIncident({ km: null, severity: 3, type: 'crash' });
  await expect(phone.page.getByRole('alert').getByText('Cars may be running')).toBeVisible();
  await phone.capture('not-clear', PHONE_SIZES);
});

test('a removed stage', async ({ rally, openPhone }) => {
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 2 });
  await expect(phone.page.getByLabel('2.0 km from the start')).toBeVisible();
  await rally.hq.api.DELETE('/stages/{stageId}', { params: { path: { stageId: rally.stage.id } } });
  await expect(phone.page.getByText('HQ removed this stage')).toBeVisible();
  await phone.capture('removed');
});

test('the incident list', async ({ rally, openPhone }) => {
  const phone = await openPhone({ rally, role: 'HQ', stage: rally.stage, km: 1 });
  await getButton(phone.page, 'Incidents').click();
  await phone.capture('incidents-empty');

  await fileIncidents(rally);
  await rally.fileIncident({ km: null, type: 'spectator' });
  await phone.capture('incidents-hq', ALL_SIZES);
});

test('first-run hints', async ({ rally, openPhone }) => {
  await fileIncidents(rally);
  for (const size of PHONE_SIZES) {
    const preferences = { hasSeenHints: false };
    const phone = await openPhone({
      rally,
      role: 'CC',
      stage: rally.stage,
      km: 5,
      preferences,
      size,
    });
    for (const [index, buttonName] of ['Next', 'Next', 'Done'].entries()) {
      await expect(getButton(phone.page, buttonName)).toBeVisible();
      await phone.capture(`hint-${index + 1}`);
      await getButton(phone.page, buttonName).click();
    }
  }
});

test('the demo rally', async ({ demoRally, openPhone }) => {
  const stage = demoRally.stages.find(({ number }) => number === 3);
  const phone = await openPhone({ rally: demoRally, role: '000', stage, km: 5.1 });
  await expect(getButton(phone.page, /unresolved$/)).toBeVisible();
  await phone.driveTo(6.55);
  await phone.capture('demo-following');
  await getButton(phone.page, 'Show the whole stage').click();
  await phone.capture('demo-overview');
  await phone.standAt(10.9, { accuracyM: 120 });
  await phone.capture('demo-widest-readout', PHONE_SIZES);
});
