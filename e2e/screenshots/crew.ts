import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';
import { getButton } from '../support/reporting';
import { openTab } from '../support/setup';

test('the crew of a rally', async ({ openPhone, demoRally }) => {
  const phone = await openPhone({ rally: demoRally, role: 'HQ' });
  const { page } = phone;
  await openTab(page, 'Crew');
  await getButton(page, /^Share/).waitFor();
  await phone.capture('crew', ALL_SIZES);

  await getButton(page, 'Invite').click();
  await phone.capture('invite', ['phone', 'small']);
  await getButton(page, 'Close').click();

  await getButton(page, /^Revoke/).click();
  await phone.capture('invite-revoke');
  await getButton(page, 'Cancel').click();

  await getButton(page, /, RACB official$/).click();
  await phone.capture('member', ['phone', 'small']);
  await getButton(page, 'Revoke').click();
  await phone.capture('member-revoke');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();

  await phone.setSignal(false);
  await getButton(page, /^Another for/).click();
  await phone.capture('offline');
});

test('loading, error and the only member', async ({ openPhone, rally }) => {
  const phone = await openPhone({ rally, role: 'HQ' });
  const { page } = phone;
  const restoreRequests = await phone.failRequests('GET /events/:id/members');
  const releaseRequests = await phone.holdRequests('GET /events/:id/members');
  await openTab(page, 'Crew');
  await phone.capture('loading');
  releaseRequests();
  await phone.capture('error');

  restoreRequests();
  await page.getByText('Bring in your crew').waitFor();
  await phone.capture('alone');
  await getButton(page, /you$/).click();
  await phone.capture('last-hq');
});

test('a large crew', async ({ openPhone, rally }) => {
  for (let number = 1; number <= 12; number += 1) {
    await rally.addMember('CC', await createAccount(`Post ${number}`));
    if (number <= 4) await rally.createInvite('CC');
  }
  const name = 'Dépannage Vandenbroucke-Lejeune, second truck at Trois-Ponts';
  const { user } = await rally.addMember('REC', await createAccount(name));
  const params = { path: { eventId: rally.event.id, userId: user.id } };
  await rally.hq.api.PATCH('/events/{eventId}/members/{userId}', {
    params,
    body: { active: false },
  });
  const phone = await openPhone({ rally, role: 'HQ' });
  const searchField = phone.page.getByLabel('Search the crew');
  await openTab(phone.page, 'Crew');
  await searchField.waitFor();
  await phone.capture('large');

  await searchField.fill('nobody');
  await phone.capture('no-match');
  await searchField.fill('depannage');
  await phone.capture('revoked');
  await getButton(phone.page, /revoked$/).click();
  await phone.capture('reinstate');
});
