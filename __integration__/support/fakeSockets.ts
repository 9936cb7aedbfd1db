import type { LiveMessage } from '../../src/services/api/types';
import type { SocketHandlers } from '../../src/services/device';

export const CLOSE_CODES = {
  abnormal: 1006,
  unauthenticated: 4401,
  notMember: 4403,
  roleChanged: 4409,
};

function createFakeSocket(url: string, token: string, handlers: SocketHandlers) {
  const socket = {
    url,
    token,
    isClosed: false,
    emitMessage(message: LiveMessage) {
      if (!socket.isClosed) handlers.onMessage(JSON.stringify(message));
    },
    emitReady() {
      socket.emitMessage({ type: 'ready', data: { serverTime: new Date().toISOString() } });
    },
    /** Closes the socket from the server's side. */
    emitClose(code: number) {
      if (socket.isClosed) return;
      socket.close();
      handlers.onClose(code);
    },
    close() {
      socket.isClosed = true;
    },
  };
  return socket;
}

export type FakeSocket = ReturnType<typeof createFakeSocket>;

export function createFakeSockets(onCreate?: (socket: FakeSocket) => void) {
  const sockets: FakeSocket[] = [];
  return {
    /** Every socket that the app created, oldest first. */
    sockets,
    createSocket(url: string, token: string, handlers: SocketHandlers) {
      const socket = createFakeSocket(url, token, handlers);
      sockets.push(socket);
      onCreate?.(socket);
      return socket;
    },
    getOpenSocket() {
      const socket = sockets.find(({ isClosed }) => !isClosed);
      if (!socket) throw new Error(`None of the ${sockets.length} sockets is open`);
      return socket;
    },
  };
}
