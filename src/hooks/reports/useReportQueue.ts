import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { selectUserQueue } from '../../services/reportQueue/queueSummary';
import type { QueueState } from '../../services/reportQueue/types';

/** The signed-in user's part of the queue. */
export function useReportQueue(): QueueState {
  const { reportQueue, session } = useServices();
  const state = useStore(reportQueue.store);
  const userId = useStore(session.store, ({ user }) => user?.id);
  return useMemo(() => selectUserQueue(state, userId), [state, userId]);
}
