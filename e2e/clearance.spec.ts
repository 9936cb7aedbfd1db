import { approveNewRequest, clearStage, decideRelease } from './support/clearance';
import { expect, test } from './support/fixtures';

const CLOCK_TIME = /^\d\d:\d\d:\d\d$/;

test('RACB, HQ and the 0 car clear a stage, and the timeline shows three times', async ({
  rally,
  openPhone,
}) => {
  const { page: racb } = await openPhone({ rally, role: 'RACB', stage: rally.stage, km: 0 });
  const { page: hq } = await openPhone({ rally, role: 'HQ' });
  const zeroCar = await openPhone({ rally, role: '0' });

  await racb.getByRole('button', { name: 'Clearance' }).click();
  await racb.getByRole('button', { name: 'Request release' }).click();
  await racb.getByRole('textbox', { name: 'Note for HQ' }).fill('All posts manned');
  await racb.getByRole('button', { name: 'Send request' }).click();

  await hq.getByRole('button', { name: 'SS1 release requested' }).click();
  await hq.getByRole('button', { name: 'Approve' }).click();

  await expect(zeroCar.page.getByRole('alertdialog', { name: 'SS1 is released' })).toBeVisible();
  expect(await zeroCar.getPlayedSounds()).toEqual(['release']);
  await zeroCar.page.getByRole('button', { name: 'Acknowledge' }).click();

  for (const page of [racb, hq]) {
    await expect(page.getByRole('heading', { name: 'Stage cleared' })).toBeVisible();
    await expect(page.getByRole('listitem').getByText(CLOCK_TIME)).toHaveCount(3);
  }
  await expect(zeroCar.page.getByText('Cleared', { exact: true })).toBeVisible();
});

test('a Critical incident blocks the request until HQ overrides it', async ({
  rally,
  openPhone,
}) => {
  await rally.fileIncident({ severity: 3, type: 'crash', carNumber: '27' });
  const { page: racb } = await openPhone({ rally, role: 'RACB', stage: rally.stage, km: 0 });
  const { page: hq } = await openPhone({ rally, role: 'HQ', stage: rally.stage, km: 0 });
  const { page: zeroCar } = await openPhone({ rally, role: '0', stage: rally.stage, km: 0 });

  await racb.getByRole('button', { name: 'Clearance' }).click();
  await expect(racb.getByText('Blocked by 1 Critical incident')).toBeVisible();
  await expect(racb.getByRole('button', { name: /Crash · car 27/ })).toBeVisible();
  await expect(racb.getByRole('button', { name: 'Request release' })).toBeDisabled();
  await zeroCar.getByRole('button', { name: 'Clearance' }).click();
  await expect(zeroCar.getByText('Blocked by 1 Critical incident')).toBeVisible();

  await hq.getByRole('button', { name: 'Clearance' }).click();
  await hq.getByRole('button', { name: 'Override the block' }).click();
  await hq.getByRole('textbox', { name: 'Reason' }).fill('Car is in the field');
  await hq.getByRole('button', { name: 'Override', exact: true }).click();

  await expect(racb.getByText('“Car is in the field”')).toBeVisible();
  await expect(racb.getByRole('button', { name: 'Request release' })).toBeEnabled();
});

test('the release banner disappears when HQ withdraws the approval', async ({
  rally,
  openPhone,
}) => {
  const request = await approveNewRequest(rally);
  const { page } = await openPhone({ rally, role: '0' });
  await expect(page.getByRole('alertdialog', { name: 'SS1 is released' })).toBeVisible();

  await decideRelease(rally, request.id, false);

  await expect(page.getByRole('alertdialog')).toBeHidden();
  await expect(page.getByText('SS1: HQ withdrew the approval')).toBeVisible();
});

test('a hazard ahead stays visible on the release banner', async ({ rally, openPhone }) => {
  await rally.fileIncident({ type: 'debris', km: 2.1 });
  await approveNewRequest(rally, await rally.addStage());
  const zeroCar = await openPhone({ rally, role: '0', stage: rally.stage, km: 1.7 });

  await zeroCar.driveTo(1.9);

  const banner = zeroCar.page.getByRole('alertdialog', { name: 'SS2 is released' });
  await expect(banner.getByText(/^Debris .*\d+ m/)).toBeVisible();
});

test('HQ closes a cleared stage from the warning about a Critical incident', async ({
  rally,
  openPhone,
}) => {
  await clearStage(rally);
  const { page: hq } = await openPhone({ rally, role: 'HQ' });
  const { page: crew } = await openPhone({ rally, role: 'CC' });

  await rally.fileIncident({ severity: 3 });
  await expect(crew.getByText('Not clear', { exact: true })).toBeVisible();
  await hq.getByRole('button', { name: 'SS1 is not clear' }).click();
  await hq.getByRole('button', { name: 'Close stage' }).click();
  await hq.getByRole('button', { name: 'Close SS1' }).click();

  await expect(crew.getByText('Closed', { exact: true })).toBeVisible();
});
