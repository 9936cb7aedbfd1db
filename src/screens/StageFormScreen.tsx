import type { ReactElement } from 'react';

import { Button, EmptyState, PageHeader, QueryView, Screen } from '../components/ui';
import { StageForm } from '../features/setup/StageForm';
import { useOpenEvent } from '../hooks/events/useOpenEvent';
import { useStage, useStages } from '../hooks/stages/useStages';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';

const TITLES = { add: 'Add stage', edit: 'Edit stage', anotherRun: 'Add another run' };

export function StageFormScreen({ route }: StackScreenProps<'StageForm'>): ReactElement {
  const { stageId, isAnotherRun } = route.params;
  const stagesQuery = useStages();
  const stage = useStage(stageId);
  const closeScreen = useCloseScreen();
  const kind = isAnotherRun ? 'anotherRun' : 'edit';
  const target = stageId ? stage && ({ kind, stage } as const) : ({ kind: 'add' } as const);

  const header = (
    <PageHeader
      title={TITLES[stageId ? kind : 'add']}
      subtitle={useOpenEvent().name}
      onBack={closeScreen}
    />
  );

  if (stagesQuery.data && target) {
    return <StageForm header={header} target={target} stages={stagesQuery.data} />;
  }
  return (
    <Screen header={header}>
      <QueryView query={stagesQuery} errorTitle="Can’t load the stages">
        {() => (
          <EmptyState
            icon="trash-outline"
            tone="neutral"
            title="This stage was deleted"
            message="It’s no longer part of the event."
          >
            <Button label="Back to Event setup" onPress={closeScreen} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
