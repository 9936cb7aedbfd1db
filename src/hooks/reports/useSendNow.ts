import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useTimeout } from '../useTimeout';

/** Without signal an attempt fails at once, and the tap would seem to have done nothing. */
const PENDING_DURATION_MS = 800;

export function useSendNow(): { sendNow: () => void; isPending: boolean } {
  const { reportQueue } = useServices();
  const [isPending, setIsPending] = useState(false);

  useTimeout(() => setIsPending(false), PENDING_DURATION_MS, isPending);

  function sendNow(): void {
    setIsPending(true);
    reportQueue.restartUploads(['report']);
  }
  return { sendNow, isPending };
}
