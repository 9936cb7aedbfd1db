import { createStore, type StoreApi } from 'zustand/vanilla';

import type { User } from './api/types';
import type { TokenStorage } from './device';
import { type KeyValueStorage, logStorageError } from './storage';

export type SessionState =
  | { status: 'loading'; user: null; token: null; hasExpired: false }
  | { status: 'signedOut'; user: null; token: null; hasExpired: boolean }
  | { status: 'signedIn'; user: User; token: string; hasExpired: false };

export type Session = {
  store: StoreApi<SessionState>;
  restore: () => Promise<void>;
  signIn: (credentials: { token: string; user: User }) => Promise<void>;
  updateUser: (user: User) => Promise<void>;
  /** Ends the session on this phone. `hasExpired` means that the server refused the token. */
  signOut: (options?: { hasExpired: boolean }) => Promise<void>;
};

const USER_STORAGE_KEY = 'session:user';

/**
 * The stored user is written after the token and removed before it, so a token is never paired
 * with another account, and a keychain entry that survives a reinstall is ignored.
 */
export function createSession(storage: KeyValueStorage, tokenStorage: TokenStorage): Session {
  const store = createStore<SessionState>(() => ({
    status: 'loading',
    user: null,
    token: null,
    hasExpired: false,
  }));

  const setSignedIn = (user: User, token: string): void =>
    store.setState({ status: 'signedIn', user, token, hasExpired: false });
  const setSignedOut = (hasExpired: boolean): void =>
    store.setState({ status: 'signedOut', user: null, token: null, hasExpired });
  const writeUser = (user: User): Promise<void> =>
    storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));

  return {
    store,
    async restore() {
      try {
        const [userJson, token] = await Promise.all([
          storage.getItem(USER_STORAGE_KEY),
          tokenStorage.readToken(),
        ]);
        if (userJson && token) return setSignedIn(JSON.parse(userJson), token);
      } catch (error) {
        logStorageError(error);
      }
      setSignedOut(false);
    },
    async signIn({ token, user }) {
      try {
        await storage.removeItem(USER_STORAGE_KEY);
        await tokenStorage.writeToken(token);
        await writeUser(user);
      } catch (error) {
        logStorageError(error);
      }
      setSignedIn(user, token);
    },
    async updateUser(user) {
      const { user: currentUser, token } = store.getState();
      if (!token || currentUser.id !== user.id) return;
      setSignedIn(user, token);
      await writeUser(user).catch(logStorageError);
    },
    async signOut({ hasExpired } = { hasExpired: false }) {
      setSignedOut(hasExpired);
      await storage.removeItem(USER_STORAGE_KEY).catch(logStorageError);
      await tokenStorage.deleteToken().catch(logStorageError);
    },
  };
}
