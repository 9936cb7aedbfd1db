import { fireEvent, screen } from '@testing-library/react-native';

import type { RouteOption } from '../src/services/api/types';
import { pressButton, pressRadio } from './support/controls';
import { buildStage, buildStageRoute } from './support/factories';
import type { FakeDevice } from './support/fakeDevice';
import { buildErrorResponse } from './support/fakeServer';
import { renderEventSetup } from './support/setup';

const NEW_STAGE = buildStage({ id: 'stage-2', number: 2, name: 'Mont Rigi', status: 'closed' });

const dropResponse = () => Promise.reject(new Error('fetch failed'));

function buildRouteOption(overrides: Partial<RouteOption> = {}): RouteOption {
  const { routePoints } = buildStageRoute();
  return { name: 'Mont Rigi', lengthM: 14_200, maxGapM: 0, routePoints, ...overrides };
}

async function pickFile(device: FakeDevice, sizeBytes = 1000) {
  const file = { name: 'stage.gpx', sizeBytes, content: new Blob(['<gpx/>']) };
  device.filePicker.pickFile.mockResolvedValueOnce(file);
  await pressButton(/^Choose GPX file$|^Replace$/);
}

async function renderAddForm(routes = [buildRouteOption()]) {
  const app = await renderEventSetup();
  app.device.server.setRoute('POST /stages/preview', () => ({ routes }));
  await pressButton('Add stage');
  return { ...app, server: app.device.server };
}

describe('choosing a file', () => {
  test('the next free number and the track’s name are filled in', async () => {
    const { device } = await renderAddForm();

    await pickFile(device);

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('2');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mont Rigi');
  });

  test('a typed name is kept', async () => {
    const { device } = await renderAddForm();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Botrange');

    await pickFile(device);

    expect(screen.getByText('14.2 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Botrange');
  });

  test('a suggested name follows the chosen route', async () => {
    const { device } = await renderAddForm([
      buildRouteOption(),
      buildRouteOption({ name: 'Ster' }),
    ]);
    await pickFile(device);
    await pressRadio('Mont Rigi');

    await pressButton(/^Route 1 of 2/);
    await pressRadio('Ster');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ster');
  });

  test('an oversized file is refused without an upload', async () => {
    const { device, server } = await renderAddForm();

    await pickFile(device, 20 * 1024 * 1024 + 1);

    expect(await screen.findByText('That file is too large')).toBeOnTheScreen();
    expect(server.getRequests('POST /stages/preview')).toEqual([]);
  });

  test('a refused file leaves the earlier route in the form', async () => {
    const { device, server } = await renderAddForm();
    await pickFile(device);
    server.setRoute('POST /stages/preview', () =>
      buildErrorResponse(422, 'no_track_points', { gpx: 'kml' }),
    );

    await pickFile(device);

    expect(await screen.findByText(/This is a KML file/)).toBeOnTheScreen();
    expect(screen.getByText('14.2 km')).toBeOnTheScreen();
  });

  test('a file that the picker cannot open is reported', async () => {
    const { device } = await renderAddForm();
    device.filePicker.pickFile.mockRejectedValueOnce(new Error('copy failed'));

    await pressButton('Choose GPX file');

    expect(await screen.findByText('Can’t open that file')).toBeOnTheScreen();
  });

  test('leaving with an unsaved route asks first', async () => {
    const { device } = await renderAddForm();
    await pickFile(device);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving a new stage', () => {
  async function renderLostResponse() {
    const { device, data, server } = await renderAddForm();
    server.setRoute('POST /stages', () => {
      data.stages = [...data.stages, NEW_STAGE];
      return dropResponse();
    });
    server.setRoute('PATCH /stages/:id', () => NEW_STAGE);
    server.setRoute('PUT /stages/:id/route', () => NEW_STAGE);
    await pickFile(device);
    await pressButton('Save stage');
    await screen.findByText(/Can’t reach server/);
    return server;
  }

  test('a retry after a lost response ends with one stage and one upload', async () => {
    const server = await renderLostResponse();

    await pressButton('Save stage');

    expect(await screen.findByRole('button', { name: /^Edit SS2 Mont Rigi/ })).toBeOnTheScreen();
    expect(server.getRequests('POST /stages')).toHaveLength(1);
    expect(server.getRequests('PUT /stages/:id/route')).toEqual([]);
  });

  test('a direction changed before that retry is applied to the stored stage', async () => {
    const server = await renderLostResponse();
    fireEvent.press(screen.getByRole('switch', { name: 'Reverse direction' }));

    await pressButton('Save stage');

    expect(server.getRequests(`PUT /stages/${NEW_STAGE.id}/route`)).toHaveLength(1);
  });

  test('a retry never overwrites an older stage with the same number and name', async () => {
    const { device, server } = await renderAddForm([buildRouteOption({ name: 'Forest' })]);
    await pickFile(device);
    fireEvent.changeText(screen.getByLabelText('Number'), '1');
    server.setRoute('POST /stages', dropResponse);
    await pressButton('Save stage');
    server.setRoute('POST /stages', () => buildErrorResponse(409, 'stage_number_taken'));

    await pressButton('Save stage');

    expect(await screen.findByText('Already in use')).toBeOnTheScreen();
    expect(server.getRequests('PATCH /stages/:id')).toEqual([]);
  });
});

describe('an existing stage', () => {
  test('with history, it offers neither deletion nor a new route', async () => {
    await renderEventSetup({ stages: [buildStage({ hasHistory: true })] });

    await pressButton(/^Edit SS1/);

    expect(screen.getByText('It has incidents or clearance history')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Delete stage|Replace/ })).toBeNull();
  });

  test('a deletion that the server refuses gives the reason', async () => {
    const { device } = await renderEventSetup();
    device.server.setRoute('DELETE /stages/:id', () => buildErrorResponse(409, 'stage_in_use'));
    await pressButton(/^Edit SS1/);
    await pressButton('Delete stage');

    await pressButton('Delete SS1');

    expect(await screen.findByText(/has incidents or clearance history/)).toBeOnTheScreen();
  });

  test('a repeated deletion counts as done', async () => {
    const { device } = await renderEventSetup();
    device.server.setRoute('DELETE /stages/:id', () => buildErrorResponse(404, 'not_found'));
    await pressButton(/^Edit SS1/);
    await pressButton('Delete stage');

    await pressButton('Delete SS1');

    expect(await screen.findByText('Add the first stage')).toBeOnTheScreen();
  });
});
