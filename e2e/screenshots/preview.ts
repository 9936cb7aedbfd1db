import { PREVIEW_URL } from '../support/addresses';
import { expect, test } from '../support/fixtures';
import { captureScreenshot } from '../support/screenshot';

test('the development panel', async ({ demoRally, openPhone }) => {
  const { page } = await openPhone({ rally: demoRally, role: '00', stage: demoRally.stages[2] });
  await page.setViewportSize({ width: 1280, height: 920 });
  await page.goto(PREVIEW_URL);
  await page.getByRole('slider').fill('5100');
  await expect(page.frameLocator('iframe').getByLabel('5.1 km from the start')).toBeVisible();
  await captureScreenshot(page, 'wide-window');

  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreenshot(page, 'narrow-window');
  await page.getByRole('button', { name: 'Dev', exact: true }).click();
  await captureScreenshot(page, 'narrow-window-open');
});
