import { addDays, addMonths, eachDayOfInterval, endOfMonth, format, getISODay, parseISO } from 'date-fns';

// A month is "yyyy-MM" and a date is "yyyy-MM-dd".

const DAYS_PER_WEEK = 7;

export function getMonthOfDate(date: string): string {
  return format(parseISO(date), 'yyyy-MM');
}

/** A journal in a time zone ahead of the viewer's can already have tomorrow's date. */
export function getLatestMonth(todayDate: string): string {
  return format(addDays(parseISO(todayDate), 1), 'yyyy-MM');
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function getLastDate(month: string): string {
  return format(endOfMonth(parseISO(month)), 'yyyy-MM-dd');
}

export function formatMonthName(month: string): string {
  return format(parseISO(month), 'MMMM');
}

export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

export function formatFullDate(date: string): string {
  return format(parseISO(date), 'd MMMM yyyy');
}

export function formatShortDate(date: string): string {
  return format(parseISO(date), 'd MMM yyyy');
}

/** Returns six weeks from Monday, so that every month has the same height. A cell outside `month` is null. */
export function createCalendarWeeks(month: string): (string | null)[][] {
  const start = parseISO(month);
  const dates = eachDayOfInterval({ start, end: endOfMonth(start) }).map((day) => format(day, 'yyyy-MM-dd'));
  const offset = getISODay(start) - 1;
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}
