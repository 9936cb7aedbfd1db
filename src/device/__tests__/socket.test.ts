import { DeviceEventEmitter } from 'react-native';
import NativeWebSocketModule from 'react-native/Libraries/WebSocket/NativeWebSocketModule';
import NativeWebSocket from 'react-native/Libraries/WebSocket/WebSocket';

import { createSocket } from '../socket';

const LIVE_URL = 'wss://api.example.org/live?eventId=1';

function connectSocket() {
  const handlers = { onMessage: jest.fn(), onClose: jest.fn() };
  const handle = createSocket(LIVE_URL, 'token-1', handlers);
  const [url, , options, id] = NativeWebSocketModule.connect.mock.lastCall;
  const emitEvent = (name, event = {}) => DeviceEventEmitter.emit(name, { id, ...event });
  return { ...handlers, handle, url, options, emitEvent };
}

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.WebSocket = NativeWebSocket;
});

test('the token is sent in the Authorization header and not in the URL', () => {
  const { url, options } = connectSocket();
  expect(options.headers).toEqual({ Authorization: 'Bearer token-1' });
  expect(url).toBe(LIVE_URL);
});

test('a text message reaches the handler', () => {
  const { emitEvent, onMessage } = connectSocket();
  emitEvent('websocketMessage', { type: 'text', data: '{}' });
  expect(onMessage).toHaveBeenCalledWith('{}');
});

test('the close code of the server reaches the handler', () => {
  const { emitEvent, onClose } = connectSocket();
  emitEvent('websocketClosed', { code: 4403 });
  expect(onClose.mock.calls).toEqual([[4403]]);
});

test('a failed connection closes with code 1006', () => {
  const { emitEvent, onClose } = connectSocket();
  emitEvent('websocketFailed', { message: 'Connection refused' });
  expect(onClose.mock.calls).toEqual([[1006]]);
});

test('no handler is called after close', () => {
  const { emitEvent, handle, onClose, onMessage } = connectSocket();
  emitEvent('websocketOpen');
  handle.close();
  emitEvent('websocketMessage', { type: 'text', data: '{}' });
  emitEvent('websocketClosed', { code: 1000 });
  expect(onMessage).not.toHaveBeenCalled();
  expect(onClose).not.toHaveBeenCalled();
});

test('a socket closed during the handshake is closed natively once it opens', () => {
  const { emitEvent, handle } = connectSocket();
  handle.close();
  NativeWebSocketModule.close.mockClear();
  emitEvent('websocketOpen');
  expect(NativeWebSocketModule.close).toHaveBeenCalledTimes(1);
});
