import { isOfflineStatus } from '../services/live/connection';
import { useConnectionStatus } from './useConnectionStatus';

export function useIsOffline(): boolean {
  return isOfflineStatus(useConnectionStatus());
}
