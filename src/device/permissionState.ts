import type { PermissionState } from '../services/device';

type PermissionResponse = { status: string; canAskAgain: boolean };

export function toPermissionState({ status, canAskAgain }: PermissionResponse): PermissionState {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
