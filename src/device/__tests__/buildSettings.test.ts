import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { readBuildSettings } from '../buildSettings';

jest.mock('expo-constants', () => ({ expoConfig: null }));

const API_URL = 'https://api.example.org';

test('the configured address takes precedence over the bundler host', () => {
  Constants.expoConfig = { hostUri: '192.168.1.20:8081', extra: { apiUrl: API_URL } };
  expect(readBuildSettings().apiUrl).toBe(API_URL);
});

test('a development build without an address uses the bundler host', () => {
  Constants.expoConfig = { hostUri: '192.168.1.20:8081', extra: {} };
  expect(readBuildSettings().apiUrl).toBe('http://192.168.1.20:8000');
});

test('a release build has no default address', () => {
  Constants.expoConfig = { extra: {} };
  expect(readBuildSettings).toThrow('API_URL');
});

test('a map key counts only on its own platform', () => {
  Constants.expoConfig = {
    extra: { apiUrl: API_URL, hasIosMapKey: true, hasAndroidMapKey: false },
  };
  expect(readBuildSettings().hasMapKey).toBe(Platform.OS === 'ios');
});
