import type { CurrentRoute } from '../../hooks/useCurrentRoute';
import type { EventAlert } from '../../services/eventAlerts/types';

/** Nothing appears over or above these screens, so that no target moves during a report. */
export function isReportingRoute(route: CurrentRoute | undefined): boolean {
  return route?.name === 'QuickReport' || route?.name === 'Camera';
}

/** Whether the screen presents the alert's subject itself. */
export function isShownByRoute(alert: EventAlert, route: CurrentRoute | undefined): boolean {
  switch (route?.name) {
    case 'LiveBoard':
      return alert.topic !== 'role';
    case 'StagePicker':
      return alert.topic === 'assignment';
    case 'Clearance':
      return alert.topic === 'clearance' && alert.stageId === route.params?.stageId;
    case 'IncidentDetail':
      return alert.incidentId === route.params?.incidentId;
    default:
      return false;
  }
}
