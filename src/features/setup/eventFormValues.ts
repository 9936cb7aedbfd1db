import { getCalendarDate } from '../../helpers/dates';
import type { EventCreate, MemberEvent } from '../../services/api/types';

const DEFAULT_ALERT_RADIUS_M = 300;

export type EventFormValues = Omit<EventCreate, 'alertRadiusM'> & { alertRadiusM: string };

export function buildNewEventValues(nowMs: number, timezone: string): EventFormValues {
  const today = getCalendarDate(nowMs, timezone);
  const alertRadiusM = String(DEFAULT_ALERT_RADIUS_M);
  return { name: '', startDate: today, endDate: today, timezone, alertRadiusM };
}

export function toEventFormValues(event: MemberEvent): EventFormValues {
  const { name, startDate, endDate, timezone, alertRadiusM } = event;
  return { name, startDate, endDate, timezone, alertRadiusM: String(alertRadiusM) };
}

export function toEventInput(values: EventFormValues): EventCreate {
  return { ...values, name: values.name.trim(), alertRadiusM: Number(values.alertRadiusM) };
}
