import type { components } from './schema';

type Schemas = components['schemas'];

export type Clearance = Schemas['Clearance'];
export type ClearanceOverride = Schemas['ClearanceOverride'];
export type ClearanceRequest = Schemas['ClearanceRequest'];
export type ClearanceState = Schemas['ClearanceState'];
export type ErrorBody = Schemas['ErrorBody'];
export type ErrorCode = Schemas['ErrorCode'];
export type Incident = Schemas['Incident'];
export type IncidentAction = Schemas['IncidentAction'];
export type IncidentCreate = Schemas['IncidentCreate'];
export type IncidentDetail = Schemas['IncidentDetail'];
export type IncidentHistoryEntry = Schemas['IncidentHistoryEntry'];
export type IncidentStatus = Schemas['IncidentStatus'];
export type IncidentType = Schemas['IncidentType'];
export type Invite = Schemas['Invite'];
export type LiveMessage = Schemas['LiveMessage'];
export type Member = Schemas['Member'];
export type MemberEvent = Schemas['MemberEvent'];
export type Role = Schemas['Role'];
export type RouteOption = Schemas['RouteOption'];
export type RoutePoint = Schemas['RoutePoint'];
export type Severity = Incident['severity'];
export type Stage = Schemas['Stage'];
export type StageRoute = Schemas['StageRoute'];
export type StageStatus = Schemas['StageStatus'];
export type User = Schemas['User'];
