import type { ReactElement } from 'react';

import { PageHeader, QueryView, Screen, StageStatusChip } from '../components/ui';
import { ClearanceHistory } from '../features/clearance/ClearanceHistory';
import { ClearanceIncidents } from '../features/clearance/ClearanceIncidents';
import { ClearanceSummaryCard } from '../features/clearance/ClearanceSummaryCard';
import { MissingStage } from '../features/stageMap/MissingStage';
import { getStageClearance } from '../helpers/clearance';
import { formatStageTitle } from '../helpers/labels';
import { useClearance } from '../hooks/clearance/useClearance';
import { useStage } from '../hooks/stages/useStages';
import { useIsOffline } from '../hooks/useIsOffline';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';

export function ClearanceScreen({ route }: StackScreenProps<'Clearance'>): ReactElement {
  const closeScreen = useCloseScreen();
  const stage = useStage(route.params.stageId);
  const clearanceQuery = useClearance();
  const isOffline = useIsOffline();
  if (!stage) return <MissingStage onBack={closeScreen} />;

  return (
    // A tapped alert changes the stage of this screen, which must not inherit a typed note.
    <Screen
      key={stage.id}
      header={
        <PageHeader
          title="Clearance"
          subtitle={formatStageTitle(stage)}
          onBack={closeScreen}
          trailing={<StageStatusChip stage={stage} />}
        />
      }
    >
      <QueryView query={clearanceQuery} errorTitle="Can’t load the clearance" isOffline={isOffline}>
        {(clearance) => (
          <>
            <ClearanceSummaryCard
              stage={stage}
              stageClearance={getStageClearance(stage, clearance.requests)}
            />
            <ClearanceIncidents stage={stage} />
            <ClearanceHistory stage={stage} clearance={clearance} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
