import { expect, test } from './support/fixtures';
import type { Phone } from './support/phone';
import { getButton } from './support/reporting';

const CRASH = { km: 5, severity: 3, type: 'crash' } as const;

function getCrashPin(phone: Phone, status: 'Open' | 'Resolved') {
  return getButton(phone.page, `Crash, Critical, km 5.0, ${status}`);
}

function getHazardBanner({ page }: Phone) {
  return page.getByText(/^Crash in \d+ m$/);
}

test('approaching a hazard alerts once, also across a restart', async ({ rally, openPhone }) => {
  await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: '000', stage: rally.stage, km: 4.4 });
  await expect(getCrashPin(phone, 'Open')).toBeVisible();

  await phone.driveTo(4.75);
  await expect(getHazardBanner(phone)).toHaveText('Crash in 250 m');
  expect(await phone.getPlayedSounds()).toEqual(['hazard']);
  expect(await phone.getVibrations()).toEqual(['hazard']);

  await phone.driveTo(4.4);
  await expect(getHazardBanner(phone)).toBeHidden();
  await phone.restart();
  await expect(getCrashPin(phone, 'Open')).toBeVisible();
  await phone.driveTo(4.75);
  await expect(getHazardBanner(phone)).toBeVisible();
  expect(await phone.getPlayedSounds()).toEqual([]);
});

test('a hazard that HQ resolves turns grey and no longer alerts', async ({ rally, openPhone }) => {
  const incident = await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: '00', stage: rally.stage, km: 4.4 });
  await expect(getCrashPin(phone, 'Open')).toBeVisible();

  await rally.resolveIncident(incident);
  await expect(getCrashPin(phone, 'Resolved').getByTestId('pin-resolved')).toBeVisible({
    timeout: 3000,
  });
  await phone.driveTo(4.9);

  await expect(phone.page.getByLabel('4.9 km from the start')).toBeVisible();
  await expect(getHazardBanner(phone)).toBeHidden();
  expect(await phone.getPlayedSounds()).toEqual([]);
});

test('a hazard resolved while offline stops on reconnect', async ({ rally, openPhone }) => {
  const incident = await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: '000', stage: rally.stage, km: 4.4 });
  await expect(getCrashPin(phone, 'Open')).toBeVisible();
  await phone.setSignal(false);
  await rally.resolveIncident(incident);
  await phone.driveTo(4.75);
  await expect(getHazardBanner(phone)).toBeVisible();

  await phone.setSignal(true);

  await expect(getCrashPin(phone, 'Resolved')).toBeVisible();
  await expect(getHazardBanner(phone)).toBeHidden();
});

test('a start without signal reopens the last stage and alerts', async ({ rally, openPhone }) => {
  const incident = await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: '000', km: 4.4 });
  await getButton(phone.page, /Forest 1/).click();
  await expect(getCrashPin(phone, 'Open')).toBeVisible();
  // The cache is written with a delay.
  await phone.page.waitForFunction((id) => localStorage.queryCache.includes(id), incident.id);

  await phone.setSignal(false);
  await phone.restart();

  await expect(phone.page.getByLabel('4.4 km from the start')).toBeVisible();
  await expect(phone.page.getByText('Hazards may be missing')).toBeVisible();
  await phone.driveTo(4.75);
  await expect(getHazardBanner(phone)).toBeVisible();
});

test('Medical sees another stage’s incident only once assigned', async ({ rally, openPhone }) => {
  const secondStage = await rally.addStage();
  const crash = await rally.fileIncident(CRASH);
  await rally.fileIncident({ km: 7, type: 'spectator' });
  await rally.fileIncident({ stage: secondStage, km: 2, type: 'debris' });
  const phone = await openPhone({ rally, role: 'MED', stage: secondStage, km: 1 });

  await getButton(phone.page, 'Incidents, 1 unresolved').click();
  await expect(getButton(phone.page, /^Debris/)).toBeVisible();
  await expect(getButton(phone.page, /^(Crash|Spectators)/)).toHaveCount(0);

  await rally.assignIncident(crash, 'MED');
  await getButton(phone.page, 'Back').click();
  await getButton(phone.page, 'Back').click();
  await expect(getButton(phone.page, /^Crash/)).toBeVisible();
  await expect(getButton(phone.page, /^Spectators/)).toHaveCount(0);
});

