import { formatCalendarDate, formatShortClockTime, getCalendarDate } from '../../helpers/dates';
import { ROLE_LABELS } from '../../helpers/labels';
import { parseWallClock } from '../../helpers/wallClock';
import type { Invite, MemberEvent } from '../../services/api/types';

const DAY_MS = 24 * 60 * 60 * 1000;
const MAX_LIFETIME_MS = 365 * DAY_MS;

export function isInviteOpen({ usedBy, revoked, expiresAt }: Invite, nowMs: number): boolean {
  return usedBy === null && !revoked && Date.parse(expiresAt) > nowMs;
}

/** The end of the event's last day, or a day from now for an event that is over. */
export function getDefaultExpiry({ endDate, timezone }: MemberEvent, nowMs: number): Date {
  const endMs = parseWallClock(`${endDate} 23:59`, timezone).getTime();
  return new Date(endMs > nowMs ? Math.min(endMs, nowMs + MAX_LIFETIME_MS) : nowMs + DAY_MS);
}

export function getExpiryError(expiresAt: Date, nowMs: number): string | null {
  const lifetimeMs = expiresAt.getTime() - nowMs;
  if (lifetimeMs <= 0) return 'That time has passed. Choose a later one.';
  return lifetimeMs > MAX_LIFETIME_MS ? 'An invite can last a year at most.' : null;
}

/** "today at 18:00" or "14 March at 18:00". The year is given only when it is not the current one. */
export function formatExpiry(expiresAt: string, timezone: string, nowMs: number): string {
  const date = getCalendarDate(expiresAt, timezone);
  const today = getCalendarDate(nowMs, timezone);
  const yearSuffix = ` ${today.slice(0, 4)}`;
  const dateText = date === today ? 'today' : formatCalendarDate(date).replace(yearSuffix, '');
  return `${dateText} at ${formatShortClockTime(expiresAt, timezone)}`;
}

/** The message may be read on another day, so it gives the full date. */
export function formatInvitation({ code, role, expiresAt }: Invite, event: MemberEvent): string {
  const dateText = formatCalendarDate(getCalendarDate(expiresAt, event.timezone));
  return [
    `You’re invited to ${event.name} as ${ROLE_LABELS[role]}.`,
    `Sign in to the Stagewatch app and enter this invite code: ${code}`,
    `It works once and expires ${dateText} at ${formatShortClockTime(expiresAt, event.timezone)}.`,
  ].join('\n');
}
