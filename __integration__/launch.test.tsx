import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { EVENT_ID, STAGE_ID } from './support/factories';
import { FakeMapView } from './support/fakeViews';
import { advanceTime, renderApp } from './support/renderApp';

test('the app reopens on the last stage and subscribes to it', async () => {
  const { device } = await renderApp({ startScreen: 'stageMap' });

  expect(device.getOpenSocket()).toMatchObject({
    url: `wss://api.test/live?eventId=${EVENT_ID}&stageId=${STAGE_ID}`,
    token: 'session-token',
  });
});

test('the app reopens on the last stage after its cache is discarded', async () => {
  await renderApp({
    startScreen: 'stageMap',
    beforeLaunch: () => AsyncStorage.removeItem('queryCache'),
  });

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
});

async function renderCrashedApp() {
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const MapView = jest.fn(() => {
    throw new Error('render failure');
  });
  await renderApp({
    startScreen: 'stageMap',
    beforeLaunch: (device) => Object.assign(device, { MapView }),
  });
  logError.mockRestore();
  return MapView;
}

test('Go to Events leaves a screen whose render error repeats', async () => {
  await renderCrashedApp();

  fireEvent.press(screen.getByRole('button', { name: 'Go to Events' }));

  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

test('Restart after a render error returns to the opened stage', async () => {
  const MapView = await renderCrashedApp();
  MapView.mockImplementation(FakeMapView);

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
});

test('the app polls for incidents while the socket stays silent', async () => {
  const { device } = await renderApp({ onSocketCreate: undefined });
  const countRequests = () => device.server.getRequests('GET /events/:id/snapshot').length;
  const initialCount = countRequests();

  await advanceTime(15_000);

  expect(countRequests()).toBe(initialCount + 1);
});
