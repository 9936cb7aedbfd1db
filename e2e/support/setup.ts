import type { Page } from '@playwright/test';

import { buildGpx, buildRoute } from './gpx';
import type { Phone } from './phone';
import { getButton } from './reporting';

export const STAGE_GPX = buildGpx([{ name: 'Mont Rigi', points: buildRoute(2, 14_200) }]);

export const THREE_ROUTES_GPX = buildGpx([
  { name: 'Wanne', points: buildRoute(1, 8_000) },
  { name: 'La Gleize', points: buildRoute(2, 12_000) },
  { points: buildRoute(3, 5_000) },
]);

export const WAYPOINTS_GPX = '<gpx version="1.1"><wpt lat="50.4" lon="5.9"/></gpx>';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openEventSetup(page: Page) {
  await openTab(page, 'Stages');
  await getButton(page, /^Event setup/).click();
}

export function pickGpx(phone: Phone, content: string | Buffer, fileName = 'stage.gpx') {
  return phone.pickFile(getButton(phone.page, /^Choose GPX file$|Replace$/), fileName, content);
}

/** Creates an invite on the Crew tab and returns its code. */
export async function createInvite(page: Page, roleLabel: string) {
  await getButton(page, 'Invite').click();
  await page.getByRole('radio', { name: roleLabel, exact: true }).click();
  await getButton(page, 'Create invite').click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  const shareButton = getButton(page, /^Share /).first();
  return (await shareButton.getAttribute('aria-label'))!.replace('Share ', '');
}
