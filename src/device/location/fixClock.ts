/** How far the interval between two arrivals may differ from the interval between the fixes. */
const INTERVAL_TOLERANCE_RATIO = 0.25;
/** Absorbs the variation in delivery latency that the measured offset contains. */
const FUTURE_TOLERANCE_MS = 2_000;
/** Bounds how long one fix with a future timestamp makes the following fixes look out of order. */
const ORDERING_WINDOW_MS = 10_000;

type FixClock = {
  /** Records that a fix arrived now. Returns false for a repeated or out-of-order fix. */
  recordArrival: (fixTimeMs: number) => boolean;
  /** Returns null when the fix lies in the future, because its age is then unknown. */
  toDeviceTime: (fixTimeMs: number) => number | null;
};

/**
 * Converts fix timestamps to the device clock. Android can stamp a fix with satellite time, which
 * differs from `Date.now()` when the device clock is wrong.
 *
 * The arrival time is no substitute: it would make a cached or delayed fix look current. The offset
 * is therefore measured only while fixes arrive at the rate at which they were taken.
 */
export function createFixClock(): FixClock {
  let offsetMs = 0;
  let previous: { fixTimeMs: number; arrivalTimeMs: number } | null = null;

  return {
    recordArrival(fixTimeMs) {
      const arrivalTimeMs = Date.now();
      // An arrival before the previous one means that the device clock was set back.
      if (previous && arrivalTimeMs >= previous.arrivalTimeMs) {
        const arrivalIntervalMs = arrivalTimeMs - previous.arrivalTimeMs;
        const fixIntervalMs = fixTimeMs - previous.fixTimeMs;
        if (fixIntervalMs <= 0 && arrivalIntervalMs < ORDERING_WINDOW_MS) return false;

        const intervalErrorMs = Math.abs(arrivalIntervalMs - fixIntervalMs);
        if (intervalErrorMs <= fixIntervalMs * INTERVAL_TOLERANCE_RATIO) {
          offsetMs = arrivalTimeMs - fixTimeMs;
        }
      }
      previous = { fixTimeMs, arrivalTimeMs };
      return true;
    },

    toDeviceTime(fixTimeMs) {
      const nowMs = Date.now();
      const deviceTimeMs = Math.round(fixTimeMs + offsetMs);
      return deviceTimeMs > nowMs + FUTURE_TOLERANCE_MS ? null : Math.min(deviceTimeMs, nowMs);
    },
  };
}
