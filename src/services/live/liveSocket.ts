import type { LiveMessage } from '../api/types';
import type { SocketFactory, SocketHandle } from '../device';

const RECONNECT_DELAYS_MS = [1_000, 2_000, 5_000];
const MAX_RECONNECT_DELAY_MS = 10_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** The server sends a heartbeat every 10 s, so this allows one to be lost. */
const SILENCE_TIMEOUT_MS = 25_000;

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const NOT_MEMBER_CLOSE_CODE = 4403;
const ROLE_CHANGED_CLOSE_CODE = 4409;

type SocketRefusal = 'unauthenticated' | 'notMember';

export type LiveSocketOptions = {
  createSocket: SocketFactory;
  url: string;
  token: string;
  onMessage: (message: LiveMessage) => void;
  /** Called whenever a socket or an attempt ends. Messages can be missed from then on. */
  onDisconnect: () => void;
  /** The server refused this user. No further attempt follows. */
  onRefusal: (refusal: SocketRefusal) => void;
};

type LiveSocket = { reconnect: () => void; close: () => void };

/** Keeps one socket open, with backoff between attempts and a timeout on silence. */
export function openLiveSocket(options: LiveSocketOptions): LiveSocket {
  const { createSocket, url, token, onMessage, onDisconnect, onRefusal } = options;
  let socket: SocketHandle | null = null;
  /** The silence timeout while there is a socket, and the backoff delay while there is none. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    clearTimeout(timer);
    socket?.close();
    socket = null;
  }

  function connect(): void {
    setTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);
    socket = createSocket(url, token, { onMessage: handleText, onClose: handleClose });
  }

  function reconnect(): void {
    close();
    failureCount = 0;
    connect();
    onDisconnect();
  }

  function scheduleReconnect(): void {
    close();
    setTimer(connect, RECONNECT_DELAYS_MS[failureCount] ?? MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    onDisconnect();
  }

  function handleText(text: string): void {
    const message: LiveMessage = JSON.parse(text);
    if (message.type === 'ready') failureCount = 0;
    setTimer(scheduleReconnect, SILENCE_TIMEOUT_MS);
    onMessage(message);
  }

  function handleRefusal(refusal: SocketRefusal): void {
    close();
    onDisconnect();
    onRefusal(refusal);
  }

  function handleClose(code: number): void {
    if (code === UNAUTHENTICATED_CLOSE_CODE) handleRefusal('unauthenticated');
    else if (code === NOT_MEMBER_CLOSE_CODE) handleRefusal('notMember');
    else if (code === ROLE_CHANGED_CLOSE_CODE) reconnect();
    else scheduleReconnect();
  }

  connect();
  return { reconnect, close };
}
