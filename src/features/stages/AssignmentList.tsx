import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Section } from '../../components/ui';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIncidents } from '../../hooks/incidents/useIncidents';
import { useStages } from '../../hooks/stages/useStages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRetry } from '../../hooks/useRetry';
import { useServerNow } from '../../hooks/useServerNow';
import { IncidentRow } from '../incidents/IncidentRow';
import { selectAssignments } from './selectAssignments';

/** For Medical and Recovery. A failed fetch is shown, because silence reads as "nothing to do". */
export function AssignmentList(): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useServerNow();
  const stages = useStages().data;
  const { role } = useOpenEvent();
  const incidents = useIncidents();
  const assignments = selectAssignments(incidents.data ?? [], role);
  const retryFetch = useRetry(incidents);
  const hasFailed = useIsOffline() || incidents.isError;
  if (assignments.length === 0 && !hasFailed) return null;

  return (
    <Section title="Assigned to you">
      {assignments.map((incident) => (
        <IncidentRow
          key={incident.id}
          incident={incident}
          stage={stages?.find(({ id }) => id === incident.stageId)}
          viewerRole={role}
          nowMs={nowMs}
          onPress={(incidentId) => navigation.navigate('IncidentDetail', { incidentId })}
        />
      ))}
      {hasFailed && (
        <Banner
          tone="warning"
          title="Can’t check for new assignments"
          message="Listen to the radio. Tap to retry."
          onPress={retryFetch}
          trailing={null}
        />
      )}
    </Section>
  );
}
