import { createAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';

test('after a render error', async ({ openPhone }) => {
  const phone = await openPhone({
    account: await createAccount(),
    async beforeLaunch({ page }) {
      // React logs the error that the boundary catches, which would fail the test.
      await page.addInitScript(() =>
        Object.defineProperty(console, 'error', { get: () => () => {}, set: () => {} }),
      );
      // Events throws while it renders events that have no dates.
      await page.route(`${API_URL}/events`, (route) =>
        route.fulfill({ json: [{ id: 'first' }, { id: 'second' }] }),
      );
    },
  });
  await phone.page.getByRole('button', { name: 'Restart' }).waitFor();
  await phone.capture('crash', ['phone', 'small']);
});
