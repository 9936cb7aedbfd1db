import { createAccount } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/reporting';
import { createInvite, openEventSetup, openTab, pickGpx, STAGE_GPX } from './support/setup';

test('a revoked member returns to Events with an explanation', async ({ rally, openPhone }) => {
  const crew = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 2 });
  await expect(getButton(crew.page, 'Report')).toBeVisible();
  const { page } = await openPhone({ rally, role: 'HQ' });
  await openTab(page, 'Crew');

  await getButton(page, 'Course crew, Course crew').click();
  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke access').click();

  await expect(crew.page.getByRole('heading', { name: 'Events' })).toBeVisible();
  await expect(crew.page.getByText(`You’re no longer in ${rally.event.name}`)).toBeVisible();
  await expect(getButton(page, 'Course crew, Course crew · revoked')).toBeVisible();
});

test('a copied code no longer works once it is revoked', async ({ rally, openPhone }) => {
  const { page } = await openPhone({ rally, role: 'HQ' });
  await openTab(page, 'Crew');
  const code = await createInvite(page, 'Recovery');
  await getButton(page, `Copy ${code}`).click();
  await expect(getButton(page, `Copied ${code}`)).toBeVisible();
  const copiedCode = await page.evaluate(() => navigator.clipboard.readText());

  await getButton(page, `Revoke ${code}`).click();
  await getButton(page, 'Revoke invite').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  expect(copiedCode).toBe(code);
  const { api } = await createAccount();
  await expect(api.POST('/invites/redeem', { body: { code } })).rejects.toMatchObject({
    code: 'invite_invalid',
  });
});

test('an HQ who is demoted in an unsaved form returns to the stages', async ({
  rally,
  openPhone,
}) => {
  const account = await rally.addMember('HQ', await createAccount('Deputy'));
  const deputy = await openPhone({ rally, account });
  await openEventSetup(deputy.page);
  await getButton(deputy.page, 'Add stage').click();
  await pickGpx(deputy, STAGE_GPX);
  await expect(deputy.page.getByText('14.2 km')).toBeVisible();
  const { page } = await openPhone({ rally, role: 'HQ' });
  await openTab(page, 'Crew');

  await getButton(page, 'Deputy, Headquarters').click();
  await page.getByRole('radio', { name: 'Timing crew' }).click();
  await getButton(page, 'Save role').click();

  await expect(getButton(deputy.page, /^SS1 Forest 1/)).toBeVisible();
  await expect(deputy.page.getByRole('tab', { name: 'Crew' })).toBeHidden();
});
