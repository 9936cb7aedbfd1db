import { useClockTime } from './useClockTime';

const DEVICE_CLOCK = { getNowMs: () => Date.now() };

/** The device's time in epoch milliseconds, for the age of cached data. */
export function useDeviceNow(): number {
  return useClockTime(DEVICE_CLOCK);
}
