import { useServices } from '../../context/ServicesContext';
import { unwrap } from '../../services/api/client';
import type { RouteUpload, Stage, StageCopy } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';
import { type EventMutation, useEventMutation } from '../useEventMutation';
import { useRecoverableCreation } from '../useRecoverableCreation';
import { useStages } from './useStages';

export type StageTarget = { kind: 'add' } | { kind: 'edit' | 'anotherRun'; stage: Stage };

/** Without `route`, the stage keeps or copies the route of the target's stage. */
type StageInput = StageCopy & { route?: RouteUpload };

function isSameUpload(first?: RouteUpload, second?: RouteUpload): boolean {
  return (
    first?.gpx === second?.gpx &&
    first?.routeIndex === second?.routeIndex &&
    first?.reverse === second?.reverse
  );
}

export function useSaveStage(target: StageTarget): EventMutation<StageInput> {
  const { api, uploadApi } = useServices();
  const eventId = useOpenEvent().id;

  async function updateStage(stageId: string, { route, ...body }: StageInput): Promise<Stage> {
    const params = { path: { stageId } };
    const stage = await unwrap(api.PATCH('/stages/{stageId}', { params, body }));
    if (!route) return stage;
    return unwrap(uploadApi.PUT('/stages/{stageId}/route', { params, body: route }));
  }

  function postStage({ route, ...body }: StageInput): Promise<Stage> {
    if (target.kind === 'anotherRun') {
      const params = { path: { stageId: target.stage.id } };
      return unwrap(api.POST('/stages/{stageId}/copy', { params, body }));
    }
    if (!route) throw new Error('input.route is required when target.kind is "add"');
    return unwrap(uploadApi.POST('/stages', { body: { eventId, ...body, ...route } }));
  }

  const createStage = useRecoverableCreation<StageInput, Stage>({
    existingRecords: useStages().data ?? [],
    fetchRecords: () =>
      unwrap(api.GET('/events/{eventId}/stages', { params: { path: { eventId } } })),
    isCreatedFrom: (stage, { number, name }) => stage.number === number && stage.name === name,
    createRecord: postStage,
    updateRecord: ({ id }, { route, ...fields }, storedInput) =>
      updateStage(id, isSameUpload(route, storedInput.route) ? fields : { ...fields, route }),
  });

  return useEventMutation(async (input: StageInput) => ({
    type: 'stage.updated',
    data: await (target.kind === 'edit' ? updateStage(target.stage.id, input) : createStage(input)),
  }));
}
