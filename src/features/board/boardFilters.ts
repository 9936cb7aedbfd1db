import { isUnseenCritical } from '../../helpers/incidents';
import type { Incident, IncidentStatus, Severity } from '../../services/api/types';

/** A null value does not filter. */
export type BoardFilters = {
  stageId: string | null;
  status: IncidentStatus | 'unresolved' | null;
  severity: Severity | null;
};

export const NO_FILTERS: BoardFilters = { stageId: null, status: null, severity: null };

function matchesFilters(incident: Incident, { stageId, status, severity }: BoardFilters): boolean {
  const matchesStatus =
    status === 'unresolved' ? incident.status !== 'resolved' : incident.status === status;
  return (
    (stageId === null || incident.stageId === stageId) &&
    (status === null || matchesStatus) &&
    (severity === null || incident.severity === severity)
  );
}

/** An unseen Critical incident passes every filter. */
export function filterIncidents(incidents: Incident[], filters: BoardFilters): Incident[] {
  return incidents.filter(
    (incident) => isUnseenCritical(incident) || matchesFilters(incident, filters),
  );
}
