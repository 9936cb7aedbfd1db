import { PREVIEW_URL } from '../support/addresses';
import { test } from '../support/fixtures';

test('development preview', async ({ page, context, watchErrors }) => {
  watchErrors(context);
  await page.setViewportSize({ width: 1280, height: 920 });
  await page.goto(PREVIEW_URL);
  await page.getByRole('button', { name: 'CC', exact: true }).click();
  await page.waitForTimeout(5000);
  await page.screenshot({ path: 'screenshots/preview/panel.png' });
});
