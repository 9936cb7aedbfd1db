import { fireEvent, screen } from '@testing-library/react-native';

import type { Invite, Member } from '../src/services/api/types';
import { openTab, pickDate, pressButton, pressRadio } from './support/controls';
import { buildEvent, buildInvite, buildMember } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime, renderApp } from './support/renderApp';

const CURRENT_USER = buildMember({ role: 'HQ', displayName: 'Race control' });
const POST_12 = buildMember({ userId: 'user-12', displayName: 'Post 12' });

async function renderCrew(otherMembers: Member[] = [POST_12], invites: Invite[] = []) {
  const app = await renderApp({ role: 'HQ' });
  const { server } = app.device;
  const crew = { members: [CURRENT_USER, ...otherMembers], invites };
  server.setRoute('GET /events/:id/members', () => crew.members);
  server.setRoute('GET /events/:id/invites', () => crew.invites);
  server.setRoute('POST /events/:id/invites', ({ body }) =>
    buildInvite({ ...body, code: 'NEW234' }),
  );
  server.setRoute('PATCH /events/:id/members/:userId', ({ params, body }) => ({
    ...crew.members.find(({ userId }) => userId === params.userId),
    ...body,
  }));
  await openTab('Crew');
  return { ...app, server, crew };
}

describe('invites', () => {
  test('one tap creates another invite with the same role and expiry', async () => {
    const { role, expiresAt } = buildInvite({ role: 'REC' });
    const { server } = await renderCrew([], [buildInvite({ role })]);

    await pressButton('Another for Recovery');

    expect(await screen.findByText('NEW234')).toBeOnTheScreen();
    expect(server.getRequests('POST /events/:id/invites')[0]?.body).toEqual({ role, expiresAt });
  });

  test('an expiry in the past is refused before it is sent', async () => {
    const { server } = await renderCrew();
    await pressButton('Invite');
    await pickDate(/^At: /, '2020-01-01T10:00:00Z');

    await pressButton('Create invite');

    expect(await screen.findByText(/That time has passed/)).toBeOnTheScreen();
    expect(server.getRequests('POST /events/:id/invites')).toEqual([]);
  });

  test('Share passes the code to the share sheet', async () => {
    const { device } = await renderCrew([], [buildInvite({ code: 'K7M4QX' })]);

    await pressButton('Share K7M4QX');

    expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining('K7M4QX'));
  });

  test('revoking a code that was just used says that someone joined', async () => {
    const { server } = await renderCrew([], [buildInvite({ code: 'K7M4QX' })]);
    server.setRoute('DELETE /invites/:code', () => buildErrorResponse(409, 'invalid_state'));
    await pressButton('Revoke K7M4QX');

    await pressButton('Revoke invite');

    expect(await screen.findByText(/Someone has just joined/)).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('a member who joins appears while the list is open', async () => {
    const { crew } = await renderCrew([]);
    await screen.findByText('Bring in your crew');
    crew.members = [CURRENT_USER, POST_12];

    await advanceTime(5000);

    expect(await screen.findByText('Post 12')).toBeOnTheScreen();
  });

  test('the list is not polled from another tab', async () => {
    const { server } = await renderCrew();
    await openTab('Stages');
    const requestCount = server.getRequests('GET /events/:id/members').length;

    await advanceTime(15_000);

    expect(server.getRequests('GET /events/:id/members')).toHaveLength(requestCount);
  });

  test('of 500 members, only the first rows render and a search finds the last', async () => {
    await renderCrew(
      Array.from({ length: 500 }, (_, index) =>
        buildMember({ userId: `post-${index}`, displayName: `Post ${index + 1}` }),
      ),
    );
    expect((await screen.findAllByText(/^Post \d+$/)).length).toBeLessThan(50);

    fireEvent.changeText(screen.getByLabelText('Search the crew'), 'post 500');

    expect(screen.getByText('Post 500')).toBeOnTheScreen();
  });

  test('a revoked member is reinstated', async () => {
    await renderCrew([{ ...POST_12, active: false }]);
    await pressButton(/^Post 12/);

    await pressButton('Reinstate as Course crew');

    expect(await screen.findByRole('button', { name: 'Post 12, Course crew' })).toBeOnTheScreen();
  });

  test('a failed role change keeps the sheet and the chosen role', async () => {
    const { server } = await renderCrew();
    server.setRoute('PATCH /events/:id/members/:userId', () =>
      buildErrorResponse(500, 'internal_error'),
    );
    await pressButton(/^Post 12/);
    await pressRadio('Medical');

    await pressButton('Save role');

    expect(await screen.findByText(/server is having trouble/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Medical' })).toBeChecked();
  });

  test('the last active HQ cannot step down', async () => {
    await renderCrew([{ ...POST_12, role: 'HQ', active: false }]);

    await pressButton(/^Race control/);

    expect(await screen.findByText('You’re the only HQ')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save role' })).toBeNull();
  });

  test('an HQ who steps down confirms, then lands on the stages', async () => {
    const { data } = await renderCrew([{ ...POST_12, role: 'HQ' }]);
    await pressButton(/^Race control/);
    await pressRadio('Timing crew');
    await pressButton('Save role');
    data.events = [buildEvent({ role: 'TC' })];

    await pressButton('Change my role');

    expect(await screen.findByRole('button', { name: /^SS1 Forest/ })).toBeOnTheScreen();
  });
});
