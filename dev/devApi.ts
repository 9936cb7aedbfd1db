import { createApiClients, unwrap } from '../src/services/api/client';
import type { Role, User } from '../src/services/api/types';

export type DevLogin = { role: Role; email: string; displayName: string };

/** Returns the app's API clients on a connection that the signal switch does not affect. */
export function createDirectApi(
  apiUrl: string,
  token: string | null = null,
): ReturnType<typeof createApiClients> {
  return createApiClients({
    apiUrl,
    fetch: (request, init) => fetch(request, init),
    getToken: () => token,
    onRejection: () => undefined,
  });
}

/** The development server's own routes are not part of the OpenAPI document. */
async function fetchDevRoute<Body>(apiUrl: string, path: string): Promise<Body> {
  const response = await fetch(`${apiUrl}/dev/${path}`);
  if (!response.ok) throw new Error(`GET /dev/${path} returned ${response.status}`);
  return response.json();
}

export function fetchDevLogins(apiUrl: string): Promise<DevLogin[]> {
  return fetchDevRoute(apiUrl, 'logins');
}

/** Returns the latest code that the development mailer sent to `email`. */
export async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const path = `sign-in-code?${new URLSearchParams({ email })}`;
  return (await fetchDevRoute<{ code: string }>(apiUrl, path)).code;
}

export async function signInByEmail(
  apiUrl: string,
  email: string,
  headers: Record<string, string> = {},
): Promise<{ token: string; user: User }> {
  const { api } = createDirectApi(apiUrl);
  await unwrap(api.POST('/auth/request', { body: { email }, headers }));
  const code = await fetchSignInCode(apiUrl, email);
  return unwrap(api.POST('/auth/verify', { body: { email, code } }));
}
