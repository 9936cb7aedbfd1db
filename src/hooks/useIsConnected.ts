import { useConnectionStatus } from './useConnectionStatus';

/** True only while the open event's cached data is known to be complete and current. */
export function useIsConnected(): boolean {
  return useConnectionStatus() === 'connected';
}
