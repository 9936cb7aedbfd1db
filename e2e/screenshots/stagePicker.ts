import { clearStage } from '../support/clearance';
import { test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';
import { Rally } from '../support/rally';

test('Medical', async ({ openPhone, demoRally }) => {
  const phone = await openPhone({ rally: demoRally, role: 'MED' });
  await phone.page.getByText('Connected').waitFor();
  await phone.capture('medical', ALL_SIZES);

  await phone.setSignal(false);
  await phone.capture('offline');
});

test('HQ', async ({ openPhone, demoRally }) => {
  const phone = await openPhone({ rally: demoRally, role: 'HQ' });
  await phone.page.getByRole('tab', { name: 'Stages' }).click();
  await phone.capture('hq');
});

test('RACB', async ({ openPhone, demoRally }) => {
  const phone = await openPhone({ rally: demoRally, role: 'RACB' });
  await phone.page.getByText('Connected').waitFor();
  await phone.capture('racb');

  await phone.page.getByRole('button', { name: 'Request a release' }).click();
  await phone.capture('racb-choose-stage');
});

test('long names and a Critical incident on a cleared stage', async ({ openPhone }) => {
  const rally = await Rally.create({ name: 'Internationale Ostbelgien-Rallye des Hautes Fagnes' });
  await rally.addStage({ number: 12, name: 'Stavelot – Wanne – Trois-Ponts' });
  await clearStage(rally);
  await rally.fileIncident({ severity: 3, type: 'crash' });

  const phone = await openPhone({ rally, role: 'CC' });
  await phone.page.getByText('Connected').waitFor();
  await phone.capture('not-clear', ['phone', 'small']);
});

test('without stages', async ({ openPhone }) => {
  const rally = await Rally.create();
  for (const role of ['HQ', 'CC'] as const) {
    const phone = await openPhone({ rally, role });
    await phone.page.getByText('No stages yet').waitFor();
    await phone.capture(`empty-${role.toLowerCase()}`);
  }
});

test('loading and error', async ({ openPhone, rally }) => {
  const phone = await openPhone({ account: await rally.getMember('MED') });
  await phone.failRequests('GET /events/:id/:resource');
  const releaseRequests = await phone.holdRequests('GET /events/:id/:resource');
  await phone.page.getByRole('button', { name: rally.event.name }).click();
  await phone.capture('loading');

  releaseRequests();
  await phone.capture('error');
});
