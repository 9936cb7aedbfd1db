import { randomUUID } from 'expo-crypto';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { PhotoStorage, TokenStorage } from '../../src/services/device';
import { DEFAULT_PHONE_STATE, type PhoneStateStore } from '../standIns/phoneState';
import { PHONE_STATE_KEY, PHOTO_KEY_PREFIX, TOKEN_KEY } from './storageKeys';

export function createPersistedPhoneState(): PhoneStateStore {
  return createStore(
    persist(() => DEFAULT_PHONE_STATE, {
      name: PHONE_STATE_KEY,
      storage: createJSONStorage(() => localStorage),
    }),
  );
}

export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Stores the data URLs that the simulated camera returns. */
export const photoStorage: PhotoStorage = {
  async savePhoto(dataUrl) {
    const fileName = `${randomUUID()}.jpg`;
    localStorage.setItem(PHOTO_KEY_PREFIX + fileName, dataUrl);
    return fileName;
  },
  getPhotoUri: (fileName) => localStorage.getItem(PHOTO_KEY_PREFIX + fileName) ?? '',
  async openPhoto(fileName) {
    const dataUrl = photoStorage.getPhotoUri(fileName);
    return dataUrl ? (await fetch(dataUrl)).blob() : null;
  },
  deletePhoto: async (fileName) => localStorage.removeItem(PHOTO_KEY_PREFIX + fileName),
};
