const MINUTE_MS = 60_000;
const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

/** "5.1" */
export function formatKm(distanceM: number): string {
  return (distanceM / 1000).toFixed(1);
}

/** "14.2 km" */
export function formatLength(lengthM: number): string {
  return `${formatKm(lengthM)} km`;
}

/** "250 m" or "1.2 km" */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000 ? `${distanceM} m` : formatLength(distanceM);
}

/** "km 6.8", or "km unknown" for an incident without a position. */
export function formatKmPosition(distanceM: number | null): string {
  return distanceM === null ? 'km unknown' : `km ${formatKm(distanceM)}`;
}

/** "just now", "4 min", "2 h 05" or "3 d" */
export function formatAge(ageMs: number): string {
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < HOUR_MINUTES) return `${minutes} min`;
  if (minutes >= DAY_MINUTES) return `${Math.floor(minutes / DAY_MINUTES)} d`;
  const remainder = String(minutes % HOUR_MINUTES).padStart(2, '0');
  return `${Math.floor(minutes / HOUR_MINUTES)} h ${remainder}`;
}

/** "just now" or "4 min ago" */
export function formatTimeAgo(ageMs: number): string {
  return ageMs < MINUTE_MS ? formatAge(ageMs) : `${formatAge(ageMs)} ago`;
}

/** "1 stage" or "7 stages" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present: "SS4 km 6.8 · 00 · just now" */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "±5 m". It rounds up, so that a fix never reads as better than it is. */
export function formatAccuracy(accuracyM: number): string {
  return `±${Math.ceil(accuracyM)} m`;
}
