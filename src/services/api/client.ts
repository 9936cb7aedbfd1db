import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from '../../lib/errors';
import type { DeviceServices } from '../device';
import type { paths } from './schema';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const NO_CONTENT_STATUS = 204;

export type ApiClient = Client<paths>;

type ApiDependencies = Pick<DeviceServices, 'apiUrl' | 'fetch'> & {
  getToken: () => string | null;
  /** Called when the API rejects a request that carried the current token. */
  onRejection: (error: ApiError) => void;
};

type ReceivedResponse = { status: number; text: string };

/** Returns a client for JSON calls, and one that sends its body as a multipart upload. */
export function createApiClients(dependencies: ApiDependencies): {
  api: ApiClient;
  uploadApi: ApiClient;
} {
  const baseUrl = dependencies.apiUrl;
  return {
    api: createClient<paths>({
      baseUrl,
      fetch: (request) => sendRequest(dependencies, request, REQUEST_TIMEOUT_MS),
    }),
    uploadApi: createClient<paths>({
      baseUrl,
      fetch: (request) => sendRequest(dependencies, request, UPLOAD_TIMEOUT_MS),
      bodySerializer: toFormData,
    }),
  };
}

/** Resolves to the response body of a client call, or rejects with an `ApiError`. */
export async function unwrap<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  try {
    return (await call).data as Data;
  } catch (error) {
    // `sendRequest` throws for every failure except a 2xx whose body is not JSON.
    throw error instanceof ApiError ? error : new ApiError('server');
  }
}

export function toAuthorizationHeader(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}

async function sendRequest(
  { fetch, getToken, onRejection }: ApiDependencies,
  request: Request,
  timeoutMs: number,
): Promise<Response> {
  const getAuthorization = (): string | null => {
    const token = getToken();
    return token && toAuthorizationHeader(token).Authorization;
  };
  const authorization = request.headers.get('Authorization') ?? getAuthorization();
  if (authorization) request.headers.set('Authorization', authorization);

  const { status, text } = await fetchWithTimeout(fetch, request, timeoutMs);
  if (status === NO_CONTENT_STATUS) return new Response(null, { status });
  if (status < 300 && text) return new Response(text, { status });

  const body = parseErrorBody(text);
  const isRejection = body !== undefined && status >= 400 && status < 500;
  const error = new ApiError(isRejection ? 'rejected' : 'server', { status, body });
  if (isRejection && authorization && authorization === getAuthorization()) onRejection(error);
  throw error;
}

async function fetchWithTimeout(
  fetch: DeviceServices['fetch'],
  request: Request,
  timeoutMs: number,
): Promise<ReceivedResponse> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { status: response.status, text: await response.text() };
  } catch {
    const hasTimedOut = controller.signal.aborted && !request.signal.aborted;
    throw new ApiError(hasTimedOut ? 'timeout' : 'network');
  } finally {
    clearTimeout(timer);
  }
}

function parseErrorBody(text: string): ErrorBody | undefined {
  try {
    const body = JSON.parse(text);
    return typeof body.code === 'string' && typeof body.message === 'string' ? body : undefined;
  } catch {
    return undefined;
  }
}

function toFormData(body: unknown): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(body as object)) {
    if (value === undefined || value === null) continue;
    formData.append(name, typeof value === 'object' ? value : String(value));
  }
  return formData;
}
