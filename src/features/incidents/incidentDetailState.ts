import type { IconName } from '../../components/ui';
import { formatAccuracy, formatKmPosition, formatTimeAgo, joinDetails } from '../../helpers/format';
import { formatStageTitle, SEVERITY_LABELS } from '../../helpers/labels';
import { isResponseRole } from '../../helpers/roles';
import type { Incident, ResponseRole, Role, Stage } from '../../services/api/types';
import type { Tone } from '../../theme';
import { getStatusChip } from './incidentRowState';

type DetailChip = { label: string; tone: Tone; icon?: IconName };

const SEVERITY_TONES = { 1: 'neutral', 2: 'warning', 3: 'danger' } as const;

/** "SS4 Mont Rigi · km 6.8" */
export function formatIncidentPosition(incident: Incident, stage: Stage | undefined): string {
  return joinDetails(
    stage && formatStageTitle(stage),
    formatKmPosition(incident.distanceFromStartM),
  );
}

export function listIncidentChips(incident: Incident, nowMs: number): DetailChip[] {
  const { severity, status, isHazard, occurredAt } = incident;
  const isResolved = status === 'resolved';
  const chips: (DetailChip | false)[] = [
    { label: SEVERITY_LABELS[severity], tone: isResolved ? 'neutral' : SEVERITY_TONES[severity] },
    isHazard && !isResolved && { label: 'Hazard', tone: 'warning', icon: 'warning' },
    getStatusChip(incident),
    { label: formatTimeAgo(nowMs - Date.parse(occurredAt)), tone: 'neutral' },
  ];
  return chips.filter((chip) => chip !== false);
}

/** Says where the position came from: "GPS ±5 m", "km typed in" or "no position". */
export function describePositionSource({ isDistanceTyped, lat, accuracyM }: Incident): string {
  if (isDistanceTyped) return 'km typed in';
  if (lat === null) return 'no position';
  return accuracyM === null ? 'GPS' : `GPS ${formatAccuracy(accuracyM)}`;
}

/** Returns the reasons to doubt the pin. A typed km does not depend on GPS. */
export function listPositionWarnings(incident: Incident): string[] {
  if (incident.isDistanceTyped) return [];
  if (incident.lat === null) return ['Sent without a position. Confirm it by radio.'];
  return [
    ...(incident.isLowAccuracy ? ['Low accuracy: the pin and km may be off.'] : []),
    ...(incident.isOffRoute ? ['Off route: over 200 m from the stage.'] : []),
  ];
}

export function canAcknowledge({ status, assignedRole }: Incident, role: Role): boolean {
  return isResponseRole(role) && status === 'open' && (assignedRole ?? role) === role;
}

/** The Assign sheet's preselection. */
export function suggestResponseRole({ assignedRole, type }: Incident): ResponseRole {
  if (assignedRole && isResponseRole(assignedRole)) return assignedRole;
  return type === 'blockage' || type === 'debris' ? 'REC' : 'MED';
}
