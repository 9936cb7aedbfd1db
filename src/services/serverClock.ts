import { createListeners, type Listeners } from '../lib/listeners';

/** A smaller difference is network delay, not a wrong clock. */
const MIN_CORRECTION_MS = 5_000;

/** The server's time, so that ages stay right on a phone whose clock is wrong. */
export type ServerClock = {
  getNowMs: () => number;
  setServerTime: (serverTime: string) => void;
  onCorrection: Listeners<void>['subscribe'];
};

export function createServerClock(): ServerClock {
  const corrections = createListeners();
  let offsetMs = 0;
  return {
    getNowMs: () => Date.now() + offsetMs,
    setServerTime(serverTime) {
      const measuredOffsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(measuredOffsetMs - offsetMs) < MIN_CORRECTION_MS) return;
      offsetMs = measuredOffsetMs;
      corrections.emit();
    },
    onCorrection: corrections.subscribe,
  };
}
