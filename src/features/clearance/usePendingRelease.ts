import { useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import type { ClearanceRequest, Stage } from '../../services/api/types';

export type PendingRelease = {
  stage: Stage;
  request: ClearanceRequest;
  openedStage: Stage | null;
  onMinimize: () => void;
};

/**
 * The approved request that the 0 car has neither acknowledged nor minimised. The earliest approval
 * comes first, so that a later one does not replace the banner that is being read.
 */
export function usePendingRelease(): PendingRelease | null {
  const { store } = useServices().openEvent;
  const state = useStore(store, (current) => (current.event?.role === '0' ? current : null));
  const [minimizedKeys, setMinimizedKeys] = useState<string[]>([]);
  if (!state?.clearance) return null;

  const approvedRequests = state.clearance.requests
    .filter((request) => request.state === 'approved')
    .sort(
      (first, second) => Date.parse(first.approvedAt ?? '') - Date.parse(second.approvedAt ?? ''),
    );
  for (const request of approvedRequests) {
    const stage = state.stages?.find(({ id }) => id === request.stageId);
    if (!stage || stage.status === 'cleared') continue;
    // A block and its end both change the stage's version, which brings the banner back.
    const key = `${request.id} ${stage.version}`;
    if (minimizedKeys.includes(key)) continue;
    const onMinimize = (): void => setMinimizedKeys([...minimizedKeys, key]);
    return { stage, request, openedStage: state.openedStage, onMinimize };
  }
  return null;
}
