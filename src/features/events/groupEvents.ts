import { getCalendarDate } from '../../helpers/dates';
import type { MemberEvent } from '../../services/api/types';

type EventGroups = Record<'today' | 'upcoming' | 'past', MemberEvent[]>;

function getGroupName(event: MemberEvent, nowMs: number): keyof EventGroups {
  const today = getCalendarDate(nowMs, event.timezone);
  if (today < event.startDate) return 'upcoming';
  return today > event.endDate ? 'past' : 'today';
}

/** Groups by the date in each event's own timezone. The event nearest to today comes first. */
export function groupEvents(events: MemberEvent[], nowMs: number): EventGroups {
  const groups: EventGroups = { today: [], upcoming: [], past: [] };
  const sortedEvents = [...events].sort((first, second) =>
    first.startDate.localeCompare(second.startDate),
  );
  for (const event of sortedEvents) groups[getGroupName(event, nowMs)].push(event);
  groups.past.reverse();
  return groups;
}
