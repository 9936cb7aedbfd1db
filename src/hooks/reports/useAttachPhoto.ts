import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { RootStackParamList } from '../../navigation/routes';
import { queryKeys } from '../../lib/queryKeys';
import type { IncidentDetail } from '../../services/api/types';
import { getReportContext } from '../../services/reportQueue/reportContext';
import { useOpenEvent } from '../events/useOpenEvent';

/** Keeps a photo that was just taken and gives it to a draft or to a delivered incident. */
export function useAttachPhoto(
  target: RootStackParamList['Camera'],
): UseMutationResult<void, Error, string> {
  const { device, openEvent, queryClient, reportDrafts, reportQueue } = useServices();
  const event = useOpenEvent();

  async function queuePhoto(incidentId: string, fileName: string): Promise<void> {
    const { incidents, stages } = openEvent.store.getState();
    const incident =
      incidents?.find(({ id }) => id === incidentId) ??
      queryClient.getQueryData<IncidentDetail>(queryKeys.incidentDetail(event.id, incidentId));
    if (!incident) throw new Error(`Incident is not cached: incidentId=${incidentId}`);

    const stage = stages?.find(({ id }) => id === incident.stageId);
    await reportQueue.addPhoto(incident, getReportContext(event, stage), fileName);
  }

  return useMutation({
    async mutationFn(temporaryUri: string) {
      const fileName = await device.photoStorage.savePhoto(temporaryUri);
      if ('draftId' in target) reportDrafts.setPhoto(target.draftId, fileName);
      else await queuePhoto(target.incidentId, fileName);
    },
  });
}
