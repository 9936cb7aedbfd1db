import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Without signal an attempt fails at once, and the tap would seem to have done nothing. */
const PENDING_DURATION_MS = 800;

export function useSendNow(): { sendNow: () => void; isPending: boolean } {
  const { reportQueue } = useServices();
  const [isPending, setIsPending] = useState(false);

  useEffect(() => {
    if (!isPending) return undefined;
    const timer = setTimeout(() => setIsPending(false), PENDING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  function sendNow(): void {
    setIsPending(true);
    reportQueue.restartUploads(['report']);
  }
  return { sendNow, isPending };
}
