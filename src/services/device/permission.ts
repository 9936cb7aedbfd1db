/** `undetermined` means that the system prompt can still be shown. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export type PermissionService<State = PermissionState> = {
  /** Reads the current state without showing a prompt. */
  getPermission: () => Promise<State>;
  requestPermission: () => Promise<State>;
};
