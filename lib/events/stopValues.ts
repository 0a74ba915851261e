import { format } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import type { StopValues } from '@/domain/events/eventSchemas';
import { formatAsUtc, parseAsUtc } from '@/domain/events/localTimes';

function shiftLocalTime(localTime: string, shiftMs: number): string {
  return formatAsUtc(parseAsUtc(localTime) + shiftMs);
}

/** A first stop is tomorrow evening, and a further one repeats the previous stop's hours a day later. */
export function createStopValues(previousStop?: StopValues): StopValues {
  const today = format(new Date(), 'yyyy-MM-dd');
  const { start, end } = previousStop ?? { start: `${today}T18:00`, end: `${today}T21:00` };
  return {
    start: shiftLocalTime(start, millisecondsInDay),
    end: shiftLocalTime(end, millisecondsInDay),
    venue: '',
    city: null,
  };
}

/** Moving the start moves the end with it, as in a calendar app. */
export function getShiftedEnd({ start, end }: Pick<StopValues, 'start' | 'end'>, nextStart: string): string {
  return shiftLocalTime(end, parseAsUtc(nextStart) - parseAsUtc(start));
}
