import type { ReactElement } from 'react';

import { MissingStage } from '../features/stageMap/MissingStage';
import { StageIncidentsView } from '../features/stageMap/StageIncidentsView';
import { useStage } from '../hooks/stages/useStages';
import type { StackScreenProps } from '../navigation/routes';

export function StageIncidentsScreen({
  navigation,
  route,
}: StackScreenProps<'StageIncidents'>): ReactElement {
  const stage = useStage(route.params.stageId);

  return stage ? (
    <StageIncidentsView stage={stage} onBack={navigation.goBack} />
  ) : (
    <MissingStage onBack={navigation.goBack} />
  );
}
