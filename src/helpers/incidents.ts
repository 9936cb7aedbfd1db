import type { Incident } from '../services/api/types';

/** No HQ or SC user has opened or resolved the incident. */
export function isUnseen(incident: Incident): boolean {
  return incident.seenAt === null && incident.status !== 'resolved';
}

export function isUnseenCritical(incident: Incident): boolean {
  return incident.severity === 3 && isUnseen(incident);
}

/** Sorts unresolved before resolved, then by severity, then newest first. */
export function sortByUrgency(incidents: Incident[]): Incident[] {
  return incidents
    .map((incident) => ({ incident, occurredAtMs: Date.parse(incident.occurredAt) }))
    .sort(
      (first, second) =>
        Number(first.incident.status === 'resolved') -
          Number(second.incident.status === 'resolved') ||
        second.incident.severity - first.incident.severity ||
        second.occurredAtMs - first.occurredAtMs,
    )
    .map(({ incident }) => incident);
}
