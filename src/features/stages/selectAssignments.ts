import { sortByUrgency } from '../../helpers/incidents';
import type { Incident, Role } from '../../services/api/types';

export function selectAssignments(incidents: Incident[], role: Role): Incident[] {
  return sortByUrgency(
    incidents.filter(({ assignedRole, status }) => assignedRole === role && status !== 'resolved'),
  );
}
