import { matchRoute } from './matchRoute';

export type FakeRequest = {
  method: string;
  path: string;
  /** The values of the route's `:name` segments. */
  params: Record<string, string>;
  headers: Headers;
  /** The parsed body of a JSON request. */
  body: any;
};

/**
 * Returns a Response, a value to send as JSON, or undefined for 204. A handler that throws is a
 * network failure, and one that never settles is a request that hangs until it is aborted.
 */
type RouteHandler = (request: FakeRequest) => unknown;

export function buildJsonResponse(body: unknown, status = 200) {
  return new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });
}

export function buildErrorResponse(status: number, code: string, fields?: Record<string, string>) {
  return buildJsonResponse({ code, message: code, fields }, status);
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_, reject) => {
    signal.addEventListener('abort', () => reject(new Error('fetch failed: aborted')));
  });
}

export function createFakeServer() {
  const routes: { route: string; handler: RouteHandler }[] = [];
  const requests: FakeRequest[] = [];

  async function fetch(request: Request, { signal }: { signal: AbortSignal }) {
    const { method, headers } = request;
    const path = new URL(request.url).pathname;
    const isJson = headers.get('Content-Type')?.includes('json');
    const text = isJson ? await request.text() : '';
    const entry = routes.find(({ route }) => matchRoute(route, { method, path }));
    const params = (entry && matchRoute(entry.route, { method, path })) ?? {};
    const fakeRequest = {
      method,
      path,
      params,
      headers,
      body: text ? JSON.parse(text) : undefined,
    };
    requests.push(fakeRequest);
    if (!entry) return buildErrorResponse(404, 'not_found');

    const result = await Promise.race([entry.handler(fakeRequest), rejectOnAbort(signal)]);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : buildJsonResponse(result);
  }

  return {
    fetch,
    /** The handler that was set last takes precedence. An unknown route answers 404. */
    setRoute: (route: string, handler: RouteHandler) => void routes.unshift({ route, handler }),
    getRequests: (route: string) => requests.filter((request) => matchRoute(route, request)),
  };
}
