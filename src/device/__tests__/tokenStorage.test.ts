import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '../tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: async (value, key, options) => mockKeychain.set(key, { value, options }),
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  deleteValueWithKeyAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());
afterEach(() => jest.restoreAllMocks());

test('a written token is read back', async () => {
  await tokenStorage.writeToken('token-1');
  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('a deleted token reads as null', async () => {
  await tokenStorage.writeToken('token-1');
  await tokenStorage.deleteToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token stays readable while the phone is locked', async () => {
  await tokenStorage.writeToken('token-1');
  const [{ options }] = mockKeychain.values();
  expect(options.keychainAccessible).toBe(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
});

test('a locked keychain rejects instead of reading as signed out', async () => {
  jest.spyOn(mockKeychain, 'get').mockImplementation(() => {
    throw new Error('User interaction is not allowed');
  });
  await expect(tokenStorage.readToken()).rejects.toThrow('not allowed');
});
