import { formatKmPosition } from '../../helpers/format';
import { isUnseenCritical } from '../../helpers/incidents';
import { formatIncidentTitle, INCIDENT_STATUS_LABELS, SEVERITY_LABELS } from '../../helpers/labels';
import type { Incident } from '../../services/api/types';
import type { MapPin } from '../../services/device';

/** Returns a pin for each incident with a position. By default an unseen Critical one pulses. */
export function toMapPins(
  incidents: Incident[],
  isPulsing: (incident: Incident) => boolean = isUnseenCritical,
): MapPin[] {
  return incidents.flatMap((incident): MapPin[] => {
    const { id, lat, lng, severity, status } = incident;
    if (lat === null || lng === null) return [];
    const accessibilityLabel = [
      formatIncidentTitle(incident),
      SEVERITY_LABELS[severity],
      formatKmPosition(incident.distanceFromStartM),
      INCIDENT_STATUS_LABELS[status],
    ].join(', ');
    const variant = status === 'resolved' ? 'resolved' : 'unresolved';
    return [
      { id, lat, lng, severity, variant, isPulsing: isPulsing(incident), accessibilityLabel },
    ];
  });
}
