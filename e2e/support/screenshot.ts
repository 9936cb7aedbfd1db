import { type Page, test } from '@playwright/test';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/scripts/settings';

const ANIMATION_DURATION_MS = 600;

/** Writes screenshots/<test file>/<name>.png. */
export async function captureScreenshot(page: Page, name: string) {
  const area = path.parse(test.info().file).name;
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(PROJECT_DIRECTORY, 'screenshots', area, `${name}.png`) });
}
