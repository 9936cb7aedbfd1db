import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { isControlRole } from '../../helpers/roles';
import type { Incident } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';
import { useConnectionStatus } from '../useConnectionStatus';
import { useIncidentMutation } from './useIncidentMutation';

const RETRY_INTERVAL_MS = 5000;

/** Tells the reporter that HQ or SC has `incident` on screen. It retries until that succeeds. */
export function useMarkSeen(incident: Incident): void {
  const { mutate } = useIncidentMutation(incident.id);
  const { role } = useOpenEvent();
  const isFocused = useIsFocused();
  const hasSignal = useConnectionStatus() !== 'noSignal';
  const shouldMark = isControlRole(role) && incident.seenAt === null && isFocused && hasSignal;

  useEffect(() => {
    if (!shouldMark) return;
    const markSeen = (): void => mutate({ action: 'mark-seen' });
    markSeen();
    const timer = setInterval(markSeen, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldMark, incident.id, mutate]);
}
