import { type CoreServices, createCoreServices } from './coreServices';
import type { DeviceServices } from './device';
import { createReportingServices, type ReportingServices } from './reporting';
import type { KeyValueStorage } from './storage';
import { createTrackingServices, type TrackingServices } from './tracking';

export type AppServices = CoreServices &
  TrackingServices &
  ReportingServices & { dispose: () => void };

export function createAppServices(device: DeviceServices, storage: KeyValueStorage): AppServices {
  const core = createCoreServices(device, storage);
  const tracking = createTrackingServices(core);
  const reporting = createReportingServices(core, tracking.locationTracker.store);
  return {
    ...core,
    ...tracking,
    ...reporting,
    dispose() {
      reporting.disposeReporting();
      tracking.disposeTracking();
      core.disposeCore();
    },
  };
}
