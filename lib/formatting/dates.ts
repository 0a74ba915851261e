import { differenceInCalendarDays, differenceInMinutes, format, isSameYear, parseISO } from 'date-fns';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

export function formatTimeAgo(timeMs: number, now = new Date()): string {
  const minutes = differenceInMinutes(now, timeMs);
  if (minutes < 1) return 'Just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h`;
  if (minutes < DAYS_PER_WEEK * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)} d`;
  return format(timeMs, isSameYear(timeMs, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Today 09:12", "Thursday 18:40", "24 December 2026 08:05". */
export function formatMessageTime(timeMs: number, now = new Date()): string {
  return `${formatDayHeading(format(timeMs, 'yyyy-MM-dd'), format(now, 'yyyy-MM-dd')).title} ${format(timeMs, 'HH:mm')}`;
}

/** Both parameters are calendar dates (yyyy-MM-dd). */
export function formatDayHeading(
  journalDate: string,
  todayDate: string,
): { title: string; subtitle: string } {
  const day = parseISO(journalDate);
  const today = parseISO(todayDate);
  const daysAgo = differenceInCalendarDays(today, day);
  if (daysAgo === 0 || daysAgo === 1)
    return { title: daysAgo === 0 ? 'Today' : 'Yesterday', subtitle: format(day, 'EEEE d MMMM') };
  if (daysAgo < DAYS_PER_WEEK) return { title: format(day, 'EEEE'), subtitle: format(day, 'd MMMM') };
  return {
    title: format(day, isSameYear(day, today) ? 'd MMMM' : 'd MMMM yyyy'),
    subtitle: format(day, 'EEEE'),
  };
}
