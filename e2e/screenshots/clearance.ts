import { approveNewRequest, clearStage, decideRelease, requestRelease } from '../support/clearance';
import { expect, test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';

const NOTE = 'All posts manned. Spectators at km 2.1 moved back.';
const CRASH = { severity: 3, type: 'crash', carNumber: '27', km: 6.8 } as const;
const SPECTATORS = { type: 'spectator', isHazard: true, km: 2.1 } as const;

async function openClearance(openPhone, rally, role, options = {}) {
  const phone = await openPhone({ rally, role, stage: rally.stage, km: 0, ...options });
  await phone.page.getByRole('button', { name: 'Clearance' }).click();
  return phone;
}

function waitForAcknowledgeButton({ page }) {
  return expect(page.getByRole('button', { name: 'Acknowledge' })).toBeEnabled();
}

test('request', async ({ rally, openPhone }) => {
  const racb = await openClearance(openPhone, rally, 'RACB');
  await racb.capture('racb-idle');
  await racb.page.getByRole('button', { name: 'Request release' }).click();
  await racb.page.getByRole('textbox').fill(NOTE);
  await racb.capture('racb-request-sheet', ['phone', 'small']);
  await racb.page.getByRole('button', { name: 'Send request' }).click();
  await racb.capture('racb-waiting');
});

test('decision', async ({ rally, openPhone }) => {
  await rally.fileIncident(SPECTATORS);
  await decideRelease(rally, (await requestRelease(rally)).id, false, 'Post 7 is not manned yet.');
  await (await openClearance(openPhone, rally, 'RACB')).capture('racb-rejected');
  await requestRelease(rally, NOTE);
  const hq = await openPhone({ rally, role: 'HQ' });
  await hq.capture('hq-board');
  await hq.page.getByRole('button', { name: 'SS1 release requested' }).click();
  await hq.capture('hq-decision', ALL_SIZES);
  const restoreRequests = await hq.failRequests('POST /clearance/:id/decide');
  await hq.page.getByRole('button', { name: 'Approve' }).click();
  await hq.capture('hq-failure');
  restoreRequests();
  await hq.page.getByRole('button', { name: 'Approve' }).click();
  await hq.capture('hq-approved');
});

test('block', async ({ rally, openPhone }) => {
  await rally.fileIncident(CRASH);
  await (await openClearance(openPhone, rally, 'RACB')).capture('racb-blocked');
  const hq = await openClearance(openPhone, rally, 'HQ');
  await hq.capture('hq-blocked');
  await hq.page.getByRole('button', { name: 'Override the block' }).click();
  await hq.page.getByRole('button', { name: 'Override', exact: true }).click();
  await hq.capture('hq-override-sheet');
});

test('cleared', async ({ rally, openPhone }) => {
  await clearStage(rally);
  const crew = await openClearance(openPhone, rally, 'CC');
  await crew.capture('cleared');
  await crew.setSignal(false);
  await crew.capture('cleared-offline');
  const hq = await openClearance(openPhone, rally, 'HQ');
  await hq.capture('hq-cleared');
  await rally.fileIncident(CRASH);
  await hq.capture('hq-not-clear');
  await (await openPhone({ rally, role: '0', stage: rally.stage, km: 0 })).capture('not-clear-bar');
});

test('release banner', async ({ rally, openPhone }) => {
  await rally.fileIncident(SPECTATORS);
  await approveNewRequest(rally);
  const zeroCar = await openPhone({ rally, role: '0' });
  await expect(zeroCar.page.getByRole('alertdialog', { name: 'SS1 is released' })).toBeVisible();
  await waitForAcknowledgeButton(zeroCar);
  await zeroCar.capture('release', ALL_SIZES);
  await zeroCar.setSignal(false);
  await zeroCar.capture('release-offline');
  const onStage = await openPhone({ rally, role: '0', stage: rally.stage, km: 0 });
  await waitForAcknowledgeButton(onStage);
  await onStage.capture('release-on-stage', ['phone', 'small']);
  await rally.fileIncident(CRASH);
  await onStage.capture('release-blocked');
});

test('release of another stage while driving', async ({ rally, openPhone }) => {
  await rally.fileIncident(SPECTATORS);
  await clearStage(rally);
  await approveNewRequest(rally, await rally.addStage());
  const zeroCar = await openPhone({ rally, role: '0', stage: rally.stage, km: 1.7 });
  await zeroCar.driveTo(1.9);
  await waitForAcknowledgeButton(zeroCar);
  await zeroCar.capture('release-with-hazard', ['phone', 'small']);
  await rally.fileIncident(CRASH);
  await expect(zeroCar.page.getByRole('button', { name: 'SS1 is not clear' })).toBeVisible();
  await zeroCar.capture('release-with-bar', ['phone', 'small']);
});

test('loading and error', async ({ rally, openPhone }) => {
  const route = 'GET /events/:id/(clearance|snapshot)';
  const holdClearance = { beforeLaunch: (phone) => phone.holdRequests(route) };
  await (await openClearance(openPhone, rally, 'CC', holdClearance)).capture('loading');
  const failClearance = { beforeLaunch: (phone) => phone.failRequests(route) };
  await (await openClearance(openPhone, rally, 'CC', failClearance)).capture('error');
});

test('assignment bar', async ({ rally, openPhone }) => {
  const medical = await openPhone({ rally, role: 'MED', stage: rally.stage, km: 1 });
  await rally.assignIncident(await rally.fileIncident(CRASH), 'MED');
  await expect(medical.page.getByText('Assigned to you: Crash')).toBeVisible();
  await medical.capture('assignment-bar', ['phone', 'small']);
});
