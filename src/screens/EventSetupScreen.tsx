import type { ReactElement } from 'react';

import { Button, EmptyState, PageHeader, QueryView, Screen, Section } from '../components/ui';
import { EventDetailsCard } from '../features/setup/EventDetailsCard';
import { SetupStageCard } from '../features/setup/SetupStageCard';
import { useStages } from '../hooks/stages/useStages';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useIsOffline } from '../hooks/useIsOffline';
import type { StackScreenProps } from '../navigation/routes';

export function EventSetupScreen({ navigation }: StackScreenProps<'EventSetup'>): ReactElement {
  const stagesQuery = useStages();
  const isOffline = useIsOffline();
  const closeScreen = useCloseScreen();

  return (
    <Screen
      header={<PageHeader title="Event setup" onBack={closeScreen} />}
      footer={
        stagesQuery.data && (
          <Button
            label="Add stage"
            icon="add"
            onPress={() => navigation.navigate('StageForm', {})}
          />
        )
      }
    >
      <EventDetailsCard onPress={() => navigation.navigate('EditEvent')} />
      <QueryView query={stagesQuery} errorTitle="Can’t load the stages" isOffline={isOffline}>
        {(stages) =>
          stages.length === 0 ? (
            <EmptyState
              icon="map-outline"
              title="Add the first stage"
              message="Have its GPX file on this phone. You check the route before it’s saved."
            />
          ) : (
            <Section title="Stages">
              {stages.map((stage) => (
                <SetupStageCard key={stage.id} stage={stage} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
