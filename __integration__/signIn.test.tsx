import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, typeText } from './support/controls';
import { buildUser } from './support/factories';
import { buildErrorResponse } from './support/fakeServer';
import { renderApp } from './support/renderApp';

async function requestCode(email = 'crew@example.com') {
  const { device } = await renderApp({ startScreen: 'signIn' });
  device.server.setRoute('POST /auth/request', () => undefined);
  device.server.setRoute('POST /auth/verify', () => ({ token: 'new-token', user: buildUser() }));
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
  return device;
}

test('the sixth digit signs in without another tap', async () => {
  await requestCode();

  await typeText('Sign-in code', '123456');

  expect(await screen.findByText('Test Rally')).toBeOnTheScreen();
});

test('spaces around the email address are removed', async () => {
  const device = await requestCode(' crew@example.com ');

  expect(device.server.getRequests('POST /auth/request')).toMatchObject([
    { body: { email: 'crew@example.com' } },
  ]);
});

test('an incomplete email address is explained and not sent', async () => {
  const device = await requestCode('crew');

  expect(screen.getByText(/Enter your full email address/)).toBeOnTheScreen();
  expect(device.server.getRequests('POST /auth/request')).toEqual([]);
});

test('a wrong code is cleared for the next attempt', async () => {
  const device = await requestCode();
  device.server.setRoute('POST /auth/verify', () => buildErrorResponse(401, 'invalid_code'));

  await typeText('Sign-in code', '000000');

  expect(screen.getByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('a code that did not reach the server can be sent again without retyping', async () => {
  const device = await requestCode();
  act(() => device.setSignal(false));
  await typeText('Sign-in code', '123456');
  expect(screen.getByText(/Can’t reach server/)).toBeOnTheScreen();

  act(() => device.setSignal(true));
  await pressButton('Sign in');

  expect(await screen.findByText('Test Rally')).toBeOnTheScreen();
});

test('changing the email keeps the address for editing', async () => {
  await requestCode('crew@example.con');

  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('crew@example.con');
});

test('an expired session is explained on Sign-in', async () => {
  await renderApp({
    startScreen: 'events',
    beforeLaunch: ({ server }) =>
      server.setRoute('GET /events', () => buildErrorResponse(401, 'unauthenticated')),
  });

  expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
});
