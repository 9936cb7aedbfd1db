import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { Permissions, PermissionStates } from '../../services/permissions';

export function usePermissions(): PermissionStates & { requestPermission: Permissions['request'] } {
  const { permissions } = useServices();
  return { ...useStore(permissions.store), requestPermission: permissions.request };
}
