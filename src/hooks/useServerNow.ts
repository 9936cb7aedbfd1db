import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

const TICK_INTERVAL_MS = 10_000;

/** The server's time in epoch milliseconds, for ages. It advances every 10 s. */
export function useServerNow(): number {
  const { serverClock } = useServices();
  const [nowMs, setNowMs] = useState(serverClock.getNowMs);
  useEffect(() => {
    const updateNow = (): void => setNowMs(serverClock.getNowMs());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = serverClock.onCorrection(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [serverClock]);
  return nowMs;
}
