import { advanceClock, installFakeClock } from '../../../../__integration__/support/fakeClock';
import {
  buildErrorResponse,
  createFakeServer,
} from '../../../../__integration__/support/fakeServer';
import { createApiClients, toAuthorizationHeader, unwrap } from '../client';

beforeEach(() => installFakeClock());

function createClients(handler) {
  const server = createFakeServer();
  server.setRoute('GET /events', handler);
  server.setRoute('POST /stages/preview', handler);
  const onRejection = jest.fn();
  const dependencies = { apiUrl: 'https://api.test', getToken: () => 'token-1', onRejection };
  return { server, onRejection, ...createApiClients({ ...dependencies, fetch: server.fetch }) };
}

const hangRequest = () => new Promise(() => undefined);

test('sends the current token', async () => {
  const { api, server } = createClients(() => []);
  await api.GET('/events');
  expect(server.getRequests('GET /events')[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test.each([
  ['an API 4xx', () => buildErrorResponse(403, 'forbidden'), 'rejected'],
  ['an API 5xx', () => buildErrorResponse(500, 'internal_error'), 'server'],
  ['a 401 from a proxy', () => new Response('<html>', { status: 401 }), 'server'],
  ['a 200 with HTML', () => new Response('<html>'), 'server'],
  ['an empty 200', () => new Response(''), 'server'],
  ['a failed connection', () => Promise.reject(new TypeError('fetch failed')), 'network'],
])('classifies %s', async (_name, handler, kind) => {
  const { api } = createClients(handler);
  await expect(unwrap(api.GET('/events'))).rejects.toMatchObject({ kind });
});

test.each([
  ['a call', 10_000, ({ api }) => api.GET('/events')],
  ['an upload', 60_000, ({ uploadApi }) => uploadApi.POST('/stages/preview', { body: {} })],
])('times out %s after %i ms', async (_name, timeoutMs, sendCall) => {
  const onFailure = jest.fn();
  unwrap(sendCall(createClients(hangRequest))).catch(onFailure);
  await advanceClock(timeoutMs - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await advanceClock(1);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('reports a rejection of the current token', async () => {
  const { api, onRejection } = createClients(() => buildErrorResponse(401, 'unauthenticated'));
  await api.GET('/events').catch(() => undefined);
  expect(onRejection).toHaveBeenCalledWith(expect.objectContaining({ code: 'unauthenticated' }));
});

test('does not report a rejection of an earlier token', async () => {
  const { api, onRejection } = createClients(() => buildErrorResponse(401, 'unauthenticated'));
  await api.GET('/events', { headers: toAuthorizationHeader('token-0') }).catch(() => undefined);
  expect(onRejection).not.toHaveBeenCalled();
});
