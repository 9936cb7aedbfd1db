import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceServices, LocationPermissionState, PermissionState } from './device';

export type PermissionStates = {
  location: LocationPermissionState;
  camera: PermissionState;
  notifications: PermissionState;
};

export type PermissionName = keyof PermissionStates;

export type Permissions = {
  store: StoreApi<PermissionStates>;
  /** Reads every state again without a prompt, since system settings can change them. */
  refresh: () => Promise<void>;
  /** Shows the system prompt. */
  request: (name: PermissionName) => Promise<void>;
};

export function createPermissions({ location, camera, notifier }: DeviceServices): Permissions {
  const store = createStore<PermissionStates>(() => ({
    location: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  }));

  async function updateState(name: PermissionName, state: Promise<string>): Promise<void> {
    try {
      store.setState({ [name]: await state });
    } catch (error) {
      console.warn(`Permission query failed: name=${name}`, error);
    }
  }

  const prompts = {
    location: () => location.requestPermission(),
    camera: () => camera.requestPermission(),
    notifications: () => notifier.register(),
  };

  return {
    store,
    async refresh() {
      await Promise.all([
        updateState('location', location.getPermission()),
        updateState('camera', camera.getPermission()),
        updateState('notifications', notifier.getPermission()),
      ]);
    },
    request: (name) => updateState(name, prompts[name]()),
  };
}
