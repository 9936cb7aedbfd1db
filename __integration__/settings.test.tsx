import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { advanceTime, renderApp } from './support/renderApp';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function openSettings(options = {}) {
  const { device } = await renderApp({ startScreen: 'events', ...options });
  await pressControl('Settings');
  return device;
}

test('the test alert only vibrates while the sound is off', async () => {
  const device = await openSettings();

  await pressControl('Sound', 'switch');
  await pressControl('Test the alert');

  expect(device.alertPlayer.vibrations).toEqual(['hazard']);
  expect(device.alertPlayer.playedSounds).toEqual([]);
});

test('a permission is requested only after its explanation', async () => {
  await openSettings({ permissions: { camera: 'undetermined' } });

  await pressControl(/Camera/);
  expect(screen.getByText('Show HQ the scene')).toBeOnTheScreen();
  await pressControl('Continue');

  expect(screen.getByRole('button', { name: /Camera/ })).toHaveTextContent(/Allowed/);
});

test.each(['denied', 'approximate'])('%s location opens the system settings', async (location) => {
  const device = await openSettings({ permissions: { location } });

  await pressControl(/Location/);

  expect(device.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('Help opens the crew guide on the server', async () => {
  await openSettings();

  await pressControl('Help', 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.test/help');
});

test('sign-out invalidates the token on the server', async () => {
  const device = await openSettings();
  device.server.setRoute('POST /auth/sign-out', () => undefined);

  await pressControl('Sign out');
  await pressControl('Sign out');

  const [request] = device.server.getRequests('POST /auth/sign-out');
  expect(request.headers.get('Authorization')).toBe('Bearer session-token');
});
