import { formatClockTime } from '../../helpers/dates';
import { formatAccuracy, formatKmPosition, joinDetails } from '../../helpers/format';
import { buildPayload } from '../../services/reportDrafts/draftRules';
import type { ReportDraft } from '../../services/reportDrafts/types';
import type { ReportPayload } from '../../services/reportQueue/types';

function getDraftTitle({ distanceFromStartM, isOffRoute }: ReportPayload): string {
  if (isOffRoute) return 'Report off route';
  return distanceFromStartM === null
    ? 'New report'
    : `Report at ${formatKmPosition(distanceFromStartM)}`;
}

function getPositionSource(payload: ReportPayload): string | null {
  if (payload.isDistanceTyped) return 'km typed';
  if (payload.isLowAccuracy) return 'low accuracy';
  return payload.accuracyM === null ? null : `GPS ${formatAccuracy(payload.accuracyM)}`;
}

/** Describes the position that Send would file now. */
export function getDraftHeading(draft: ReportDraft): { title: string; subtitle: string } {
  const payload = buildPayload(draft);
  const time = formatClockTime(draft.createdAt, draft.timezone);
  // No-break spaces keep the source in one piece when the subtitle wraps.
  const source = getPositionSource(payload)?.replace(/ /g, '\u00A0');
  return {
    title: getDraftTitle(payload),
    subtitle: joinDetails(draft.stageLabel, time, source),
  };
}

export function hasMeasuredKm({ position }: ReportDraft): boolean {
  return position !== null && position.distanceFromStartM !== null && !position.isOffRoute;
}

/** Says why the form asks for the km. */
export function getKmPrompt(draft: ReportDraft): { title: string; message: string } {
  if (hasMeasuredKm(draft)) return { title: 'GPS found', message: 'Type a km only to change it.' };

  const message = 'Type the km, or send without it.';
  if (draft.isRadioCall) return { title: 'Where is it?', message };
  if (draft.position?.isOffRoute) return { title: 'You’re off route', message };
  if (draft.position) return { title: 'Km not measured', message };
  return { title: draft.isAwaitingFix ? 'Looking for GPS…' : 'No GPS position', message };
}

export function getHazardHint(draft: ReportDraft, alertRadiusM: number): string {
  const { isHazard, lat, distanceFromStartM } = buildPayload(draft);
  if (!isHazard) return 'They see it, without an alert';
  if (lat === null && distanceFromStartM === null) return 'The alert needs a km';
  return `They get an alert within ${alertRadiusM} m`;
}
