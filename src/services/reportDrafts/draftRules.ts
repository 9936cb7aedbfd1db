import type { IncidentType } from '../api/types';
import type { ReportPayload } from '../reportQueue/types';
import type { CapturedPosition, DraftFields, ReportDraft } from './types';

export const DEFAULT_FIELDS: DraftFields = {
  severity: 2,
  type: 'other',
  hazardOverride: null,
  typedKm: '',
  carNumber: '',
  note: '',
};

const HAZARD_TYPES: IncidentType[] = ['blockage', 'debris'];

const KM_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** The stage length is shown with one decimal, so the km that users read can exceed it. */
const KM_ROUNDING_M = 50;

/** NUL and half of an emoji cut by `maxLength`: the server would refuse the whole report. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

const NO_POSITION: CapturedPosition = {
  lat: null,
  lng: null,
  accuracyM: null,
  heading: null,
  distanceFromStartM: null,
  isLowAccuracy: false,
  isOffRoute: false,
};

export function isHazardReport({ hazardOverride, severity, type }: DraftFields): boolean {
  return hazardOverride ?? (severity === 3 || HAZARD_TYPES.includes(type));
}

/** Converts `3.4` or `3,4` to metres. Returns null for anything but a km on the stage. */
export function parseTypedKm(typedKm: string, stageLengthM: number): number | null {
  const text = typedKm.trim();
  if (!KM_PATTERN.test(text)) return null;
  const distanceM = Math.round(Number(text.replace(',', '.')) * 1000);
  return distanceM <= stageLengthM + KM_ROUNDING_M ? Math.min(distanceM, stageLengthM) : null;
}

export function hasUserInput({ fields, photoFileName }: ReportDraft): boolean {
  const fieldNames = Object.keys(DEFAULT_FIELDS) as (keyof DraftFields)[];
  return photoFileName !== null || fieldNames.some((name) => fields[name] !== DEFAULT_FIELDS[name]);
}

function sanitizeText(text: string): string | null {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim() || null;
}

export function buildPayload(draft: ReportDraft): ReportPayload {
  const { fields } = draft;
  const typedDistanceM = parseTypedKm(fields.typedKm, draft.stageLengthM);
  // A typed km describes a position other than the phone's, so the fix is left out.
  const position =
    typedDistanceM === null
      ? (draft.position ?? NO_POSITION)
      : { ...NO_POSITION, distanceFromStartM: typedDistanceM };
  return {
    ...position,
    clientId: draft.id,
    stageId: draft.stageId,
    routeVersion: draft.routeVersion,
    createdAt: draft.createdAt,
    isDistanceTyped: typedDistanceM !== null,
    severity: fields.severity,
    type: fields.type,
    isHazard: isHazardReport(fields),
    carNumber: sanitizeText(fields.carNumber),
    note: sanitizeText(fields.note),
  };
}
