import type { CoreServices } from './coreServices';
import { createHazardMonitor, type HazardMonitor } from './tracking/hazardMonitor';
import { createLocationTracker } from './tracking/locationTracker';
import type { LocationTracker } from './tracking/types';

export type TrackingServices = {
  locationTracker: LocationTracker;
  hazardMonitor: HazardMonitor;
  disposeTracking: () => void;
};

export function createTrackingServices(core: CoreServices): TrackingServices {
  const locationTracker = createLocationTracker(core);
  const hazardMonitor = createHazardMonitor(core, locationTracker);
  return {
    locationTracker,
    hazardMonitor,
    disposeTracking() {
      hazardMonitor.dispose();
      locationTracker.dispose();
    },
  };
}
