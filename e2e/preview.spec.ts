import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './support/addresses';
import { expect, test } from './support/fixtures';

async function openPreview(page: Page) {
  await page.goto(PREVIEW_URL);
  return page.frameLocator('iframe');
}

test('the panel signs in one phone and leaves the next one signed out', async ({
  page,
  context,
  watchErrors,
}) => {
  watchErrors(context);
  const app = await openPreview(page);
  await expect(app.getByRole('button', { name: 'Send code' })).toBeVisible();

  await page.getByRole('button', { name: 'TC', exact: true }).click();
  // Without the demo rally, the login is a new user.
  await expect(app.getByRole('heading', { name: /^Events$|What does HQ call you/ })).toBeVisible();

  const [secondPage] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Phone 2' }).click(),
  ]);
  const secondApp = secondPage.frameLocator('iframe');
  await expect(secondApp.getByRole('button', { name: 'Send code' })).toBeVisible();
});

test('the panel moves the phone along the opened stage', async ({ rally, openPhone }) => {
  const { page } = await openPhone({ rally, role: 'CC', size: 'tablet' });
  const app = await openPreview(page);
  await app.getByRole('button', { name: /Forest 1/ }).click();

  await page.getByRole('slider').fill('3400');
  await expect(app.getByLabel('3.4 km from the start')).toBeVisible();

  await page.getByRole('button', { name: '126 km/h' }).click();
  await expect(app.getByLabel('3.5 km from the start')).toBeVisible();
});

test('the panel cuts the signal', async ({ rally, openPhone }) => {
  const { page } = await openPhone({ rally, role: 'CC', size: 'tablet' });
  const app = await openPreview(page);
  await expect(app.getByText('Connected')).toBeVisible();

  await page.getByRole('group', { name: 'Signal' }).getByRole('button', { name: 'Off' }).click();

  await expect(app.getByText('No signal', { exact: true })).toBeVisible();
});
