import type { TimelineStep } from '../../components/ui';
import { formatCalendarDate, formatClockTime, getCalendarDate } from '../../helpers/dates';
import { formatAge, joinDetails } from '../../helpers/format';
import { ROLE_LABELS } from '../../helpers/labels';
import type { Incident, IncidentHistoryEntry } from '../../services/api/types';

type Milestone = Pick<TimelineStep, 'key' | 'title' | 'detail'> & {
  state?: TimelineStep['state'];
  occurredAt: string;
};

/** A report that took longer than this to arrive shows both of its times. */
const LATE_REPORT_MS = 60_000;

function listReportMilestones({ occurredAt, receivedAt }: Incident): Milestone[] {
  const reported = { key: 'reported', title: 'Reported', occurredAt };
  const delayMs = Date.parse(receivedAt) - Date.parse(occurredAt);
  if (delayMs < LATE_REPORT_MS) return [reported];
  const detail = `${formatAge(delayMs)} after the report`;
  return [
    reported,
    { key: 'received', title: 'Reached HQ', detail, state: 'warning', occurredAt: receivedAt },
  ];
}

function toMilestones({
  id: key,
  action,
  actorRole,
  assignedRole,
  occurredAt,
}: IncidentHistoryEntry): Milestone[] {
  const step = { key, occurredAt };
  switch (action) {
    case 'reported':
      return [];
    case 'seen':
      return [
        {
          ...step,
          title: 'Seen by HQ',
          detail: actorRole === 'HQ' ? undefined : ROLE_LABELS[actorRole],
        },
      ];
    case 'assigned':
      return [
        { ...step, title: assignedRole ? `Assigned to ${ROLE_LABELS[assignedRole]}` : 'Assigned' },
      ];
    case 'acknowledged':
      return [{ ...step, title: `Acknowledged by ${ROLE_LABELS[actorRole]}` }];
    case 'resolved':
      return [{ ...step, title: 'Resolved by HQ' }];
    case 'reopened':
      return [{ ...step, title: 'Reopened by HQ', state: 'warning' }];
    case 'photo_added':
      return [{ ...step, title: 'Photo added' }];
  }
}

/** The steps that the incident's own fields record, for use until its history loads. */
function listKnownMilestones({ seenAt, resolvedAt }: Incident): Milestone[] {
  return [
    ...(seenAt ? [{ key: 'seen', title: 'Seen by HQ', occurredAt: seenAt }] : []),
    ...(resolvedAt ? [{ key: 'resolved', title: 'Resolved by HQ', occurredAt: resolvedAt }] : []),
  ];
}

/** A step that did not happen today carries its date. */
export function buildIncidentTimeline(
  incident: Incident,
  history: IncidentHistoryEntry[] | undefined,
  timezone: string,
  nowMs: number,
): TimelineStep[] {
  const today = getCalendarDate(nowMs, timezone);
  const milestones = [
    ...listReportMilestones(incident),
    ...(history?.flatMap(toMilestones) ?? listKnownMilestones(incident)),
  ];
  const steps = milestones.map(({ occurredAt, detail, state = 'done', ...step }): TimelineStep => {
    const date = getCalendarDate(occurredAt, timezone);
    return {
      ...step,
      state,
      detail: joinDetails(detail, date !== today && formatCalendarDate(date)),
      time: formatClockTime(occurredAt, timezone),
    };
  });

  if (incident.status === 'open' && incident.assignedRole) {
    const title = `Waiting for ${ROLE_LABELS[incident.assignedRole]}`;
    steps.push({ key: 'waiting', title, detail: 'Not acknowledged yet', state: 'current' });
  }
  return steps;
}
