import type { QueryKey } from '@tanstack/react-query';

/** Every key of one event's data starts with `event(eventId)`, so it is removed as a whole. */
export const queryKeys = {
  events: () => ['events'] as const,
  timezones: () => ['timezones'] as const,
  event: (eventId: string) => ['event', eventId] as const,
  stages: (eventId: string) => ['event', eventId, 'stages'] as const,
  route: (eventId: string, stageId: string, routeVersion: number) =>
    ['event', eventId, 'route', stageId, routeVersion] as const,
  incidentLists: (eventId: string) => ['event', eventId, 'incidents'] as const,
  incidents: (eventId: string, stageId: string | null) =>
    ['event', eventId, 'incidents', stageId] as const,
  incidentDetail: (eventId: string, incidentId: string) =>
    ['event', eventId, 'incidentDetail', incidentId] as const,
  clearance: (eventId: string) => ['event', eventId, 'clearance'] as const,
  crew: (eventId: string) => ['event', eventId, 'crew'] as const,
};

/** Returns the part of a key that names its data, such as "events" or "stages". */
export function getResourceName([root, , resource]: QueryKey): string {
  return String(root === 'event' ? resource : root);
}

/** Invite codes and email addresses stay in memory. Routes have their own storage keys. */
const PERSISTED_RESOURCES = ['events', 'stages', 'incidents', 'clearance'];

export function isPersistedKey(queryKey: QueryKey): boolean {
  return PERSISTED_RESOURCES.includes(getResourceName(queryKey));
}
