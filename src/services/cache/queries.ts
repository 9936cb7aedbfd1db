import type { QueryKey } from '@tanstack/react-query';

import { isControlRole } from '../../helpers/roles';
import { queryKeys } from '../../lib/queryKeys';
import { type ApiClient, unwrap } from '../api/client';
import type { Clearance, Incident, MemberEvent, RoutePoint, Stage } from '../api/types';
import type { EventCache } from './eventCache';
import {
  createClearanceReducer,
  createIncidentsReducer,
  createStagesReducer,
  reduceEvents,
} from './messageReducers';
import type { RouteDownloader } from './routeDownloader';
import type { RouteStorage } from './routeStorage';

export type QueryDefinition<Data> = {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  staleTime?: number;
};

export type Queries = {
  events: () => QueryDefinition<MemberEvent[]>;
  stages: (eventId: string) => QueryDefinition<Stage[]>;
  route: (stage: Stage) => QueryDefinition<RoutePoint[]>;
  /** Everything that the user sees with `stageId` opened: the same set that the socket sends. */
  incidents: (event: MemberEvent, stageId: string | null) => QueryDefinition<Incident[]>;
  clearance: (eventId: string) => QueryDefinition<Clearance>;
};

type QueryDependencies = {
  api: ApiClient;
  eventCache: EventCache;
  routeDownloader: RouteDownloader;
  routeStorage: RouteStorage;
};

/** HQ and SC see every stage, so opening one changes neither their list nor their socket. */
export function getStageScope(event: MemberEvent, stageId: string | null): string | null {
  return isControlRole(event.role) ? null : stageId;
}

/** The live connection keeps the event's queries current, so a mounting screen does not refetch. */
export function createQueries(dependencies: QueryDependencies): Queries {
  const { api, eventCache, routeDownloader, routeStorage } = dependencies;

  async function fetchIncidents(eventId: string, stageId: string | null): Promise<Incident[]> {
    const [eventIncidents, stageIncidents] = await Promise.all([
      unwrap(api.GET('/events/{eventId}/incidents', { params: { path: { eventId } } })),
      stageId
        ? unwrap(api.GET('/stages/{stageId}/incidents', { params: { path: { stageId } } }))
        : [],
    ]);
    return [...stageIncidents, ...eventIncidents.filter((item) => item.stageId !== stageId)];
  }

  async function loadRoute({ id: stageId, eventId, routeVersion }: Stage): Promise<RoutePoint[]> {
    const storedRoute = await routeStorage.readRoute(eventId, stageId);
    if (storedRoute && storedRoute.routeVersion >= routeVersion) return storedRoute.routePoints;
    const route = await routeDownloader.downloadRoute(stageId);
    void routeStorage.writeRoute(eventId, route);
    return route.routePoints;
  }

  return {
    events: () => ({
      queryKey: queryKeys.events(),
      queryFn: () => eventCache.fetchAndReplay(() => unwrap(api.GET('/events')), reduceEvents),
    }),
    stages: (eventId) => ({
      queryKey: queryKeys.stages(eventId),
      staleTime: Infinity,
      queryFn: () =>
        eventCache.fetchAndReplay(
          () => unwrap(api.GET('/events/{eventId}/stages', { params: { path: { eventId } } })),
          createStagesReducer(eventId),
        ),
    }),
    route: (stage) => ({
      queryKey: queryKeys.route(stage.eventId, stage.id, stage.routeVersion),
      staleTime: Infinity,
      queryFn: () => loadRoute(stage),
    }),
    incidents(event, stageId) {
      const stageScope = getStageScope(event, stageId);
      return {
        queryKey: queryKeys.incidents(event.id, stageScope),
        staleTime: Infinity,
        queryFn: () =>
          eventCache.fetchAndReplay(
            () => fetchIncidents(event.id, stageScope),
            createIncidentsReducer(event.id, stageScope),
          ),
      };
    },
    clearance: (eventId) => ({
      queryKey: queryKeys.clearance(eventId),
      staleTime: Infinity,
      queryFn: () =>
        eventCache.fetchAndReplay(
          () => unwrap(api.GET('/events/{eventId}/clearance', { params: { path: { eventId } } })),
          createClearanceReducer(eventId),
        ),
    }),
  };
}
