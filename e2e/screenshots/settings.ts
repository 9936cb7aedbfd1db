import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';

test('in an event', async ({ openPhone, demoRally }) => {
  const phone = await openPhone({ rally: demoRally, role: 'CC' });
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await phone.capture('event', ALL_SIZES);

  await phone.page.getByRole('button', { name: '@example' }).click();
  await phone.capture('name');
});

test('without permissions', async ({ openPhone }) => {
  const phone = await openPhone({
    account: await createAccount('Course crew of the hairpin above the quarry, post 12'),
    permissions: { location: 'undetermined', notifications: 'denied', camera: 'denied' },
    preferences: { isSoundEnabled: false },
  });
  await phone.page.getByRole('button', { name: 'Settings' }).click();
  await phone.page.getByRole('button', { name: 'Test the alert' }).click();
  await phone.capture('permissions-denied');

  await phone.page.getByRole('button', { name: 'Location' }).click();
  await phone.capture('permission-explanation', ['phone', 'small']);
});

test('with a queued report', async ({ openPhone, rally }) => {
  const phone = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 2 });
  const { page } = phone;
  await page.getByRole('button', { name: 'Report', exact: true }).click();
  await phone.setSignal(false);
  await page.getByRole('radio', { name: 'Critical' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await phone.capture('queued-on-stage-picker');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await phone.capture('sign-out-warning');
});
