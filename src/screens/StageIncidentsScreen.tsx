import type { ReactElement } from 'react';

import { MissingStage } from '../features/stageMap/MissingStage';
import { StageIncidentsView } from '../features/stageMap/StageIncidentsView';
import { useStage } from '../hooks/stages/useStages';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';

export function StageIncidentsScreen({ route }: StackScreenProps<'StageIncidents'>): ReactElement {
  const closeScreen = useCloseScreen();
  const stage = useStage(route.params.stageId);

  return stage ? (
    <StageIncidentsView stage={stage} onBack={closeScreen} />
  ) : (
    <MissingStage onBack={closeScreen} />
  );
}
