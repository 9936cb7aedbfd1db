import type { Unsubscribe } from '../../lib/listeners';

export type SocketHandlers = {
  onMessage: (text: string) => void;
  onClose: (code: number) => void;
};

export type SocketHandle = {
  /** Closes the socket. No handler is called afterwards. */
  close: () => void;
};

export type SocketFactory = (url: string, token: string, handlers: SocketHandlers) => SocketHandle;

export type NetworkMonitor = {
  /** Calls `listener` with the current state, then on every change of network. */
  subscribe: (listener: (hasSignal: boolean) => void) => Unsubscribe;
};
