import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as incidentRowState from '../src/features/incidents/incidentRowState';
import { pressRadio } from './support/controls';
import { setEventRoutes } from './support/eventRoutes';
import { buildIncident, buildStage, RECORD_TIME } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { advanceTime, renderApp } from './support/renderApp';

const INCIDENTS_ROUTE = 'GET /events/:eventId/(incidents|snapshot)';

function getRowTitles() {
  const rows = within(screen.getByTestId('board-list')).queryAllByLabelText(/reported by/);
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

function buildIncidents(count) {
  return Array.from({ length: count }, (_, index) => buildIncident({ id: `incident-${index}` }));
}

async function chooseFilter(filterName, optionName) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${filterName} filter`)));
  await pressRadio(optionName);
}

afterEach(() => jest.restoreAllMocks());

test('only a report that arrives while the board is open flashes', async () => {
  const { emitMessage } = await renderApp({ role: 'HQ', incidents: buildIncidents(2) });

  await emitMessage({
    type: 'incident.created',
    data: buildIncident({ id: 'new', type: 'debris' }),
  });

  const row = screen.getByLabelText(/^Debris.*reported by/);
  expect(screen.getAllByTestId('row-flash')).toEqual([within(row).getByTestId('row-flash')]);
});

test('a new Critical incident appears although the filters exclude it', async () => {
  const { emitMessage } = await renderApp({ role: 'HQ', incidents: buildIncidents(1) });
  await chooseFilter('Severity', 'Minor');

  await emitMessage({
    type: 'incident.created',
    data: buildIncident({ id: 'new', type: 'crash', severity: 3 }),
  });

  expect(getRowTitles()).toEqual(['Crash']);
});

test('a filter on a stage ends when the stage is deleted', async () => {
  const stages = [buildStage(), buildStage({ id: 'stage-2', number: 2 })];
  const { emitMessage } = await renderApp({ role: 'HQ', stages, incidents: buildIncidents(1) });
  await chooseFilter('Stage', 'SS2 Forest');

  await emitMessage({ type: 'stage.removed', data: { id: 'stage-2', version: 2 } });

  expect(getRowTitles()).toEqual(['Other']);
});

test('a message renders only the row that it changes', async () => {
  const incidents = buildIncidents(500);
  const { emitMessage } = await renderApp({ role: 'HQ', incidents });
  await advanceTime(1000);
  const rowRender = jest.spyOn(incidentRowState, 'getIncidentRowState');

  await emitMessage({
    type: 'incident.updated',
    data: { ...incidents[3], seenAt: RECORD_TIME, version: 2 },
  });

  expect(rowRender.mock.calls.map(([incident]) => incident.id)).toEqual(['incident-3']);
});

test('a new first row does not render the rows below it', async () => {
  const { emitMessage } = await renderApp({ role: 'HQ', incidents: buildIncidents(500) });
  await advanceTime(1000);
  const rowRender = jest.spyOn(incidentRowState, 'getIncidentRowState');

  await emitMessage({ type: 'incident.created', data: buildIncident({ id: 'new', severity: 3 }) });

  expect(rowRender.mock.calls.map(([incident]) => incident.id)).toEqual(['new']);
});

test('a long list mounts only its first rows', async () => {
  await renderApp({ role: 'HQ', incidents: buildIncidents(500) });

  expect(getRowTitles()).toHaveLength(10);
});

test('a board that failed to load shows an error and no count', async () => {
  await renderApp({
    role: 'HQ',
    beforeLaunch: ({ server }) =>
      server.setRoute(INCIDENTS_ROUTE, () => buildErrorResponse(500, 'internal_error')),
  });

  expect(await screen.findByText('Can’t load the incidents')).toBeOnTheScreen();
  expect(screen.queryByText(/unresolved/)).toBeNull();
});

test('Retry loads a board that failed', async () => {
  const { device, data } = await renderApp({
    role: 'HQ',
    incidents: buildIncidents(1),
    beforeLaunch: ({ server }) =>
      server.setRoute(INCIDENTS_ROUTE, () => buildErrorResponse(500, 'internal_error')),
  });
  setEventRoutes(device.server, data);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  await advanceTime(100);

  expect(getRowTitles()).toEqual(['Other']);
});

test('an empty board stops saying that there are no incidents when the signal is lost', async () => {
  const { device } = await renderApp({ role: 'HQ' });
  await screen.findByText('No incidents reported');

  act(() => device.setSignal(false));

  expect(await screen.findByText('The board isn’t live')).toBeOnTheScreen();
  expect(screen.queryByText(/No incidents reported|0 unresolved/)).toBeNull();
});

test('race control reports on the stage that it chooses', async () => {
  const stages = [buildStage(), buildStage({ id: 'stage-2', number: 2 })];
  const { data } = await renderApp({ role: 'SC', stages });

  fireEvent.press(screen.getByRole('button', { name: 'Report' }));
  fireEvent.press(await screen.findByRole('button', { name: 'SS2 Forest' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Send' }));
  await advanceTime(1000);

  expect(data.incidents).toMatchObject([{ stageId: 'stage-2' }]);
});
