import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDate, pressButton, pressRadio } from './support/controls';
import { buildClearanceRequest, buildEvent, buildStage } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { CLOSE_CODES } from './support/fakeSockets';
import { advanceTime, renderApp } from './support/renderApp';
import { renderEventSetup } from './support/setup';

async function renderNewEventForm() {
  const app = await renderApp({ startScreen: 'events', events: [], stages: [] });
  const storeEvent = (fields: object) => {
    app.data.events = [buildEvent({ role: 'HQ', stageCount: 0, ...fields })];
    return app.data.events[0];
  };
  app.device.server.setRoute('POST /events', ({ body }) => storeEvent(body));
  app.device.server.setRoute('PATCH /events/:id', ({ body }) => storeEvent(body));
  app.device.server.setRoute('GET /timezones', () => ['America/New_York', 'Europe/Brussels']);
  await pressButton(/Create an event/);
  fireEvent.changeText(screen.getByLabelText('Event name'), ' Condroz ');
  return { ...app, server: app.device.server, storeEvent };
}

describe('the event form', () => {
  test('sends the chosen name, days, timezone and radius', async () => {
    const { server } = await renderNewEventForm();
    await pickDate(/^First day/, '2099-11-06');
    await pickDate(/^Last day/, '2099-11-08');
    await pressButton(/^Timezone/);
    fireEvent.changeText(await screen.findByLabelText('Search timezones'), 'new york');
    await pressRadio('New York');
    fireEvent.changeText(screen.getByLabelText('Alert radius in metres'), '450');

    await pressButton('Create event');

    expect(server.getRequests('POST /events')[0]?.body).toEqual({
      name: 'Condroz',
      startDate: '2099-11-06',
      endDate: '2099-11-08',
      timezone: 'America/New_York',
      alertRadiusM: 450,
    });
  });

  test('a first day after the last day moves the last day', async () => {
    await renderNewEventForm();

    await pickDate(/^First day/, '2099-11-06');

    expect(screen.getByRole('button', { name: 'Last day: 6 November 2099' })).toBeOnTheScreen();
  });

  test('a retry after a lost response opens the stored event and creates no other', async () => {
    const { server, storeEvent } = await renderNewEventForm();
    server.setRoute('POST /events', ({ body }) => {
      storeEvent(body);
      throw new Error('fetch failed');
    });
    await pressButton('Create event');
    expect(await screen.findByText(/Can’t reach server/)).toBeOnTheScreen();

    await pressButton('Create event');

    expect(await screen.findByText('No stages yet')).toBeOnTheScreen();
    expect(server.getRequests('POST /events')).toHaveLength(1);
  });

  test('a timezone that the server refuses is marked at its field', async () => {
    const { server } = await renderNewEventForm();
    server.setRoute('POST /events', () =>
      buildErrorResponse(422, 'invalid_input', { timezone: 'not an IANA name' }),
    );

    await pressButton('Create event');

    expect(await screen.findByText('Choose a timezone from the list.')).toBeOnTheScreen();
  });

  test('leaving with unsaved text asks first', async () => {
    await renderNewEventForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Event name')).toHaveDisplayValue(' Condroz ');
  });
});

describe('the stage status', () => {
  async function renderStatusSwitch(options?: Parameters<typeof renderEventSetup>[0]) {
    const app = await renderEventSetup(options);
    const { server } = app.device;
    server.setRoute('PATCH /stages/:id', ({ body }) => buildStage({ ...body, version: 2 }));
    const getChanges = () => server.getRequests('PATCH /stages/:id').map(({ body }) => body);
    return { ...app, getChanges };
  }

  test('a stage without a request closes with one tap', async () => {
    await renderStatusSwitch();

    await pressRadio('SS1 Closed');

    expect(
      await screen.findByRole('radio', { name: 'SS1 Closed', checked: true }),
    ).toBeOnTheScreen();
  });

  test('a double tap sends one change', async () => {
    const { getChanges } = await renderStatusSwitch({ stages: [buildStage({ status: 'closed' })] });

    await pressRadio('SS1 Live');
    await pressRadio('SS1 Live');

    expect(getChanges()).toEqual([{ status: 'live' }]);
  });

  test('closing a stage with a pending request waits for confirmation', async () => {
    const requests = [buildClearanceRequest({ state: 'requested' })];
    const { getChanges } = await renderStatusSwitch({ clearance: { requests, overrides: [] } });

    await pressRadio('SS1 Closed');
    expect(getChanges()).toEqual([]);
    await pressButton('Close SS1');

    expect(getChanges()).toEqual([{ status: 'closed' }]);
  });

  test('closing asks first while the clearance cannot be confirmed', async () => {
    const { device } = await renderStatusSwitch();
    act(() => device.setSignal(false));

    await pressRadio('SS1 Closed');

    expect(await screen.findByText(/clearance can’t be checked/)).toBeOnTheScreen();
  });

  test('the error of a lost response clears when the change arrives', async () => {
    const { device, emitMessage } = await renderStatusSwitch();
    device.server.setRoute('PATCH /stages/:id', () => Promise.reject(new Error('fetch failed')));
    await pressRadio('SS1 Closed');
    expect(await screen.findByText(/Can’t reach server/)).toBeOnTheScreen();

    await emitMessage({
      type: 'stage.updated',
      data: buildStage({ status: 'closed', version: 2 }),
    });

    expect(screen.queryByText(/Can’t reach server/)).toBeNull();
  });
});

test('a demotion removes the setup screens, even with unsaved changes', async () => {
  const { device, data } = await renderEventSetup();
  await pressButton(/^Edit event details/);
  fireEvent.changeText(screen.getByLabelText('Event name'), 'Condroz');
  data.events = [buildEvent({ role: 'TC' })];

  act(() => device.getOpenSocket().emitClose(CLOSE_CODES.roleChanged));
  await advanceTime(1000);

  expect(screen.queryByLabelText('Event name')).toBeNull();
  expect(screen.getByRole('button', { name: /^SS1 Forest/ })).toBeOnTheScreen();
});
