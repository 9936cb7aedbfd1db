import { PHONE_STATE_KEY, TOKEN_KEY } from '../../dev/browser/storageKeys';
import { type LaunchState, writeLaunchState } from '../../dev/launchState';
import type { PhoneState } from '../../dev/standIns/phoneState';
import type { TokenStorage } from '../../src/services/device';
import type { KeyValueStorage } from '../../src/services/storage';
import { WEB_URL } from './addresses';

/** Returns the localStorage content with which a browser context starts. */
export async function buildStorageState(launchState: LaunchState, phoneState: PhoneState) {
  const items = new Map([[PHONE_STATE_KEY, JSON.stringify({ state: phoneState, version: 0 })]]);
  const setItem = async (key: string, value: string) => void items.set(key, value);
  const storage = {
    setItem,
    getItem: async (key: string) => items.get(key) ?? null,
    removeItem: async (key: string) => void items.delete(key),
  };
  const tokenStorage = { writeToken: (token: string) => setItem(TOKEN_KEY, token) };
  await writeLaunchState(storage as KeyValueStorage, tokenStorage as TokenStorage, launchState);

  const localStorage = [...items].map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: WEB_URL, localStorage }] };
}
