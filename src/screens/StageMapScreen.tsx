import type { ReactElement } from 'react';

import { MissingStage } from '../features/stageMap/MissingStage';
import { StageMapView } from '../features/stageMap/StageMapView';
import { useScreenAwake } from '../hooks/useScreenAwake';
import { useStage } from '../hooks/stages/useStages';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';

export function StageMapScreen({ route }: StackScreenProps<'StageMap'>): ReactElement {
  const closeScreen = useCloseScreen();
  const stage = useStage(route.params.stageId);
  useScreenAwake();

  return stage ? (
    <StageMapView stage={stage} onBack={closeScreen} />
  ) : (
    <MissingStage onBack={closeScreen} />
  );
}
