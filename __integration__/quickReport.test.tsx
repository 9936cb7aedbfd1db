import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from './support/controls';
import { buildFix, buildIncident } from './support/factories';
import { advanceTime, renderApp } from './support/renderApp';

async function openForm(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ startScreen: 'stageMap', ...options });
  await act(async () => app.device.location.emitPositionFix(buildFix(5100)));
  await pressButton('Report');
  return app;
}

describe('the form', () => {
  test('files a report in two taps with the km of the first', async () => {
    const { data } = await openForm();
    expect(screen.getByText('Report at km 5.1')).toBeOnTheScreen();
    await pressButton('Send');

    expect(data.incidents).toMatchObject([{ distanceFromStartM: 5100, severity: 2 }]);
  });

  test('closes as soon as Send is tapped', async () => {
    await openForm();
    await pressButton('Send');

    expect(screen.queryByText('Report at km 5.1')).toBeNull();
  });

  test('files everything that was entered', async () => {
    const { data } = await openForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Critical' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Crash' }));
    await typeText('Car number', '27');
    await typeText('Note', 'Crew is out');
    await pressButton('Send');

    expect(data.incidents).toMatchObject([
      { severity: 3, type: 'crash', isHazard: true, carNumber: '27', note: 'Crew is out' },
    ]);
  });

  test('opens once for a double tap on Report', async () => {
    await renderApp({ startScreen: 'stageMap' });
    const reportButton = screen.getByRole('button', { name: 'Report' });
    act(() => [1, 2].forEach(() => fireEvent.press(reportButton)));
    await pressButton('Send');

    expect(screen.getByRole('button', { name: 'Report' })).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished report')).toBeNull();
  });

  test('keeps the user’s choice of warning when the type changes', async () => {
    await openForm();
    fireEvent.press(screen.getByRole('radio', { name: 'Debris' }));
    fireEvent.press(screen.getByRole('switch', { name: 'Warn other crews' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Blockage' }));
    await advanceTime();

    expect(screen.getByRole('switch', { name: 'Warn other crews' })).not.toBeChecked();
  });

  test('refuses a km beyond the finish until it is corrected', async () => {
    const { data } = await openForm();
    await typeText('Km from the start', '34');
    await pressButton('Send');
    expect(screen.getByText('Type a km from 0 to 10.0, or leave it empty.')).toBeOnTheScreen();
    expect(data.incidents).toEqual([]);

    await typeText('Km from the start', '3.4');
    await pressButton('Send');
    expect(data.incidents).toMatchObject([{ distanceFromStartM: 3400, isDistanceTyped: true }]);
  });

  test('asks for the km when location is denied', async () => {
    await openForm({ permissions: { location: 'denied' } });

    expect(screen.getByText('No GPS position')).toBeOnTheScreen();
  });

  test('closes without a question when nothing was entered', async () => {
    await openForm();
    await pressButton('Close report');

    expect(screen.queryByText(/Report at km|Unfinished report/)).toBeNull();
  });

  test('asks before it discards a note', async () => {
    await openForm();
    await typeText('Note', 'Tree down');
    await pressButton('Close report');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tree down');
  });

  test('is offered again after a restart', async () => {
    const { restartApp } = await openForm();
    await typeText('Note', 'Tree down');
    await restartApp();
    await pressButton(/Unfinished report/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tree down');
  });
});

describe('the camera', () => {
  test('is not offered when it is denied', async () => {
    await openForm({ permissions: { camera: 'denied' } });

    expect(screen.queryByRole('button', { name: 'Photo' })).toBeNull();
  });

  test('is explained before the system prompt', async () => {
    await openForm({ permissions: { camera: 'undetermined' } });
    await pressButton('Photo');
    expect(screen.queryByTestId('camera')).toBeNull();

    await pressButton('Continue');
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('keeps only the photo that is used', async () => {
    const { device } = await openForm();
    for (const name of ['Photo', 'Take photo', 'Retake', 'Take photo', 'Use photo']) {
      await pressButton(name);
    }

    expect(screen.getByRole('button', { name: 'Photo attached' })).toBeOnTheScreen();
    expect(device.photoStorage.fileNames.size).toBe(1);
  });

  test('stays on the photo when it cannot be saved', async () => {
    const { device } = await openForm();
    device.photoStorage.savePhoto.mockRejectedValue(new Error('Disk is full'));
    for (const name of ['Photo', 'Take photo', 'Use photo']) await pressButton(name);

    expect(screen.getByText(/couldn’t save the photo/)).toBeOnTheScreen();
  });

  test('adds a photo to a delivered report', async () => {
    const incident = buildIncident();
    const { device } = await renderApp({ startScreen: 'stageMap', incidents: [incident] });
    device.server.setRoute('PUT /incidents/:id/photo', () => ({ ...incident, photoKey: 'key' }));
    for (const name of [/^Other, Serious, km 3.4/, 'Add a photo', 'Take photo', 'Use photo']) {
      await pressButton(name);
    }

    expect(device.server.getRequests(`PUT /incidents/${incident.id}/photo`)).toHaveLength(1);
  });
});
