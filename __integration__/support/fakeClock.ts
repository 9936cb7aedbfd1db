import { RECORD_TIME } from './factories';

/** Starts fake timers at the time of the default records, so that no test depends on the date. */
export function installFakeClock() {
  jest.useFakeTimers({ now: new Date(RECORD_TIME) });
}

export function advanceClock(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
