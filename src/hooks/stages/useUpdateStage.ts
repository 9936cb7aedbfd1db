import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';
import type { StageUpdate } from '../../services/api/types';
import { type EventMutation, useEventMutation } from '../useEventMutation';

export function useUpdateStage(stageId: string): EventMutation<StageUpdate> {
  const { api } = useServices();
  return useEventMutation(async (body: StageUpdate) => ({
    type: 'stage.updated',
    data: await unwrap(api.PATCH('/stages/{stageId}', { params: { path: { stageId } }, body })),
  }));
}
