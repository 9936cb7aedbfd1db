import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A sheet or a screen follows what it covers in the page, so its button is the last match. */
export function getLastButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last();
}

/** Returns the row of the Live board for a report from the course crew at `position`. */
export function getBoardRow(page: Page, position: string) {
  return getButton(page, new RegExp(`SS1 ${position}, reported by Course crew`));
}

/** Waits for the km readout, which needs both a fix and the stage's route. */
export function waitForKm(page: Page, km: string) {
  return expect(page.getByLabel(`${km} km from the start`)).toBeVisible();
}

export async function sendReport(page: Page) {
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Report')).toBeVisible();
}

/** Taps Report, the tiles named in `choices`, and Send. */
export async function fileReport(page: Page, ...choices: string[]) {
  await getButton(page, 'Report').click();
  for (const name of choices) await page.getByRole('radio', { name }).click();
  await sendReport(page);
}

export async function attachPhoto(page: Page) {
  await getButton(page, 'Photo').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await expect(getButton(page, 'Photo attached')).toBeVisible();
}
