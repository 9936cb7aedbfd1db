import { createAccount } from '../support/accounts';
import { clearStage } from '../support/clearance';
import { test } from '../support/fixtures';
import { buildGpx, buildRoute } from '../support/gpx';
import { ALL_SIZES } from '../support/phone';
import { Rally } from '../support/rally';
import { getButton } from '../support/reporting';
import {
  openEventSetup,
  pickGpx,
  STAGE_GPX,
  THREE_ROUTES_GPX,
  WAYPOINTS_GPX,
} from '../support/setup';

/** Two segments of one track, 3.5 km apart. */
const GAP_GPX = buildGpx([
  { points: buildRoute(1, 5000) },
  { points: buildRoute(2, 5000) },
]).replace('</trk><trk>', '');

test('new event', async ({ openPhone }) => {
  const phone = await openPhone({ account: await createAccount() });
  const { page } = phone;
  await getButton(page, /Create an event/).click();
  await phone.capture('event-new', ['phone', 'small']);

  await page.getByLabel('Alert radius in metres').fill('20');
  await getButton(page, 'Create event').click();
  await phone.capture('event-invalid');

  const restoreTimezones = await phone.failRequests('GET /timezones');
  await getButton(page, /^Timezone/).click();
  await phone.capture('timezones-error');
  restoreTimezones();
  await getButton(page, 'Retry').click();
  await page.getByLabel('Search timezones').waitFor();
  await phone.capture('timezones');
  await page.getByLabel('Search timezones').fill('buenos');
  await phone.capture('timezones-search', ['small']);
  await page.getByRole('radio').first().click();

  await page.getByLabel('Event name').fill('Rally Argentina');
  await page.getByLabel('Alert radius in metres').fill('300');
  await phone.setSignal(false);
  await getButton(page, 'Create event').click();
  await phone.capture('event-failed');
  await getButton(page, 'Back').click();
  await phone.capture('event-discard');
});

test('event setup', async ({ openPhone, demoRally }) => {
  const phone = await openPhone({ rally: demoRally, role: 'HQ' });
  const { page } = phone;
  await openEventSetup(page);
  await phone.capture('overview', ALL_SIZES);

  await getButton(page, /^Edit event details/).click();
  await phone.capture('event-edit');
  await getButton(page, 'Back').click();

  await getButton(page, /^Edit SS3/).click();
  await phone.capture('stage-in-use');
  await getButton(page, /^Add another run/).click();
  await phone.capture('stage-another-run');
  await getButton(page, 'Back').click();

  await getButton(page, /^Edit SS5/).click();
  await phone.capture('stage-edit', ['phone', 'small']);
  await getButton(page, 'Delete stage').click();
  await phone.capture('stage-delete');
});

test('stage status', async ({ openPhone }) => {
  const rally = await Rally.create({ name: 'Internationale Ostbelgien-Rallye des Hautes Fagnes' });
  await rally.addStage({ name: 'Stavelot – Wanne – Trois-Ponts – Basse-Bodeux' });
  await rally.addStage({ status: 'closed' });
  await clearStage(rally);
  const phone = await openPhone({ rally, role: 'HQ' });
  const { page } = phone;
  await openEventSetup(page);
  await page.getByRole('radio', { name: 'SS1 Closed' }).click();
  await phone.capture('status-confirmation');
  await getButton(page, 'Cancel').click();

  await phone.failRequests('PATCH /stages/:id');
  const releaseRequests = await phone.holdRequests('PATCH /stages/:id');
  await page.getByRole('radio', { name: 'SS2 Live' }).click();
  await phone.capture('status-pending');
  releaseRequests();
  await phone.setSignal(false);
  await phone.capture('status-failed-offline');
});

test('add a stage', async ({ openPhone }) => {
  const rally = await Rally.create();
  const phone = await openPhone({ rally, role: 'HQ' });
  const { page } = phone;
  await openEventSetup(page);
  await phone.capture('overview-empty');
  await getButton(page, 'Add stage').click();
  await phone.capture('stage-empty', ['phone', 'small']);

  const releaseRequests = await phone.holdRequests('POST /stages/preview');
  await pickGpx(phone, WAYPOINTS_GPX, 'controls.gpx');
  await phone.capture('stage-reading');
  releaseRequests();
  await page.getByText('No track points found').waitFor();
  await phone.capture('stage-refused');

  const restoreRequests = await phone.failRequests('POST /stages/preview');
  await pickGpx(phone, STAGE_GPX, 'ss4-mont-rigi.gpx');
  await phone.capture('stage-upload-failed');
  restoreRequests();
  await getButton(page, /Retry$/).click();
  await page.getByText('14.2 km').waitFor();
  await phone.capture('stage-preview', ALL_SIZES);

  await pickGpx(phone, GAP_GPX, 'recording.gpx');
  await page.getByText(/has a gap/).waitFor();
  await phone.capture('stage-gap');

  await pickGpx(phone, THREE_ROUTES_GPX, 'all-stages.gpx');
  await page.getByRole('dialog').waitFor();
  await phone.capture('stage-routes');
  await page.getByRole('radio', { name: 'La Gleize' }).click();
  await page.getByRole('switch').click();
  await rally.addStage();
  await getButton(page, 'Save stage').click();
  await page.getByText('Already in use').waitFor();
  await phone.capture('stage-number-taken');
});

test('a stage that another HQ deletes', async ({ openPhone, rally }) => {
  const phone = await openPhone({ rally, role: 'HQ' });
  await openEventSetup(phone.page);
  await getButton(phone.page, /^Edit SS1/).click();
  await rally.hq.api.DELETE('/stages/{stageId}', { params: { path: { stageId: rally.stage.id } } });
  await phone.page.getByText('This stage was deleted').waitFor();
  await phone.capture('stage-deleted');
});
