import { createSearchMatcher } from '../../helpers/search';

export function getPhoneTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "America/New_York" gives the city "New York" and the region "America". */
export function splitTimezone(timezone: string): { city: string; region: string } {
  const parts = timezone.replace(/_/g, ' ').split('/');
  return { city: parts.pop() ?? timezone, region: parts.reverse().join(', ') };
}

/** "New York, America" */
export function formatTimezone(timezone: string): string {
  const { city, region } = splitTimezone(timezone);
  return region ? `${city}, ${region}` : city;
}

/** Returns the timezones that match `query`, with those in `preferredTimezones` first. */
export function searchTimezones(
  timezones: string[],
  query: string,
  preferredTimezones: string[],
): string[] {
  const isMatch = createSearchMatcher(query);
  const matches = timezones.filter((name) => isMatch(`${name} ${formatTimezone(name)}`));
  return [...new Set([...preferredTimezones.filter((name) => matches.includes(name)), ...matches])];
}
