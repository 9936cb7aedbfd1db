import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import type { Stage } from '../../services/api/types';
import { useOpenEvent } from '../events/useOpenEvent';

function sortByNumber(stages: Stage[]): Stage[] {
  return [...stages].sort((first, second) => first.number - second.number);
}

/** The open event's stages, by number. */
export function useStages(): UseQueryResult<Stage[]> {
  const { queries } = useServices();
  return useQuery({ ...queries.stages(useOpenEvent().id), select: sortByNumber });
}

/** Returns undefined until the stages have loaded, and after the stage is deleted. */
export function useStage(stageId: string | undefined): Stage | undefined {
  const { queries } = useServices();
  return useQuery({
    ...queries.stages(useOpenEvent().id),
    select: (stages) => stages.find(({ id }) => id === stageId),
  }).data;
}
