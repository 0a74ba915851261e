import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { isValidTimeZone } from '@/domain/journal/journalDate';

// A local time is a wall-clock reading without a zone, as "YYYY-MM-DDTHH:mm".

/** The instant at which a clock in UTC shows `localTime`. NaN if it is malformed. */
export function parseAsUtc(localTime: string): number {
  return Date.parse(`${localTime}:00Z`);
}

export function formatAsUtc(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16);
}

/** False if `timeZone` is unknown, or if the runtime's Intl cannot report its offset, as can happen on Hermes. */
export function canResolveTimeZone(timeZone: string): boolean {
  return isValidTimeZone(timeZone) && !Number.isNaN(tzOffset(timeZone, new Date()));
}

/** Returns null for a time that a daylight-saving change skips, and the first occurrence of one that it repeats. */
export function resolveLocalTime(localTime: string, timeZone: string): number | null {
  const wallClockMs = parseAsUtc(localTime);
  const getOffsetMs = (timeMs: number): number => tzOffset(timeZone, new Date(timeMs)) * millisecondsInMinute;
  const candidates = [-millisecondsInDay, millisecondsInDay].map(
    (shiftMs) => wallClockMs - getOffsetMs(wallClockMs + shiftMs),
  );
  return candidates.find((timeMs) => timeMs + getOffsetMs(timeMs) === wallClockMs) ?? null;
}
