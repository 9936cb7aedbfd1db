import { type CoreServices, createCoreServices } from './coreServices';
import type { DeviceServices } from './device';
import { createEventAlerts, type EventAlerts } from './eventAlerts/eventAlerts';
import { createReportingServices, type ReportingServices } from './reporting';
import type { KeyValueStorage } from './storage';
import { createTrackingServices, type TrackingServices } from './tracking';

export type AppServices = CoreServices &
  TrackingServices &
  ReportingServices & { eventAlerts: EventAlerts; dispose: () => void };

export function createAppServices(device: DeviceServices, storage: KeyValueStorage): AppServices {
  const core = createCoreServices(device, storage);
  const tracking = createTrackingServices(core);
  const reporting = createReportingServices(core, tracking.locationTracker.store);
  const eventAlerts = createEventAlerts(core);
  return {
    ...core,
    ...tracking,
    ...reporting,
    eventAlerts,
    dispose() {
      eventAlerts.dispose();
      reporting.disposeReporting();
      tracking.disposeTracking();
      core.disposeCore();
    },
  };
}
