import type { Locator, Page } from '@playwright/test';

import { colors } from '../src/theme';
import { expect, test } from './support/fixtures';
import { getLastButton } from './support/reporting';

function getRows(page: Page) {
  return page.getByTestId('board-list').getByRole('button', { name: /reported by/ });
}

async function chooseFilter(page: Page, filterName: string, optionName: string) {
  await getLastButton(page, new RegExp(`^${filterName} filter`)).click();
  await page.getByRole('radio', { name: optionName }).click();
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

test('the list sorts by unresolved, then severity, then newest', async ({ rally, openPhone }) => {
  await rally.resolveIncident(await rally.fileIncident({ type: 'crash', severity: 3 }));
  await rally.fileIncident({ type: 'debris' });
  await rally.fileIncident({ type: 'medical', severity: 3 });
  await rally.fileIncident({ type: 'other', severity: 1, km: null });
  const { page } = await openPhone({ rally, role: 'HQ' });
  await expect(getRows(page)).toHaveCount(4);

  await rally.fileIncident({ type: 'spectator' });

  await expect(getRows(page)).toContainText(['Medical', 'Spectators', 'Debris', 'Other', 'Crash']);
});

test('filters narrow the list but let a new Critical incident through', async ({
  rally,
  openPhone,
}) => {
  const secondStage = await rally.addStage();
  await rally.fileIncident({ type: 'debris' });
  await rally.fileIncident({ stage: secondStage, type: 'spectator' });
  await rally.fileIncident({ stage: secondStage, type: 'other', severity: 1 });
  await rally.resolveIncident(await rally.fileIncident({ stage: secondStage, type: 'blockage' }));
  const { page } = await openPhone({ rally, role: 'SC' });

  await chooseFilter(page, 'Stage', 'SS2 Forest 2');
  await expect(getRows(page)).toHaveText([/Spectators/, /Other/, /Blockage/]);
  await chooseFilter(page, 'Status', 'Unresolved');
  await expect(getRows(page)).toHaveText([/Spectators/, /Other/]);
  await chooseFilter(page, 'Severity', 'Minor');
  await expect(getRows(page)).toHaveText([/Other/]);

  await rally.fileIncident({ type: 'crash', severity: 3 });
  await expect(getRows(page)).toHaveText([/Crash/, /Other/]);
  await expect(getLastButton(page, 'Crash, Critical, km 5.0, Open')).toBeInViewport();
});

test('an incident is assigned, acknowledged, resolved and reopened across phones', async ({
  rally,
  openPhone,
}) => {
  await rally.fileIncident({ type: 'blockage' });
  const { page: hq } = await openPhone({ rally, role: 'HQ' });
  const { page: recovery } = await openPhone({ rally, role: 'REC' });

  await getRows(hq).click();
  await getLastButton(hq, 'Assign').click();
  await getLastButton(hq, 'Assign to Recovery').click();
  await expect(hq.getByText('Waiting for Recovery')).toBeVisible();

  await getLastButton(recovery, /^Blockage.*reported by/).click();
  await getLastButton(recovery, 'Acknowledge').click();
  await expect(hq.getByText('Acknowledged by Recovery')).toBeVisible();

  await getLastButton(hq, 'Resolve').click();
  await expect(recovery.getByText('Resolved by HQ')).toBeVisible();

  await getLastButton(hq, 'Reopen').click();
  await expect(recovery.getByRole('listitem')).toContainText([
    'Reported',
    'Seen by HQ',
    'Assigned to Recovery',
    'Acknowledged by Recovery',
    'Resolved by HQ',
    'Reopened by HQ',
  ]);
});

test('the reporter’s pin turns grey within 3 s of HQ resolving it', async ({
  rally,
  openPhone,
}) => {
  await rally.fileIncident({ role: 'CC', type: 'debris' });
  const { page: crew } = await openPhone({ rally, role: 'CC', stage: rally.stage, km: 4.7 });
  const { page: hq } = await openPhone({ rally, role: 'HQ' });
  await expect(crew.getByTestId('pin-unresolved')).toBeVisible();

  await getRows(hq).click();
  await getLastButton(hq, 'Resolve').click();

  const greyShape = crew.getByTestId('pin-resolved').locator(`path[fill="${colors.resolved}"]`);
  await expect(greyShape).toBeVisible({ timeout: 3000 });
});

test('a new Critical incident scrolls into view', async ({ rally, openPhone }) => {
  await Promise.all(Array.from({ length: 12 }, () => rally.fileIncident()));
  const { page } = await openPhone({ rally, role: 'HQ', size: 'small' });
  await getRows(page).nth(9).scrollIntoViewIfNeeded();

  await rally.fileIncident({ type: 'crash', severity: 3 });

  await expect(getRows(page).filter({ hasText: 'Crash' })).toBeInViewport({ ratio: 0.9 });
});

test('each of two overlapping pins can be opened', async ({ rally, openPhone }) => {
  await rally.fileIncident({ type: 'crash', severity: 3 });
  await rally.fileIncident({ type: 'debris', note: 'Bumper on the racing line' });
  const { page } = await openPhone({ rally, role: 'HQ' });

  await getLastButton(page, /^Crash, Critical.*and 1 other$/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Debris/ })
    .click();

  await expect(page.getByText('Bumper on the racing line')).toBeVisible();
});

test('a pinch separates pins that overlap', async ({ rally, openPhone }) => {
  await rally.fileIncident({ km: 5 });
  await rally.fileIncident({ km: 5.6 });
  const { page } = await openPhone({ rally, role: 'HQ' });
  await expect(getLastButton(page, 'SS1')).toBeVisible();
  const { x, y } = await getCenter(getLastButton(page, /and 1 other$/));
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type: 'touchStart' | 'touchMove', radius: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [-radius, radius].map((offset, id) => ({ id, x: x + offset, y })),
    });

  await sendTouches('touchStart', 28);
  for (let radius = 30; radius <= 150; radius += 10) await sendTouches('touchMove', radius);

  await expect(page.getByTestId('pin-unresolved')).toHaveCount(2);
});

test('a drag that starts on a pin pans the map until it is reset', async ({ rally, openPhone }) => {
  await rally.fileIncident();
  const { page } = await openPhone({ rally, role: 'HQ', size: 'tablet' });
  const pin = page.getByTestId('pin-unresolved');
  await expect(getLastButton(page, 'SS1')).toBeVisible();
  const start = await getCenter(pin);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 150, start.y, { steps: 30 });
  expect((await getCenter(pin)).x).toBeLessThan(start.x - 100);
  await page.mouse.up();

  await getLastButton(page, 'Show the whole map').click();
  await expect.poll(() => getCenter(pin)).toEqual(start);
});
