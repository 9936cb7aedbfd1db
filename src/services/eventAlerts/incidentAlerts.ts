import { formatKmPosition, joinDetails } from '../../helpers/format';
import { isUnseen, sortByUrgency } from '../../helpers/incidents';
import { formatIncidentTitle, formatStageCode, SEVERITY_LABELS } from '../../helpers/labels';
import { isControlRole } from '../../helpers/roles';
import type { Incident, Role, Stage } from '../api/types';
import type { EventAlert } from './types';

type IncidentAlertInput = { role: Role; userId: string; stages: Stage[]; incidents: Incident[] };

/** Unseen incidents for HQ and SC, and unacknowledged assignments for Medical and Recovery. */
export function getIncidentAlerts(input: IncidentAlertInput): EventAlert[] {
  const { role, userId, stages, incidents } = input;
  const isControl = isControlRole(role);
  const needsAttention = (incident: Incident): boolean =>
    isControl
      ? isUnseen(incident) && incident.reporterId !== userId
      : incident.assignedRole === role && incident.status === 'open';

  const stageById = new Map(stages.map((stage) => [stage.id, stage]));
  return sortByUrgency(incidents.filter(needsAttention)).map((incident) => {
    const stage = stageById.get(incident.stageId);
    const topic = isControl ? 'newIncident' : 'assignment';
    const isCritical = incident.severity === 3;
    return {
      key: `${topic}:${incident.id}`,
      topic,
      kind: 'incident',
      title: `${isControl ? 'New' : 'Assigned to you'}: ${formatIncidentTitle(incident)}`,
      body: joinDetails(
        SEVERITY_LABELS[incident.severity],
        stage && formatStageCode(stage),
        formatKmPosition(incident.distanceFromStartM),
      ),
      incidentId: incident.id,
      stageId: incident.stageId,
      isUrgent: isCritical || !isControl,
      isRepeating: isCritical && isControl,
    };
  });
}
