import { unwrap } from '../src/services/api/client';
import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';

const INVITE_LIFETIME_MS = 2000;

test('a new user joins with a code and sees the event with the assigned role', async ({
  openPhone,
  rally,
}) => {
  const { code } = await rally.createInvite('MED');
  const { page } = await openPhone({ account: await createAccount() });
  await expect(page.getByText('You need an invitation')).toBeVisible();

  await page.getByLabel('Invite code').fill(`${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await page.getByRole('button', { name: 'Join event' }).click();

  await expect(page.getByRole('button', { name: rally.event.name })).toContainText('Medical');
});

test('an expired code shows "Invite invalid" and grants no membership', async ({
  openPhone,
  rally,
}) => {
  const account = await createAccount();
  const expiresAtMs = Date.now() + INVITE_LIFETIME_MS;
  const { code } = await rally.createInvite('CC', new Date(expiresAtMs));
  const { page } = await openPhone({ account });
  await page.getByLabel('Invite code').fill(code);
  await expect.poll(Date.now).toBeGreaterThan(expiresAtMs);

  await page.getByRole('button', { name: 'Join event' }).click();

  await expect(page.getByText('Invite invalid')).toBeVisible();
  expect(await unwrap(account.api.GET('/events'))).toEqual([]);
});

test('Medical sees an incident under "Assigned to you" from assignment to resolution', async ({
  openPhone,
  rally,
}) => {
  const incident = await rally.fileIncident({ type: 'crash', km: 6.8 });
  const { page } = await openPhone({ rally, role: 'MED' });
  const assignment = page.getByRole('button', { name: /Crash.*SS1 km 6\.8/ });
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await expect(assignment).toBeHidden();

  await rally.assignIncident(incident, 'MED');
  await expect(page.getByRole('heading', { name: 'Assigned to you', exact: true })).toBeVisible();
  await expect(assignment).toBeVisible();

  await rally.resolveIncident(incident);
  await expect(assignment).toBeHidden();
});
