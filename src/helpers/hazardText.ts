import type { Incident } from '../services/api/types';
import { formatDistance, formatKmPosition, joinDetails } from './format';
import { INCIDENT_TYPE_LABELS, SEVERITY_LABELS } from './labels';
import type { HazardAhead } from './proximity';

const COUNTDOWN_STEP_M = 10;

/** "Crash". An incident of the type `other` reads "Hazard". */
export function formatHazardName({ type }: Incident): string {
  return type === 'other' ? 'Hazard' : INCIDENT_TYPE_LABELS[type];
}

/** "Crash in 250 m" */
export function formatHazardTitle({ incident, distanceM }: HazardAhead): string {
  const roundedM = Math.max(Math.round(distanceM / COUNTDOWN_STEP_M), 1) * COUNTDOWN_STEP_M;
  return `${formatHazardName(incident)} in ${formatDistance(roundedM)}`;
}

/** "Critical · km 6.8 · reported by 00" */
export function formatHazardDetails(incident: Incident): string {
  return joinDetails(
    SEVERITY_LABELS[incident.severity],
    formatKmPosition(incident.distanceFromStartM),
    `reported by ${incident.reporterRole}`,
  );
}
