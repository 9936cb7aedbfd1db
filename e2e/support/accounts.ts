import { randomInt, randomUUID } from 'node:crypto';

import { createDirectApi, fetchSignInCode, signInByEmail } from '../../dev/devApi';
import { unwrap } from '../../src/services/api/client';
import { API_URL } from './addresses';

export function createEmail() {
  return `crew.${randomUUID().slice(0, 8)}@example.com`;
}

export function readSignInCode(email: string) {
  return fetchSignInCode(API_URL, email);
}

/**
 * The server limits sign-in codes per client address. The harness acts as its reverse proxy on
 * loopback and gives each account an address of its own, as separate phones have.
 */
function createProxyHeaders() {
  return { 'X-Forwarded-For': `198.51.100.${randomInt(1, 255)}` };
}

/** Returns the session with API clients that throw an `ApiError` for any failure. */
export async function signIn(email: string) {
  const session = await signInByEmail(API_URL, email, createProxyHeaders());
  return { ...session, ...createDirectApi(API_URL, session.token) };
}

export type Account = Awaited<ReturnType<typeof signIn>>;

/** Creates a user without events. With a null `displayName`, the app asks for a name. */
export async function createAccount(displayName: string | null = 'Sam Peeters'): Promise<Account> {
  const account = await signIn(createEmail());
  if (displayName === null) return account;
  return { ...account, user: await unwrap(account.api.PATCH('/me', { body: { displayName } })) };
}
