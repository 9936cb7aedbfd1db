import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildIncident, buildUser, STAGE_ID } from './support/factories';
import { CLOSE_CODES } from './support/fakeSockets';
import { advanceTime, renderApp } from './support/renderApp';

async function closeSocket(device, code) {
  act(() => device.getOpenSocket().emitClose(code));
  await advanceTime(100);
}

async function signInAs(device, user) {
  device.server.setRoute('POST /auth/request', () => undefined);
  device.server.setRoute('POST /auth/verify', () => ({ token: 'new-token', user }));
  fireEvent.changeText(screen.getByLabelText('Email'), user.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123456');
  await advanceTime(100);
}

test('the next account sees no event of the previous one while its own list loads', async () => {
  const { device } = await renderApp({ role: 'HQ', incidents: [buildIncident()] });
  await closeSocket(device, CLOSE_CODES.unauthenticated);
  device.server.setRoute('GET /events', () => new Promise(() => undefined));

  await signInAs(device, buildUser({ id: 'user-2' }));

  expect(screen.getByText('Events')).toBeOnTheScreen();
  expect(screen.queryByText(/Test Rally/, { includeHiddenElements: true })).toBeNull();
});

test('a revoked member returns from the Stage map to Events', async () => {
  const { device, data } = await renderApp({ startScreen: 'stageMap' });
  data.events = [];

  await closeSocket(device, CLOSE_CODES.notMember);

  expect(screen.getByText('You’re no longer in Test Rally')).toBeOnTheScreen();
});

test('revocation removes the event’s incidents and routes from the phone’s storage', async () => {
  const readStorage = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  const incidents = [buildIncident({ note: 'Driver injured' })];
  const { device, data } = await renderApp({ startScreen: 'stageMap', incidents });
  await advanceTime(5000);
  expect(await readStorage()).toMatch(/(?=.*Driver injured)(?=.*routePoints)/);
  data.events = [];

  await closeSocket(device, CLOSE_CODES.notMember);
  await advanceTime(5000);

  expect(await readStorage()).not.toMatch(/Driver injured|routePoints/);
});

describe('when HQ becomes course crew', () => {
  async function changeRole(startScreen) {
    const { device, data } = await renderApp({ role: 'HQ', startScreen });
    data.events = [buildEvent({ role: 'CC' })];
    await closeSocket(device, CLOSE_CODES.roleChanged);
    await advanceTime(100);
    return device;
  }

  test('the Stage picker replaces the Live board', async () => {
    await changeRole('event');

    expect(screen.queryByText('Live board')).toBeNull();
    expect(screen.getByRole('button', { name: /^SS1 / })).toBeOnTheScreen();
  });

  test('the socket subscribes to the opened stage', async () => {
    const device = await changeRole('stageMap');

    expect(device.getOpenSocket().url).toContain(`stageId=${STAGE_ID}`);
    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });
});