test('dragging the map ends following until it is recentred', async ({ rally, openPhone }) => {
  const phone = await openPhone({ rally, role: '000', stage: rally.stage, km: 3 });
  await expect(phone.page.getByLabel('3.0 km from the start')).toBeVisible();
  await phone.driveTo(3.1);
  await expect(getButton(phone.page, 'Show the whole stage')).toBeVisible();
  const marker = phone.page.getByRole('img', { name: 'Your position' });
  const followedBox = await marker.boundingBox();

  await phone.page.mouse.move(60, 350);
  await phone.page.mouse.down();
  await phone.page.mouse.move(160, 450, { steps: 5 });
  await phone.page.mouse.up();
  expect(await marker.boundingBox()).not.toEqual(followedBox);

  await getButton(phone.page, 'Follow my position').click();
  await expect.poll(() => marker.boundingBox()).toEqual(followedBox);
});

test('Report works while a first-run hint is open', async ({ rally, openPhone }) => {
  const preferences = { hasSeenHints: false };
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 3, preferences });
  const report = await getButton(phone.page, 'Report').first().boundingBox();
  await expect(phone.page.getByText('Report in two taps')).toBeVisible();

  await phone.page.mouse.click(report!.x + report!.width / 2, report!.y + report!.height / 2);
  await getButton(phone.page, 'Send').click();

  await expect.poll(() => rally.fetchIncidents()).toMatchObject([{ distanceFromStartM: 3000 }]);
  await expect(phone.page.getByText('Report in two taps')).toBeHidden();
});

test('skipped hints are stored as seen', async ({ rally, openPhone }) => {
  const preferences = { hasSeenHints: false };
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 3, preferences });

  await getButton(phone.page, 'Skip').click();

  await expect(phone.page.getByText('Report in two taps')).toBeHidden();
  const stored = await phone.page.evaluate(() => JSON.parse(localStorage.preferences));
  expect(stored.state.hasSeenHints).toBe(true);
});

test('an alert ends the first-run hints', async ({ rally, openPhone }) => {
  const preferences = { hasSeenHints: false };
  const phone = await openPhone({ rally, role: 'MED', stage: rally.stage, km: 3, preferences });
  const hint = phone.page.getByText('Report in two taps');
  await expect(hint).toBeVisible();

  await rally.assignIncident(await rally.fileIncident(CRASH), 'MED');

  await expect(hint).toBeHidden();
});

test('a hazard reaches a locked phone as a notification', async ({ rally, openPhone }) => {
  await rally.fileIncident(CRASH);
  const phone = await openPhone({ rally, role: '000', stage: rally.stage, km: 4.4 });
  await expect(getCrashPin(phone, 'Open')).toBeVisible();

  await phone.setLocked(true);
  await phone.driveTo(4.75);

  expect(await phone.getOutputs()).toMatchObject([
    { kind: 'notification', text: expect.stringMatching(/^Crash in/) },
  ]);
});

test('banners leave Report free on a small phone', async ({ rally, openPhone }) => {
  await rally.fileIncident(CRASH);
  await rally.fileIncident({ ...CRASH, km: null });
  const permissions = { notifications: 'denied' } as const;
  const { stage } = rally;
  const phone = await openPhone({ rally, role: '000', stage, km: 4.4, permissions, size: 'small' });
  await expect(getButton(phone.page, 'Incidents, 2 unresolved')).toBeVisible();
  await phone.setSignal(false);
  await phone.driveTo(4.75);

  await expect(getHazardBanner(phone)).toBeInViewport({ ratio: 1 });
  await expect(getButton(phone.page, 'Report')).toBeInViewport({ ratio: 1 });
  await getButton(phone.page, 'Report').click();
  await expect(getButton(phone.page, 'Send')).toBeVisible();
});
