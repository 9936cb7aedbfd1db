import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildIncident, buildIncidentDetail, RECORD_TIME } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime, renderApp } from './support/renderApp';

const MARK_SEEN_ROUTE = 'POST /incidents/:incidentId/mark-seen';
const RESOLVE_ROUTE = 'POST /incidents/:incidentId/resolve';

async function pressLastButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(100);
}

/** Opens the only incident from its pin: on the board for HQ and SC, else on the stage map. */
async function openIncident(role, overrides, { beforeOpen, ...options } = {}) {
  const incident = buildIncident({ seenAt: RECORD_TIME, ...overrides });
  const startScreen = role === 'HQ' || role === 'SC' ? 'event' : 'stageMap';
  const app = await renderApp({ role, startScreen, incidents: [incident], ...options });
  const setActionRoute = (route, changes) =>
    app.device.server.setRoute(route, () => ({ ...incident, ...changes, version: 2 }));
  setActionRoute(MARK_SEEN_ROUTE, { seenAt: RECORD_TIME });
  await act(async () => beforeOpen?.(app.device));
  await pressLastButton(/, km 3\.4, \w+$/);
  return { ...app, setActionRoute };
}

test.each([
  ['SC', 1],
  ['CC', 0],
])('opening an unseen incident as %s marks it seen %i times', async (role, requestCount) => {
  const { device } = await openIncident(role, { seenAt: null });

  await advanceTime(8000);

  expect(device.server.getRequests(MARK_SEEN_ROUTE)).toHaveLength(requestCount);
});

test('marking an incident seen is retried after a failure', async () => {
  const { device } = await openIncident(
    'HQ',
    { seenAt: null },
    {
      beforeOpen: ({ server }) =>
        server.setRoute(MARK_SEEN_ROUTE, () => buildErrorResponse(500, 'internal_error')),
    },
  );

  await advanceTime(5000);

  expect(device.server.getRequests(MARK_SEEN_ROUTE)).toHaveLength(2);
});

test('the history includes a change that overtakes its first fetch', async () => {
  const seenEntry = { id: 'entry-2', action: 'seen', actorRole: 'HQ', occurredAt: RECORD_TIME };
  const getDetail = jest
    .fn(async () => buildIncidentDetail({ version: 2, history: [seenEntry] }))
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 500, buildIncidentDetail())),
    );
  await openIncident(
    'HQ',
    { seenAt: null },
    { beforeOpen: ({ server }) => server.setRoute('GET /incidents/:incidentId', getDetail) },
  );

  await advanceTime(1000);
  await advanceTime(100);

  expect(screen.getByText('Seen by HQ')).toBeOnTheScreen();
});

test('the response to Resolve updates the screen without a live message', async () => {
  const { setActionRoute } = await openIncident('HQ', {});
  setActionRoute(RESOLVE_ROUTE, { status: 'resolved' });

  await pressLastButton('Resolve');

  expect(screen.getByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
});

test('resolving a Critical incident waits for a confirmation', async () => {
  const { device } = await openIncident('HQ', { severity: 3 });

  await pressLastButton('Resolve');

  expect(screen.getByText('Resolve this Critical incident?')).toBeOnTheScreen();
  expect(device.server.getRequests(RESOLVE_ROUTE)).toEqual([]);
});

test('a failed Resolve says so and leaves the incident open', async () => {
  const { device } = await openIncident('HQ', {});
  act(() => device.setSignal(false));

  await pressLastButton('Resolve');

  expect(screen.getByText(/^Not resolved\./)).toBeOnTheScreen();
  expect(screen.queryByText('Resolved')).toBeNull();
});

describe('an incident that HQ reassigns while Medical has it open', () => {
  async function reassignOpenIncident() {
    const incident = buildIncident({ assignedRole: 'MED', reporterId: 'user-2' });
    const { data, emitMessage } = await renderApp({ role: 'MED', incidents: [incident] });
    await pressLastButton(/km 3\.4, reported by/);
    data.incidents = [{ ...incident, assignedRole: 'REC', version: 2 }];
    await emitMessage({ type: 'incident.removed', data: { id: incident.id, version: 2 } });
    await advanceTime(100);
    return data;
  }

  test('no longer offers Acknowledge', async () => {
    await reassignOpenIncident();

    expect(screen.getByText('Waiting for Recovery')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Acknowledge' })).toBeNull();
  });

  test('shows a later change, for which no message arrives', async () => {
    const data = await reassignOpenIncident();
    data.incidents = [{ ...data.incidents[0], status: 'resolved', version: 3 }];

    await advanceTime(15_000);

    expect(screen.getByText('Resolved')).toBeOnTheScreen();
  });
});

test('the safety controller has no actions', async () => {
  await openIncident('SC', {});

  expect(screen.getByText('Reported')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Resolve|Assign|Acknowledge)$/ })).toBeNull();
});

test('without signal the detail comes from the cached list and gives its age', async () => {
  await openIncident(
    'CC',
    { note: 'Oil on the exit' },
    { beforeOpen: (device) => device.setSignal(false) },
  );

  expect(screen.getByText('Oil on the exit')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\. Last updated/)).toBeOnTheScreen();
});

test.each([
  ['the reporter', {}, {}, 1],
  ['another user', { reporterId: 'user-2' }, {}, 0],
  ['a reporter who denied the camera', {}, { camera: 'denied' }, 0],
  ['the reporter of an incident with a photo', { photoKey: 'photo.jpg' }, {}, 0],
])('"Add a photo" for %s', async (_name, overrides, permissions, buttonCount) => {
  await openIncident('CC', overrides, { permissions });

  expect(screen.queryAllByRole('button', { name: /Add a photo/ })).toHaveLength(buttonCount);
});

test('the photo is requested with the session token', async () => {
  await openIncident('HQ', { photoKey: 'photo.jpg' });

  expect(screen.getByLabelText('Incident photo').props.source).toMatchObject([
    {
      uri: 'https://api.test/incidents/incident-1/photo',
      headers: { Authorization: 'Bearer session-token' },
    },
  ]);
});
