import type { Page } from '@playwright/test';

import { createEmail, readSignInCode } from './support/accounts';
import { expect, test } from './support/fixtures';

/** Returns the code that the server sent. */
async function requestCode(page: Page) {
  const email = createEmail();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  return readSignInCode(email);
}

test('a new user signs in with an emailed code and chooses a name', async ({ openPhone }) => {
  const { page } = await openPhone();

  const code = await requestCode(page);
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Name or call sign').fill('Post 12');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Events' })).toBeVisible();
});

test('five wrong codes lock the email, even for the right code', async ({ openPhone }) => {
  const { page } = await openPhone();
  const code = await requestCode(page);
  const wrongCode = code === '000000' ? '111111' : '000000';
  const codeField = page.getByLabel('Sign-in code');

  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await codeField.fill(wrongCode);
    await expect(page.getByRole('alert')).toBeVisible();
  }
  await codeField.fill(code);

  await expect(page.getByText('Too many wrong codes.')).toBeVisible();
});

test('an unreachable server is reported and the request can be repeated', async ({ openPhone }) => {
  const phone = await openPhone({ hasSignal: false });
  const sendButton = phone.page.getByRole('button', { name: 'Send code' });
  await phone.page.getByLabel('Email').fill(createEmail());
  await sendButton.click();
  await expect(phone.page.getByText('Can’t reach server')).toBeVisible();

  await phone.setSignal(true);
  await sendButton.click();

  await expect(phone.page.getByText('Check your email')).toBeVisible();
});
