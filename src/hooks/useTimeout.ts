import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once, `delayMs` after each time that `isEnabled` becomes true. */
export function useTimeout(onTimeout: () => void, delayMs: number, isEnabled = true): void {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isEnabled]);
}
