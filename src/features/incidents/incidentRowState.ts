import { formatAge, formatKmPosition, joinDetails } from '../../helpers/format';
import { isUnseen, isUnseenCritical } from '../../helpers/incidents';
import {
  formatIncidentTitle,
  formatStageCode,
  INCIDENT_STATUS_LABELS,
  ROLE_LABELS,
  SEVERITY_LABELS,
} from '../../helpers/labels';
import { isControlRole, isResponseRole } from '../../helpers/roles';
import type { Incident, Role, Stage } from '../../services/api/types';
import type { Tone } from '../../theme';

type StatusChip = { label: string; tone: Tone };

type IncidentRowState = {
  title: string;
  subtitle: string;
  chip: StatusChip;
  /** `alarm` is an unseen Critical incident; `response` is work for Medical or Recovery. */
  emphasis: 'alarm' | 'response' | 'none';
  accessibilityLabel: string;
};

export function getStatusChip({ status, assignedRole }: Incident): StatusChip {
  if (status === 'resolved') return { label: INCIDENT_STATUS_LABELS.resolved, tone: 'success' };
  if (status === 'acknowledged')
    return { label: INCIDENT_STATUS_LABELS.acknowledged, tone: 'neutral' };
  return { label: assignedRole ? 'Assigned' : INCIDENT_STATUS_LABELS.open, tone: 'warning' };
}

function getEmphasis(incident: Incident, viewerRole: Role): IncidentRowState['emphasis'] {
  if (isControlRole(viewerRole) && isUnseenCritical(incident)) return 'alarm';
  const needsResponse =
    incident.assignedRole === viewerRole || ['medical', 'blockage'].includes(incident.type);
  return isResponseRole(viewerRole) && needsResponse && incident.status !== 'resolved'
    ? 'response'
    : 'none';
}

export function getIncidentRowState(
  incident: Incident,
  stage: Stage | undefined,
  viewerRole: Role,
  nowMs: number,
): IncidentRowState {
  const title = formatIncidentTitle(incident);
  const km = formatKmPosition(incident.distanceFromStartM);
  const position = joinDetails(
    stage ? `${formatStageCode(stage)} ${km}` : km,
    incident.isOffRoute && 'off route',
  );
  const age = formatAge(nowMs - Date.parse(incident.occurredAt));
  const emphasis = getEmphasis(incident, viewerRole);
  const chip: StatusChip =
    isControlRole(viewerRole) && isUnseen(incident)
      ? { label: 'New', tone: emphasis === 'alarm' ? 'critical' : 'info' }
      : getStatusChip(incident);

  return {
    title,
    subtitle: joinDetails(position, incident.reporterRole, age),
    chip,
    emphasis,
    accessibilityLabel: [
      title,
      SEVERITY_LABELS[incident.severity],
      position,
      `reported by ${ROLE_LABELS[incident.reporterRole]}`,
      age,
      chip.label,
    ].join(', '),
  };
}
