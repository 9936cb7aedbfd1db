import { useServices } from '../context/ServicesContext';
import { useClockTime } from './useClockTime';

/** The server's time in epoch milliseconds, for the age of a record. */
export function useServerNow(): number {
  return useClockTime(useServices().serverClock);
}
