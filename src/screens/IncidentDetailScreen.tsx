import type { ReactElement } from 'react';

import { PageHeader, QueryView, Screen, Skeleton, SkeletonList } from '../components/ui';
import { IncidentDetail } from '../features/incidents/IncidentDetail';
import { useIncident } from '../hooks/incidents/useIncident';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { StackScreenProps } from '../navigation/routes';

export function IncidentDetailScreen({ route }: StackScreenProps<'IncidentDetail'>): ReactElement {
  const closeScreen = useCloseScreen();
  const { incident, ...result } = useIncident(route.params.incidentId);

  if (incident) {
    return (
      <IncidentDetail key={incident.id} {...result} incident={incident} onBack={closeScreen} />
    );
  }
  return (
    <Screen header={<PageHeader title="Incident" onBack={closeScreen} />}>
      <QueryView
        query={result.detailQuery}
        errorTitle="Can’t load this incident"
        skeleton={
          <>
            <Skeleton height={175} />
            <SkeletonList rowCount={2} />
          </>
        }
      >
        {() => null}
      </QueryView>
    </Screen>
  );
}
