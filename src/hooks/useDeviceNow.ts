import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 10_000;

/** The device's time in epoch milliseconds, for the age of cached data. It advances every 10 s. */
export function useDeviceNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
