import type { SocketFactory } from '../../src/services/device';

/** A browser cannot set the Authorization header; the development server reads the subprotocol. */
export const createBrowserSocket: SocketFactory = (url, token, handlers) => {
  const socket = new WebSocket(url, ['bearer', token]);
  socket.onmessage = (message) => handlers.onMessage(message.data);
  socket.onclose = ({ code }) => handlers.onClose(code);
  return {
    close() {
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
