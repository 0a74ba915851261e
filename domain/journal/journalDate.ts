import { z } from 'zod';

/** On Hermes each new format is built through the platform's libraries, which is too slow for a list's rows. */
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  // Intl ignores the case of a name, so the lower-case key keeps the map as small as the list of zones.
  const key = timeZone.toLowerCase();
  const format =
    formatsByTimeZone.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  formatsByTimeZone.set(key, format);
  return format;
}

/** Returns the calendar date (yyyy-MM-dd) of `instant` in the IANA zone `timeZone`. */
export function getJournalDate(instant: Date, timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getDateFormat(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'This time zone is not known.');
