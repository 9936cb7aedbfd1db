import type { PermissionService } from '../../src/services/device';
import type { PhoneStateStore, SimulatedPermissions } from './phoneState';

export function setPermissions(
  store: PhoneStateStore,
  changes: Partial<SimulatedPermissions>,
): void {
  store.setState(({ permissions }) => ({ permissions: { ...permissions, ...changes } }));
}

export function createPermissionService<Name extends keyof SimulatedPermissions>(
  store: PhoneStateStore,
  name: Name,
): PermissionService<SimulatedPermissions[Name]> {
  const getPermission = async (): Promise<SimulatedPermissions[Name]> =>
    store.getState().permissions[name];
  return {
    getPermission,
    requestPermission() {
      const { permissions, promptAnswer } = store.getState();
      if (permissions[name] === 'undetermined') setPermissions(store, { [name]: promptAnswer });
      return getPermission();
    },
  };
}
