import type { SocketFactory } from '../services/device';

/** React Native's constructor takes request headers, which the DOM type does not declare. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export const createSocket: SocketFactory = (url, token, { onMessage, onClose }) => {
  const NativeWebSocket = WebSocket as unknown as NativeWebSocketConstructor;
  const socket = new NativeWebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });

  socket.onmessage = ({ data }) => {
    if (typeof data === 'string') onMessage(data);
  };
  // A failure also ends in a close event, with code 1006, so no error handler is needed.
  socket.onclose = ({ code }) => onClose(code);

  return {
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      if (socket.readyState === WebSocket.CONNECTING) {
        // Android ignores `close` during the handshake and would leave the socket connected.
        socket.onopen = () => socket.close();
      } else {
        socket.close();
      }
    },
  };
};
