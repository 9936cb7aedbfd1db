import { useConnectionStatus } from './useConnectionStatus';

/** True once the server is known to be out of reach. A brief reconnection does not count. */
export function useIsOffline(): boolean {
  const status = useConnectionStatus();
  return status === 'noSignal' || status === 'unreachable';
}
