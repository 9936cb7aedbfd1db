import { createAccount, createEmail } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';

test('email and code', async ({ openPhone }) => {
  const phone = await openPhone({ hasSignal: false });
  const { page } = phone;
  const sendButton = page.getByRole('button', { name: 'Send code' });
  await sendButton.waitFor();
  await phone.capture('email', ALL_SIZES);

  await page.getByLabel('Email').fill(createEmail());
  await sendButton.click();
  await phone.capture('unreachable');

  await phone.setSignal(true);
  const releaseRequests = await phone.holdRequests('POST /auth/request');
  await sendButton.click();
  await phone.capture('sending');
  releaseRequests();

  const codeField = page.getByLabel('Sign-in code');
  await codeField.fill('481');
  await phone.capture('code', ['phone', 'small']);

  await phone.failRequests('POST /auth/verify', { status: 401, code: 'invalid_code' });
  await codeField.fill('481516');
  await phone.capture('wrong-code');

  await phone.failRequests('POST /auth/verify', { status: 429, code: 'sign_in_locked' });
  await codeField.fill('481517');
  await phone.capture('locked');
});

test('name', async ({ openPhone }) => {
  const phone = await openPhone({ account: await createAccount(null) });
  await phone.page.getByLabel('Name or call sign').waitFor();
  await phone.capture('name', ['phone', 'small']);
});

test('expired session', async ({ openPhone }) => {
  const account = await createAccount();
  await account.api.POST('/auth/sign-out');
  const phone = await openPhone({ account });
  await expect(phone.page.getByText('You were signed out')).toBeVisible();
  await phone.capture('expired');
});

test('crew guide', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.page.goto(`${API_URL}/help`);
  await phone.capture('crew-guide');
  await phone.page.getByRole('heading', { name: 'Pick the severity' }).evaluate((heading) => {
    heading.scrollIntoView();
  });
  await phone.capture('crew-guide-scrolled');
});
