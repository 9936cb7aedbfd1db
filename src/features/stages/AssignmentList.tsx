import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner, Row, RowGroup, Section, SeverityIcon } from '../../components/ui';
import { formatAge, formatKmPosition, joinDetails } from '../../helpers/format';
import { formatIncidentTitle, formatStageCode, SEVERITY_LABELS } from '../../helpers/labels';
import { useOpenEvent } from '../../hooks/events/useOpenEvent';
import { useIncidents } from '../../hooks/incidents/useIncidents';
import { useStage } from '../../hooks/stages/useStages';
import { useServerNow } from '../../hooks/useServerNow';
import type { Incident } from '../../services/api/types';
import { selectAssignments } from './selectAssignments';

/** For Medical and Recovery. A failed fetch is shown, because silence reads as "nothing to do". */
export function AssignmentList(): ReactElement | null {
  const { role } = useOpenEvent();
  const incidents = useIncidents();
  const assignments = selectAssignments(incidents.data ?? [], role);
  if (assignments.length === 0 && !incidents.isError) return null;

  return (
    <Section title="Assigned to you">
      {assignments.map((incident) => (
        <AssignmentCard key={incident.id} incident={incident} />
      ))}
      {incidents.isError && (
        <Banner
          tone="warning"
          title="Can’t check for new assignments"
          message="Listen to the radio. Tap to retry."
          onPress={() => void incidents.refetch()}
          trailing={null}
        />
      )}
    </Section>
  );
}

function AssignmentCard({ incident }: { incident: Incident }): ReactElement {
  const navigation = useNavigation();
  const stage = useStage(incident.stageId);
  const ageMs = useServerNow() - Date.parse(incident.occurredAt);
  const isAcknowledged = incident.status === 'acknowledged';
  const kmText = formatKmPosition(incident.distanceFromStartM);
  const title = formatIncidentTitle(incident);
  const subtitle = joinDetails(
    stage ? `${formatStageCode(stage)} ${kmText}` : kmText,
    formatAge(ageMs),
    isAcknowledged && 'Acknowledged',
  );

  return (
    <RowGroup variant={isAcknowledged ? 'plain' : 'danger'}>
      <Row
        leading={<SeverityIcon severity={incident.severity} />}
        title={title}
        subtitle={subtitle}
        isTitleBold
        aria-label={`${SEVERITY_LABELS[incident.severity]}, ${title}, ${subtitle}`}
        onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
      />
    </RowGroup>
  );
}
