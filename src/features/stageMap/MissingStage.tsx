import type { ReactElement } from 'react';

import { Button, EmptyState, PageHeader, QueryView, Screen } from '../../components/ui';
import { useStages } from '../../hooks/stages/useStages';

type Props = { onBack: () => void };

/** Stands in for a stage's screen while the stages load, and after HQ deletes the stage. */
export function MissingStage({ onBack }: Props): ReactElement {
  return (
    <Screen header={<PageHeader title="Stage" onBack={onBack} />}>
      <QueryView query={useStages()} errorTitle="Can’t load the stage">
        {() => (
          <EmptyState
            icon="map-outline"
            title="HQ removed this stage"
            message="Choose another stage to get hazard alerts and to report."
          >
            <Button label="Go back" onPress={onBack} />
          </EmptyState>
        )}
      </QueryView>
    </Screen>
  );
}
