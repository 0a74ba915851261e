import { format, parseISO } from 'date-fns';
import type { EventKind, RsvpAnswer } from '@/domain/events/eventSchemas';
import type { EventStop, EventSummary } from '@/domain/events/eventViews';
import { formatCount, joinDetails } from '@/lib/formatting/numbers';

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  personal: 'Personal',
  promotional: 'Promotional',
  tour: 'Tour',
};

export const RSVP_LABELS: Record<RsvpAnswer, string> = {
  going: 'Going',
  interested: 'Interested',
  not_going: 'Not going',
};

/** Formats the date part alone, so the phone's time zone has no effect. */
export function formatLocalDate(localTime: string, pattern: string): string {
  return format(parseISO(localTime.slice(0, 10)), pattern);
}

export function formatClockTime(localTime: string): string {
  return localTime.slice(11);
}

/** "18:00–21:00 CET", or "22:00 CET – 13 Feb, 02:00" for a stop that ends on a later day. */
export function formatStopTimes({ start, end, zoneName }: EventStop): string {
  const [startTime, endTime] = [start, end].map(formatClockTime);
  return start.slice(0, 10) === end.slice(0, 10)
    ? `${startTime}–${endTime} ${zoneName}`
    : `${startTime} ${zoneName} – ${formatLocalDate(end, 'd MMM')}, ${endTime}`;
}

/** "Tour · 3 stops", or "Cancelled · Personal". */
export function formatEventKind({ kind, stopCount, status }: EventSummary): string {
  return joinDetails(
    status === 'cancelled' && 'Cancelled',
    EVENT_KIND_LABELS[kind],
    kind === 'tour' && formatCount(stopCount, 'stop'),
  );
}
