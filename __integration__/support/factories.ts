import { METERS_PER_DEGREE } from '../../src/helpers/geometry';
import type { PositionFix } from '../../src/lib/position';
import type {
  ClearanceOverride,
  ClearanceRequest,
  Incident,
  IncidentDetail,
  Invite,
  Member,
  MemberEvent,
  RoutePoint,
  Stage,
  StageRoute,
  User,
} from '../../src/services/api/types';

// The default records refer to each other: one user, event, stage and incident.
export const USER_ID = 'user-1';
export const EVENT_ID = 'event-1';
export const STAGE_ID = 'stage-1';
export const RECORD_TIME = '2027-03-13T10:00:00Z';

const ROUTE_START = { lat: 50, lng: 5 };
const ROUTE_LENGTH_M = 10_000;
const ROUTE_POINT_SPACING_M = 500;

/** The default route runs due north, so a distance along it changes only the latitude. */
export function buildRoutePoint(distanceM: number): RoutePoint {
  return {
    lat: ROUTE_START.lat + distanceM / METERS_PER_DEGREE,
    lng: ROUTE_START.lng,
    distanceM,
  };
}

export function buildStageRoute(overrides: Partial<StageRoute> = {}): StageRoute {
  const routePoints = Array.from(
    { length: ROUTE_LENGTH_M / ROUTE_POINT_SPACING_M + 1 },
    (_, index) => buildRoutePoint(index * ROUTE_POINT_SPACING_M),
  );
  return { stageId: STAGE_ID, routeVersion: 1, routePoints, ...overrides };
}

/** A current, accurate fix of a user who stands `distanceM` along the default route. */
export function buildFix(distanceM = 0, overrides: Partial<PositionFix> = {}): PositionFix {
  const { lat, lng } = buildRoutePoint(distanceM);
  return {
    lat,
    lng,
    accuracyM: 5,
    heading: null,
    speedMps: 0,
    timestampMs: Date.now(),
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return { id: USER_ID, email: 'crew@example.com', displayName: 'Post 4', ...overrides };
}

export function buildEvent(overrides: Partial<MemberEvent> = {}): MemberEvent {
  return {
    id: EVENT_ID,
    name: 'Test Rally',
    startDate: '2027-03-13',
    endDate: '2027-03-14',
    timezone: 'Europe/Brussels',
    alertRadiusM: 300,
    role: 'CC',
    stageCount: 1,
    version: 1,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  const { id, email, displayName } = buildUser();
  return { userId: id, email, displayName, role: 'CC', active: true, ...overrides };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    code: 'K7M4QX',
    eventId: EVENT_ID,
    role: 'CC',
    expiresAt: '2099-01-01T00:00:00Z',
    usedBy: null,
    revoked: false,
    ...overrides,
  };
}

export function buildStage(overrides: Partial<Stage> = {}): Stage {
  return {
    id: STAGE_ID,
    eventId: EVENT_ID,
    number: 1,
    name: 'Forest',
    lengthM: ROUTE_LENGTH_M,
    status: 'live',
    blockingIncidentCount: 0,
    hasHistory: false,
    routeVersion: 1,
    version: 1,
    ...overrides,
  };
}

/** Unless overridden, `lat` and `lng` follow `distanceFromStartM` on the default route. */
export function buildIncident(overrides: Partial<Incident> = {}): Incident {
  const { id = 'incident-1', distanceFromStartM = 3400 } = overrides;
  const point = distanceFromStartM === null ? null : buildRoutePoint(distanceFromStartM);
  return {
    id,
    eventId: EVENT_ID,
    stageId: STAGE_ID,
    clientId: `client-${id}`,
    lat: point?.lat ?? null,
    lng: point?.lng ?? null,
    accuracyM: 5,
    heading: null,
    distanceFromStartM,
    isDistanceTyped: false,
    isLowAccuracy: false,
    isOffRoute: false,
    severity: 2,
    type: 'other',
    note: null,
    carNumber: null,
    isHazard: false,
    photoKey: null,
    reporterId: USER_ID,
    reporterRole: 'CC',
    createdAt: RECORD_TIME,
    receivedAt: RECORD_TIME,
    occurredAt: RECORD_TIME,
    status: 'open',
    assignedRole: null,
    seenAt: null,
    resolvedBy: null,
    resolvedAt: null,
    isClearanceBlocking: overrides.severity === 3 && overrides.status !== 'resolved',
    version: 1,
    ...overrides,
  };
}

export function buildIncidentDetail(overrides: Partial<IncidentDetail> = {}): IncidentDetail {
  const incident = buildIncident(overrides);
  const reportedEntry = {
    id: `history-${incident.id}`,
    action: 'reported' as const,
    actorRole: incident.reporterRole,
    assignedRole: null,
    occurredAt: incident.occurredAt,
  };
  return { history: [reportedEntry], ...incident };
}

export function buildClearanceRequest(overrides: Partial<ClearanceRequest> = {}): ClearanceRequest {
  return {
    id: 'request-1',
    eventId: EVENT_ID,
    stageId: STAGE_ID,
    state: 'requested',
    requestedBy: USER_ID,
    note: null,
    decisionNote: null,
    requestedAt: RECORD_TIME,
    approvedAt: null,
    rejectedAt: null,
    releasedAt: null,
    rejectionReason: null,
    version: 1,
    ...overrides,
  };
}

export function buildClearanceOverride(
  overrides: Partial<ClearanceOverride> = {},
): ClearanceOverride {
  return {
    id: 'override-1',
    eventId: EVENT_ID,
    stageId: STAGE_ID,
    reason: 'Car is clear of the road',
    incidentIds: ['incident-1'],
    createdAt: RECORD_TIME,
    ...overrides,
  };
}
