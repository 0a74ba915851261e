import { z } from 'zod';

/** Returns the calendar date (yyyy-MM-dd) of `instant` in the IANA zone `timeZone`. */
export function getJournalDate(instant: Date, timeZone: string): string {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    getJournalDate(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isValidTimeZone, 'This time zone is not known.');

export const MAX_SELECTION_INDEX = 999_999_999;

interface JournalPosition {
  journalDate: string;
  uploadedAtMs: number;
  postId: string;
  selectionIndex: number;
  mediaId: string;
}

/** In descending key order, the newest post comes first and its items keep their selection order. */
export function createJournalSortKey(position: JournalPosition): string {
  return [
    position.journalDate,
    String(position.uploadedAtMs).padStart(14, '0'),
    position.postId,
    String(MAX_SELECTION_INDEX - position.selectionIndex).padStart(9, '0'),
    position.mediaId,
  ].join('_');
}

/** Returns a key above every sort key of `journalDate` and below those of later dates. */
export function getDateCursor(journalDate: string): string {
  return `${journalDate}~`;
}
