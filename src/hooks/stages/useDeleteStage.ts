import { useServices } from '../../context/ServicesContext';
import { getErrorCode } from '../../lib/errors';
import { unwrap } from '../../services/api/client';
import type { Stage } from '../../services/api/types';
import { type EventMutation, useEventMutation } from '../useEventMutation';

export function useDeleteStage({ id: stageId, version }: Stage): EventMutation<void> {
  const { api } = useServices();
  return useEventMutation<void>(async () => {
    try {
      await unwrap(api.DELETE('/stages/{stageId}', { params: { path: { stageId } } }));
    } catch (error) {
      // A retry after a lost response finds the stage already deleted.
      if (getErrorCode(error) !== 'not_found') throw error;
    }
    return { type: 'stage.removed', data: { id: stageId, version } };
  });
}
