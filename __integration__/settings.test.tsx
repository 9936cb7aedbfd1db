import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { pressButton, pressControl } from './support/controls';
import { renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function openSettings(options = {}) {
  const { device } = await renderApp({ startScreen: 'events', ...options });
  await pressButton('Settings');
  return device;
}

test('the test alert only vibrates while the sound is off', async () => {
  const device = await openSettings();

  await pressControl('switch', 'Sound');
  await pressButton('Test the alert');

  expect(device.alertPlayer.vibrations).toEqual(['hazard']);
  expect(device.alertPlayer.playedSounds).toEqual([]);
});

test('a permission is requested only after its explanation', async () => {
  await openSettings({ permissions: { camera: 'undetermined' } });

  await pressButton(/Camera/);
  expect(screen.getByText('Show HQ the scene')).toBeOnTheScreen();
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: /Camera/ })).toHaveTextContent(/Allowed/);
});

test.each(['denied', 'approximate'])('%s location opens the system settings', async (location) => {
  const device = await openSettings({ permissions: { location } });

  await pressButton(/Location/);

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('Help opens the crew guide on the server', async () => {
  await openSettings();

  await pressControl('link', 'Help');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.test/help');
});

test('sign-out invalidates the token on the server', async () => {
  const device = await openSettings();
  device.server.setRoute('POST /auth/sign-out', () => undefined);

  await pressButton('Sign out');
  await pressButton('Sign out');

  const [request] = device.server.getRequests('POST /auth/sign-out');
  expect(request.headers.get('Authorization')).toBe('Bearer session-token');
});
