import type { Incident, Role } from '../../services/api/types';

/** The unresolved incidents assigned to `role`: highest severity first, then the oldest. */
export function selectAssignments(incidents: Incident[], role: Role): Incident[] {
  return incidents
    .filter(({ assignedRole, status }) => assignedRole === role && status !== 'resolved')
    .sort(
      (first, second) =>
        second.severity - first.severity ||
        Date.parse(first.occurredAt) - Date.parse(second.occurredAt),
    );
}
