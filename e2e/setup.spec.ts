import type { Page } from '@playwright/test';

import { getRoutePosition } from '../dev/standIns/routePosition';
import { unwrap } from '../src/services/api/client';
import { colors } from '../src/theme';
import { createEmail, readSignInCode, signIn } from './support/accounts';
import { clearStage } from './support/clearance';
import { expect, test } from './support/fixtures';
import { Rally } from './support/rally';
import { fileReport, getBoardRow, getButton, waitForKm } from './support/reporting';
import {
  createInvite,
  openEventSetup,
  openTab,
  pickGpx,
  STAGE_GPX,
  THREE_ROUTES_GPX,
  WAYPOINTS_GPX,
} from './support/setup';

/** Signs a new user in and returns the email address. */
async function signUp(page: Page, displayName: string) {
  const email = createEmail();
  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await readSignInCode(email));
  await page.getByLabel('Name or call sign').fill(displayName);
  await getButton(page, 'Continue').click();
  return email;
}

async function fetchOnlyRoute(email: string) {
  const { api } = await signIn(email);
  const eventId = (await unwrap(api.GET('/events')))[0]!.id;
  const stages = await unwrap(
    api.GET('/events/{eventId}/stages', { params: { path: { eventId } } }),
  );
  const params = { path: { stageId: stages[0]!.id } };
  return (await unwrap(api.GET('/stages/{stageId}/route', { params }))).routePoints;
}

test('a new organiser sets up a rally, and a new crew’s report reaches the board', async ({
  openPhone,
}) => {
  const hq = await openPhone();
  const hqEmail = await signUp(hq.page, 'Race control');
  await getButton(hq.page, /Create an event/).click();
  await hq.page.getByLabel('Event name').fill('Ronde du Condroz');
  await getButton(hq.page, 'Create event').click();
  await getButton(hq.page, 'Add stage').click();
  await pickGpx(hq, STAGE_GPX);
  await expect(hq.page.getByLabel('Name', { exact: true })).toHaveValue('Mont Rigi');
  await getButton(hq.page, 'Save stage').click();
  await openTab(hq.page, 'Crew');
  const code = await createInvite(hq.page, 'Course crew');

  const position = getRoutePosition(await fetchOnlyRoute(hqEmail), 6800);
  const crew = await openPhone({ position });
  await signUp(crew.page, 'Post 12');
  await crew.page.getByLabel('Invite code').fill(code);
  await getButton(crew.page, 'Join event').click();
  await expect(getButton(hq.page, 'Post 12, Course crew')).toBeVisible();
  await openTab(hq.page, 'Live board');
  await getButton(crew.page, /Ronde du Condroz/).click();
  await getButton(crew.page, /^SS1 Mont Rigi/).click();
  await waitForKm(crew.page, '6.8');
  await fileReport(crew.page);

  await expect(getBoardRow(hq.page, 'km 6.8')).toBeVisible();
});

test('an uploaded GPX file draws its route and shows its length', async ({ openPhone }) => {
  const phone = await openPhone({ rally: await Rally.create(), role: 'HQ' });
  await getButton(phone.page, 'Add stage').click();

  await pickGpx(phone, STAGE_GPX);

  const map = phone.page.getByTestId('route-map');
  await expect(map.locator(`path[stroke="${colors.panel}"]:not([stroke-opacity])`)).toBeVisible();
  await expect(map.getByText('Start')).toBeVisible();
  await expect(map.getByText('Finish')).toBeVisible();
  await expect(phone.page.getByText('14.2 km')).toBeVisible();
});

test('a file without track points is refused and cannot be saved', async ({ openPhone }) => {
  const rally = await Rally.create();
  const phone = await openPhone({ rally, role: 'HQ' });
  await getButton(phone.page, 'Add stage').click();
  await phone.page.getByLabel('Name', { exact: true }).fill('Mont Rigi');

  await pickGpx(phone, WAYPOINTS_GPX);
  await expect(phone.page.getByRole('alert')).toContainText('No track points found');
  await expect(phone.page.getByRole('alert')).toContainText('only waypoints');
  await getButton(phone.page, 'Save stage').click();

  await expect(phone.page.getByText(/^Choose a GPX file/)).toBeVisible();
  expect((await rally.fetchMemberView(rally.hq)).stages).toEqual([]);
});

test('the chosen route replaces a stage’s route in reverse', async ({ rally, openPhone }) => {
  const phone = await openPhone({ rally, role: 'HQ' });
  const { page } = phone;
  await openEventSetup(page);
  await getButton(page, /^Edit SS1/).click();

  await pickGpx(phone, THREE_ROUTES_GPX);
  await page.getByRole('radio', { name: 'La Gleize' }).click();
  await page.getByRole('switch', { name: 'Reverse direction' }).click();
  await getButton(page, 'Save stage').click();

  await expect(getButton(page, 'Edit SS1 Forest 1, 12.0 km')).toBeVisible();
  const params = { path: { stageId: rally.stage.id } };
  const { routePoints } = await unwrap(rally.hq.api.GET('/stages/{stageId}/route', { params }));
  // The file's route runs north.
  expect(routePoints[0]!.lat).toBeGreaterThan(routePoints.at(-1)!.lat);
});

test('another run and a deletion reach a crew live', async ({ rally, openPhone }) => {
  const crew = await openPhone({ rally, role: 'CC' });
  const { page } = await openPhone({ rally, role: 'HQ' });
  await openEventSetup(page);

  await getButton(page, /^Edit SS1/).click();
  await getButton(page, /^Add another run/).click();
  await expect(page.getByText('Same route as SS1')).toBeVisible();
  await getButton(page, 'Save stage').click();
  await expect(getButton(crew.page, 'SS2 Forest 2, 10.0 km, Closed')).toBeVisible();

  await getButton(page, /^Edit SS1/).click();
  await getButton(page, 'Delete stage').click();
  await getButton(page, 'Delete SS1').click();
  await expect(page.getByRole('heading', { name: 'Event setup' })).toBeVisible();
  await expect(getButton(crew.page, /^SS1/)).toBeHidden();
});

test('closing a cleared stage is confirmed and reaches a crew', async ({ rally, openPhone }) => {
  await clearStage(rally);
  const crew = await openPhone({ rally, role: 'CC' });
  const { page } = await openPhone({ rally, role: 'HQ' });
  await openEventSetup(page);

  await page.getByRole('radio', { name: 'SS1 Closed' }).click();
  await expect(getButton(crew.page, /^SS1.*Cleared$/)).toBeVisible();
  await getButton(page, 'Close SS1').click();

  await expect(getButton(crew.page, /^SS1.*Closed$/)).toBeVisible();
});

test('a change of the event reaches a crew live', async ({ rally, openPhone }) => {
  const crew = await openPhone({ rally, role: 'CC' });
  await expect(crew.page.getByText('Connected', { exact: true })).toBeVisible();
  const { page } = await openPhone({ rally, role: 'HQ' });
  await openEventSetup(page);
  await getButton(page, /^Edit event details/).click();

  await page.getByLabel('Event name').fill('Rallye des Crêtes');
  await page.getByLabel('Alert radius in metres').fill('450');
  await getButton(page, 'Save changes').click();

  await expect(crew.page.getByRole('heading', { name: 'Rallye des Crêtes' })).toBeVisible();
  await openTab(crew.page, 'Settings');
  await expect(crew.page.getByText('450 m')).toBeVisible();
});
