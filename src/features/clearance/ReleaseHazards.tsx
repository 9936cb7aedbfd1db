import type { ReactElement } from 'react';

import { Row, RowGroup, SeverityIcon, Text } from '../../components/ui';
import { formatCount, formatKmPosition, joinDetails } from '../../helpers/format';
import { formatIncidentTitle, SEVERITY_LABELS } from '../../helpers/labels';
import { useIncidents } from '../../hooks/incidents/useIncidents';
import type { Incident } from '../../services/api/types';

type Props = { stageId: string };

function isHazardOnStage(incident: Incident, stageId: string): boolean {
  const isDangerous = incident.isHazard || incident.severity === 3;
  return incident.stageId === stageId && incident.status !== 'resolved' && isDangerous;
}

/** The stage's unresolved hazards in driving order. Without any, it claims nothing. */
export function ReleaseHazards({ stageId }: Props): ReactElement | null {
  const hazards = (useIncidents().data ?? [])
    .filter((incident) => isHazardOnStage(incident, stageId))
    .sort((first, second) => (first.distanceFromStartM ?? 0) - (second.distanceFromStartM ?? 0));
  if (hazards.length === 0) return null;

  return (
    <>
      <Text role="heading" tone="inverse" isBold>
        {`${formatCount(hazards.length, 'hazard')} on this stage`}
      </Text>
      <RowGroup>
        {hazards.map((hazard) => (
          <Row
            key={hazard.id}
            leading={<SeverityIcon severity={hazard.severity} />}
            title={`${formatIncidentTitle(hazard)} at ${formatKmPosition(hazard.distanceFromStartM)}`}
            subtitle={joinDetails(SEVERITY_LABELS[hazard.severity], hazard.note)}
            isTitleBold
          />
        ))}
      </RowGroup>
    </>
  );
}
