import { Share } from 'react-native';

import { createDeviceServices } from '..';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => ({ setAudioModeAsync: async () => undefined }));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://api.example.org' } },
}));
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

afterEach(() => jest.restoreAllMocks());

test('the API address comes from the build configuration', () => {
  expect(createDeviceServices().apiUrl).toBe('https://api.example.org');
});

test('a request keeps its abort signal', async () => {
  const request = {};
  const init = { signal: new AbortController().signal };
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({});
  await createDeviceServices().fetch(request, init);
  expect(fetchMock).toHaveBeenCalledWith(request, init);
});

test('text is shared as the message of the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createDeviceServices().shareText('Invite code K7M4QX');
  expect(share).toHaveBeenCalledWith({ message: 'Invite code K7M4QX' });
});
