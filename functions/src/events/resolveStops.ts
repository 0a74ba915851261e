import type { EventDocument } from './eventDocuments';
import type { StopValues } from '@/domain/events/eventSchemas';
import type { EventStop } from '@/domain/events/eventViews';
import { resolveLocalTime } from '@/domain/events/localTimes';
import { ApiError } from '@/functions/src/api/errors';
import { createCityView, requireCity } from '@/functions/src/cities/cityIndex';

function getZoneName(timeMs: number, timeZone: string): string {
  // Each locale abbreviates only the zones of its own region.
  const locale = timeZone.startsWith('America/') ? 'en-US' : 'en-GB';
  const parts = new Intl.DateTimeFormat(locale, { timeZone, timeZoneName: 'short' }).formatToParts(timeMs);
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

/** Takes the city's name and time zone from the server's list, whatever the client sent with its id. */
async function resolveStop(stop: StopValues): Promise<EventStop> {
  const city = createCityView(await requireCity(stop.city?.id ?? ''));
  const startsAtMs = resolveLocalTime(stop.start, city.timeZone);
  const endsAtMs = resolveLocalTime(stop.end, city.timeZone);
  if (startsAtMs === null || endsAtMs === null) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `start ${stop.start} or end ${stop.end} does not exist in ${city.timeZone}`,
      userMessage: `The clocks skip one of these times in ${city.name}.`,
    });
  }
  return { ...stop, city, startsAtMs, endsAtMs, zoneName: getZoneName(startsAtMs, city.timeZone) };
}

/** `eventSchema` guarantees at least one stop. */
export async function resolveStops(
  stopValues: StopValues[],
): Promise<Pick<EventDocument, 'stops' | 'startsAtMs' | 'endsAtMs'>> {
  const stops = (await Promise.all(stopValues.map(resolveStop))).sort(
    (first, second) => first.startsAtMs - second.startsAtMs,
  );
  return {
    stops: stops as EventDocument['stops'],
    startsAtMs: Math.min(...stops.map(({ startsAtMs }) => startsAtMs)),
    endsAtMs: Math.max(...stops.map(({ endsAtMs }) => endsAtMs)),
  };
}
