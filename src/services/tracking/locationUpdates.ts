import type { Unsubscribe } from '../../lib/listeners';
import type { PositionFix } from '../../lib/position';
import type { AppStatus } from '../appStatus';
import type { LocationService } from '../device';
import { LAST_FIX_MAX_AGE_MS } from './fixLimits';

const RETRY_DELAY_MS = 5_000;

type LocationUpdatesOptions = {
  location: LocationService;
  appStatus: Pick<AppStatus, 'waitForForeground'>;
  onFix: (fix: PositionFix) => void;
  onCompassHeading: (heading: number) => void;
  onStart: () => void;
  onFailure: () => void;
};

/**
 * Starts the platform's location updates, and tries again until they run. No callback is called
 * after the returned function, even if a start was still pending.
 */
export function startLocationUpdates(options: LocationUpdatesOptions): Unsubscribe {
  const { location, appStatus, onFix, onCompassHeading, onStart, onFailure } = options;
  const unsubscribers: Unsubscribe[] = [];
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function keepSubscription(unsubscribe: Unsubscribe): void {
    if (isStopped) unsubscribe();
    else unsubscribers.push(unsubscribe);
  }

  function forwardFix(fix: PositionFix | null): void {
    if (fix && !isStopped) onFix(fix);
  }

  function forwardCompassHeading(heading: number): void {
    if (!isStopped) onCompassHeading(heading);
  }

  async function watchPosition(): Promise<void> {
    await appStatus.waitForForeground();
    if (isStopped) return;
    try {
      keepSubscription(await location.watchPosition(forwardFix));
      if (!isStopped) onStart();
    } catch {
      if (isStopped) return;
      onFailure();
      retryTimer = setTimeout(watchPosition, RETRY_DELAY_MS);
    }
  }

  void watchPosition();
  // Tracking works without either: a phone can lack a compass, and a cached fix.
  void Promise.allSettled([
    location.getLastKnownFix(LAST_FIX_MAX_AGE_MS).then(forwardFix),
    location.watchCompassHeading(forwardCompassHeading).then(keepSubscription),
  ]);

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
