import { type CoreServices, createCoreServices } from './coreServices';
import type { DeviceServices } from './device';
import type { KeyValueStorage } from './storage';

export type AppServices = CoreServices & { dispose: () => void };

export function createAppServices(device: DeviceServices, storage: KeyValueStorage): AppServices {
  const core = createCoreServices(device, storage);
  return {
    ...core,
    dispose() {
      core.disposeCore();
    },
  };
}
