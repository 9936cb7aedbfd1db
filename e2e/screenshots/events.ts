import { createAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { ALL_SIZES } from '../support/phone';
import { Rally } from '../support/rally';

const LONG_EVENT_NAME = 'Internationale Ostbelgien-Rallye des Hautes Fagnes et de la Haute Ardenne';

test('without events', async ({ openPhone, rally }) => {
  const phone = await openPhone({ account: await createAccount() });
  const codeField = phone.page.getByLabel('Invite code');
  const joinButton = phone.page.getByRole('button', { name: 'Join event' });
  await codeField.fill('K7M');
  await phone.capture('empty', ALL_SIZES);

  await codeField.fill('K7M4QX');
  await joinButton.click();
  await phone.capture('invite-invalid');

  await codeField.fill((await rally.createInvite('CC')).code);
  await joinButton.click();
  await phone.capture('joined');
});

test('with events', async ({ openPhone, rally }) => {
  const otherEvents = [
    ['00', 'Ronde van de Heuvels', '2099-04-24'],
    ['RACB', LONG_EVENT_NAME, '2099-06-05'],
    ['CC', 'Boucles de l’Ourthe', '2020-10-03'],
  ] as const;
  for (const [role, name, date] of otherEvents) {
    const otherRally = await Rally.create({ name, startDate: date, endDate: date });
    await otherRally.addMember(role, rally.hq);
  }
  const phone = await openPhone({ account: rally.hq });
  await phone.page.getByText('Today').waitFor();
  await phone.capture('list', ALL_SIZES);

  await phone.setSignal(false);
  await phone.capture('offline');

  await phone.page.getByRole('button', { name: 'Enter invite code' }).click();
  await phone.capture('invite-sheet');
});

test('loading and error', async ({ openPhone }) => {
  let releaseRequests = () => {};
  const phone = await openPhone({
    account: await createAccount(),
    async beforeLaunch(phone) {
      await phone.failRequests('GET /events');
      releaseRequests = await phone.holdRequests('GET /events');
    },
  });
  await phone.page.getByLabel('Loading').waitFor();
  await phone.capture('loading');

  releaseRequests();
  await phone.capture('error');
});

test('revoked', async ({ openPhone, rally }) => {
  const phone = await openPhone({ rally, role: 'CC' });
  await phone.page.getByText('Connected').waitFor();
  const { user } = await rally.getMember('CC');
  await rally.hq.api.PATCH('/events/{eventId}/members/{userId}', {
    params: { path: { eventId: rally.event.id, userId: user.id } },
    body: { active: false },
  });
  await phone.page.getByText('You’re no longer in').waitFor();
  await phone.capture('revoked');
});
