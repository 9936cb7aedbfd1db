import type {
  Incident,
  IncidentStatus,
  IncidentType,
  Role,
  Severity,
  Stage,
  StageStatus,
} from '../services/api/types';

/** In display order. `Object.keys(ROLE_LABELS)` would move the numeric key "0" to the front. */
export const ROLES: Role[] = ['HQ', 'SC', 'RACB', '000', '00', '0', 'CC', 'TC', 'MED', 'REC'];

export const ROLE_LABELS: Record<Role, string> = {
  HQ: 'Headquarters',
  SC: 'Safety controller',
  RACB: 'RACB official',
  '000': 'Safety car 000',
  '00': 'Safety car 00',
  '0': 'Safety car 0',
  CC: 'Course crew',
  TC: 'Timing crew',
  MED: 'Medical',
  REC: 'Recovery',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  1: 'Minor',
  2: 'Serious',
  3: 'Critical',
};

export const INCIDENT_TYPE_LABELS: Record<IncidentType, string> = {
  crash: 'Crash',
  medical: 'Medical',
  blockage: 'Blockage',
  debris: 'Debris',
  spectator: 'Spectators',
  other: 'Other',
};

export const INCIDENT_STATUS_LABELS: Record<IncidentStatus, string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  resolved: 'Resolved',
};

export const STAGE_STATUS_LABELS: Record<StageStatus, string> = {
  closed: 'Closed',
  live: 'Live',
  cleared: 'Cleared',
};

/** "SS4" */
export function formatStageCode(stage: Pick<Stage, 'number'>): string {
  return `SS${stage.number}`;
}

/** "SS4 Mont Rigi" */
export function formatStageTitle(stage: Pick<Stage, 'number' | 'name'>): string {
  return `${formatStageCode(stage)} ${stage.name}`;
}

/** "Crash · car 27" */
export function formatIncidentTitle({
  type,
  carNumber,
}: Pick<Incident, 'type' | 'carNumber'>): string {
  const typeLabel = INCIDENT_TYPE_LABELS[type];
  return carNumber ? `${typeLabel} · car ${carNumber}` : typeLabel;
}
