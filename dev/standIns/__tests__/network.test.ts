import { createFakeDevice } from '../../../__integration__/support/fakeDevice';

function postIncident(device) {
  const request = new Request(`${device.apiUrl}/incidents/7/assign`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ role: 'MED' }),
  });
  return device.fetch(request, { signal: new AbortController().signal });
}

test('a request reaches the server while there is a signal', async () => {
  const device = createFakeDevice();
  device.server.setRoute('POST /incidents/:id/assign', ({ params, body }) => [
    params.id,
    body.role,
  ]);

  const response = await postIncident(device);

  expect(await response.json()).toEqual(['7', 'MED']);
});

test('a request without a signal never reaches the server', async () => {
  const device = createFakeDevice({ hasSignal: false });

  await expect(postIncident(device)).rejects.toThrow('no signal');

  expect(device.server.getRequests('POST /incidents/:id/assign')).toEqual([]);
});

test('the response is lost when the signal drops during a request', async () => {
  const device = createFakeDevice();
  device.server.setRoute('POST /incidents/:id/assign', () => device.setSignal(false));

  await expect(postIncident(device)).rejects.toThrow('no signal');
});

test('dropping the signal closes an open socket abnormally', async () => {
  const device = createFakeDevice();
  const closeCode = new Promise((resolve) => {
    device.createSocket('wss://api.test/live', 'token', { onMessage() {}, onClose: resolve });
  });

  device.setSignal(false);

  expect(await closeCode).toBe(1006);
  expect(device.sockets[0].isClosed).toBe(true);
});
