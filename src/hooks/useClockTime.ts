import { useEffect, useState } from 'react';

import type { Unsubscribe } from '../lib/listeners';

const TICK_INTERVAL_MS = 10_000;

type Clock = { getNowMs: () => number; onCorrection?: (listener: () => void) => Unsubscribe };

/** The time of `clock` in epoch milliseconds. It updates every 10 s and on each correction. */
export function useClockTime(clock: Clock): number {
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  useEffect(() => {
    const updateNow = (): void => setNowMs(clock.getNowMs());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const unsubscribe = clock.onCorrection?.(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribe?.();
    };
  }, [clock]);

  return nowMs;
}
