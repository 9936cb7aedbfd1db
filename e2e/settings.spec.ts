import { unwrap } from '../src/services/api/client';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

test('the alert radius follows a change by HQ', async ({ openPhone, rally }) => {
  const { page } = await openPhone({ rally, role: 'CC' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('300 m')).toBeVisible();

  const body = { alertRadiusM: 500 };
  await rally.hq.api.PATCH('/events/{eventId}', { ...rally.eventParams, body });

  await expect(page.getByText('500 m')).toBeVisible();
});

test('a new name is stored on the server', async ({ openPhone }) => {
  const account = await createAccount();
  const { page } = await openPhone({ account });
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: account.user.email }).click();
  await page.getByLabel('Name or call sign').fill('Ambulance 2');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Ambulance 2' })).toBeVisible();
  expect(await unwrap(account.api.GET('/me'))).toMatchObject({ displayName: 'Ambulance 2' });
});

test('sign-out without signal warns about a queued report', async ({ openPhone, rally }) => {
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 2 });
  const { page } = phone;
  await expect(page.getByText('Connected', { exact: true }).last()).toBeVisible();
  await phone.setSignal(false);
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 report not sent yet')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
