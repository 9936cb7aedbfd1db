import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { isControlRole } from '../../helpers/roles';
import type { Stage } from '../../services/api/types';
import { POLL_INTERVAL_MS } from '../../services/live/subscription';
import { useOpenEvent } from '../events/useOpenEvent';

/**
 * Keeps the incidents of a stage current when the socket does not report on it, because a crew has
 * not opened it. A Critical incident changes the stage's version, which fetches them at once.
 */
export function useIncidentPolling(stage: Stage): void {
  const { queries, openEvent } = useServices();
  const event = useOpenEvent();
  const isOpened = useStore(openEvent.store, (state) => state.openedStage?.id === stage.id);
  const shouldPoll = !isOpened && !isControlRole(event.role);
  const { refetch } = useQuery({
    ...queries.incidents(event, stage.id),
    refetchInterval: shouldPoll && POLL_INTERVAL_MS,
  });

  useEffect(() => {
    if (shouldPoll) void refetch();
  }, [shouldPoll, refetch, stage.version]);
}
