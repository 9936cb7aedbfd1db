import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://api.example.org';
const CELLULAR = { type: 'cellular', isConnected: true, isInternetReachable: true };

function collectSignals(states) {
  const signals = [];
  createNetworkMonitor(API_URL).subscribe((hasSignal) => signals.push(hasSignal));
  states.forEach(NetInfo.addEventListener.mock.calls[0][0]);
  return signals;
}

beforeEach(() => jest.clearAllMocks());

test('reachability is checked against the health endpoint of the server', () => {
  createNetworkMonitor(API_URL);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health` }),
  );
});

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'none', isConnected: false }, false],
])('state %j gives hasSignal %s', (state, expected) => {
  expect(collectSignals([state])).toEqual([expected]);
});

test('a change of network is reported', () => {
  expect(collectSignals([CELLULAR, { ...CELLULAR, type: 'wifi' }])).toEqual([true, true]);
});

test('a change of reachability is not reported', () => {
  expect(collectSignals([CELLULAR, { ...CELLULAR, isInternetReachable: false }])).toEqual([true]);
});

test('the state is refreshed when the app becomes active', () => {
  collectSignals([]);
  AppState.addEventListener.mock.calls[0][1]('active');
  expect(NetInfo.refresh).toHaveBeenCalled();
});
