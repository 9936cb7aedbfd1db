import type { ReactElement } from 'react';

import { MissingStage } from '../features/stageMap/MissingStage';
import { StageMapView } from '../features/stageMap/StageMapView';
import { useScreenAwake } from '../hooks/useScreenAwake';
import { useStage } from '../hooks/stages/useStages';
import type { StackScreenProps } from '../navigation/routes';

export function StageMapScreen({ navigation, route }: StackScreenProps<'StageMap'>): ReactElement {
  const stage = useStage(route.params.stageId);
  useScreenAwake();

  return stage ? (
    <StageMapView stage={stage} onBack={navigation.goBack} />
  ) : (
    <MissingStage onBack={navigation.goBack} />
  );
}
