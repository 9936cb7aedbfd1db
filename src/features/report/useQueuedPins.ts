import { useMemo } from 'react';

import { formatKmPosition } from '../../helpers/format';
import { locateDistance } from '../../helpers/geometry';
import { formatIncidentTitle, SEVERITY_LABELS } from '../../helpers/labels';
import { useReportQueue } from '../../hooks/reports/useReportQueue';
import type { Coordinate } from '../../lib/position';
import type { RoutePoint } from '../../services/api/types';
import type { MapPin } from '../../services/device';
import type { QueueEntry, ReportPayload } from '../../services/reportQueue/types';

function locateReport(payload: ReportPayload, routePoints?: RoutePoint[]): Coordinate | null {
  const { lat, lng, distanceFromStartM } = payload;
  if (lat !== null && lng !== null) return { lat, lng };
  if (distanceFromStartM === null || !routePoints?.length) return null;
  return locateDistance(routePoints, distanceFromStartM);
}

function toQueuedPins(
  entries: QueueEntry[],
  stageId: string,
  routePoints?: RoutePoint[],
): MapPin[] {
  return entries.flatMap((entry): MapPin[] => {
    if (entry.kind !== 'report' || entry.payload.stageId !== stageId) return [];
    const { id, payload, failure } = entry;
    const coordinate = locateReport(payload, routePoints);
    if (!coordinate) return [];

    const { lat, lng } = coordinate;
    const { severity } = payload;
    const accessibilityLabel = [
      formatIncidentTitle(payload),
      SEVERITY_LABELS[severity],
      formatKmPosition(payload.distanceFromStartM),
      failure ? 'Failed' : 'Queued',
    ].join(', ');
    return [{ id, lat, lng, severity, variant: 'queued', isPulsing: false, accessibilityLabel }];
  });
}

/** Dashed pins for the user's undelivered reports on a stage. */
export function useQueuedPins(stageId: string, routePoints?: RoutePoint[]): MapPin[] {
  const { entries } = useReportQueue();
  return useMemo(
    () => toQueuedPins(entries, stageId, routePoints),
    [entries, stageId, routePoints],
  );
}
