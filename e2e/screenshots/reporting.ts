import type { Page } from '@playwright/test';

import { expect, test as base } from '../support/fixtures';
import { ALL_SIZES, type Phone } from '../support/phone';
import { attachPhoto, fileReport, getButton, sendReport, waitForKm } from '../support/reporting';

const LONG_NOTE =
  'Car on its roof after the second bridge, left side, partly on the racing line. Both crew are out and showing the OK board. Fuel is leaking towards the stream.';

const test = base.extend<{ crew: Phone }>({
  crew: async ({ rally, openPhone }, provide) => {
    const stage = await rally.addStage({ number: 4, name: 'Mont Rigi' });
    const crew = await openPhone({ rally, role: 'CC', stage, km: 5.1 });
    await waitForKm(crew.page, '5.1');
    await provide(crew);
  },
});

const getField = (page: Page, name: string) => page.getByRole('textbox', { name });

test('form', async ({ crew }) => {
  const { page } = crew;
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Debris' }).click();
  await crew.capture('form', ALL_SIZES);

  await page.getByRole('radio', { name: 'Critical' }).click();
  await page.getByRole('radio', { name: 'Crash' }).click();
  await attachPhoto(page);
  await getField(page, 'Car number').fill('27');
  await getField(page, 'Km from the start').fill('6,8');
  await getField(page, 'Note').fill(LONG_NOTE);
  await crew.capture('form-filled', ['phone', 'small']);

  await getField(page, 'Km from the start').fill('68');
  await getButton(page, 'Send').click();
  await crew.capture('form-invalid-km');

  await getButton(page, 'Photo attached').click();
  await crew.capture('form-photo');
  await getButton(page, 'Close').click();
  await getButton(page, 'Close report').click();
  await crew.capture('form-discard');

  await crew.restart();
  await expect(getButton(page, /Unfinished report/)).toBeVisible();
  await crew.capture('banner-unfinished');
});

test('form without GPS or camera', async ({ rally, openPhone }) => {
  const stage = await rally.addStage({ name: 'Saint-Vith – Burg-Reuland Power Stage' });
  const crew = await openPhone({ rally, role: 'CC', stage, permissions: { camera: 'denied' } });
  await getButton(crew.page, 'Report').click();
  await crew.capture('form-awaiting-fix');
  await expect(crew.page.getByText('No GPS position')).toBeVisible();
  await crew.capture('form-no-gps', ['phone', 'small']);

  await getField(crew.page, 'Km from the start').fill('34');
  await getButton(crew.page, 'Send').click();
  await crew.capture('form-no-gps-invalid-km', ['small']);
});

test('form with a weak fix', async ({ crew }) => {
  await crew.standAt(5.1, { accuracyM: 80 });
  await getButton(crew.page, 'Report').click();
  await crew.capture('form-low-accuracy');
});

test('camera', async ({ crew }) => {
  const { page } = crew;
  await crew.setState({ promptAnswer: 'denied' });
  await crew.setPermissions({ camera: 'undetermined' });
  await getButton(page, 'Report').click();
  await getButton(page, 'Photo').click();
  await crew.capture('camera-permission');
  await getButton(page, 'Continue').click();
  await crew.capture('camera-denied');

  await page.route(/scene.*\.svg/, (route) => route.abort());
  await crew.setPermissions({ camera: 'granted' });
  await expect(page.getByText('The camera didn’t start')).toBeVisible();
  await crew.capture('camera-failed');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await crew.capture('camera', ['phone', 'small']);
  await getButton(page, 'Take photo').click();
  await crew.capture('camera-review', ['phone', 'small']);
});

test('delivery banners', async ({ rally, crew }) => {
  const { page } = crew;
  await fileReport(page, 'Debris');
  await crew.capture('banner-delivered');
  const [incident] = await rally.fetchIncidents();
  const path = { incidentId: incident!.id };
  await rally.hq.api.POST('/incidents/{incidentId}/mark-seen', { params: { path } });
  await crew.capture('banner-seen');

  await crew.setSignal(false);
  await crew.standAt(5.7);
  await fileReport(page, 'Minor');
  await crew.standAt(6.2);
  await fileReport(page, 'Spectators');
  await crew.capture('banner-queued');
  await crew.standAt(6.8);
  await fileReport(page, 'Critical', 'Crash');
  await crew.capture('banner-radio', ['phone', 'small']);
});

test('queue', async ({ crew }) => {
  const { page } = crew;
  const acceptPhotos = await crew.failRequests('PUT /incidents/:id/photo');
  await getButton(page, 'Report').click();
  await attachPhoto(page);
  await sendReport(page);
  await expect(getButton(page, /photo to follow/)).toBeVisible();

  const refusal = { status: 422, code: 'invalid_input' };
  const acceptReports = await crew.failRequests('POST /incidents', refusal);
  await fileReport(page, 'Debris');
  await expect(getButton(page, /1 failed/)).toBeVisible();
  await crew.capture('banner-failed');

  await crew.setSignal(false);
  await getButton(page, 'Report').click();
  await page.getByRole('radio', { name: 'Critical' }).click();
  await page.getByRole('radio', { name: 'Crash' }).click();
  await getField(page, 'Car number').fill('27');
  await getField(page, 'Note').fill('On its roof after the bridge. Crew is out.');
  await sendReport(page);
  await getButton(page, /Use the radio/).click();
  await crew.capture('queue', ALL_SIZES);

  await getButton(page, 'Discard').click();
  await crew.capture('queue-discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  acceptReports();
  acceptPhotos();
  await crew.setSignal(true);
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await crew.capture('queue-empty');
});

test('queue with storage faults', async ({ rally, crew }) => {
  const { page } = crew;
  const { user } = await rally.getMember('CC');
  await page.evaluate((key) => localStorage.setItem(key, '{'), `report-queue/${user.id}/damaged`);
  await crew.restart();
  await waitForKm(page, '5.1');
  await crew.setSignal(false);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full');
    };
  });
  await fileReport(page, 'Blockage');
  await crew.capture('banner-unstored');
  await getButton(page, /Not saved/).click();
  await crew.capture('queue-storage-faults');
});
