import { z } from 'zod';
import { canResolveTimeZone, resolveLocalTime } from './localTimes';
import { cityIdSchema } from '@/domain/cities/cities';
import { idSchema } from '@/domain/identifiers';
import {
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_STOPS,
  MAX_EVENT_TITLE_LENGTH,
  MAX_LOCATION_NAME_LENGTH,
  MIN_TOUR_STOPS,
} from '@/domain/limits';
import { createTextSchema } from '@/domain/text';
import { audienceSchema } from '@/domain/visibility/audience';

export const EVENT_KINDS = ['personal', 'promotional', 'tour'] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

export const RSVP_ANSWERS = ['going', 'interested', 'not_going'] as const;
export type RsvpAnswer = (typeof RSVP_ANSWERS)[number];

export const EVENT_LIST_NAMES = ['upcoming', 'responded', 'hosting', 'past'] as const;
export type EventListName = (typeof EVENT_LIST_NAMES)[number];

const localTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'Choose a date and time.' })
  .length(16);

const citySchema = z.object({
  id: cityIdSchema,
  name: z.string().max(200),
  region: z.string().max(200),
  // A phone's Intl knows only the names in its OS version. The server takes the zone from its own list.
  timeZone: z.string().max(64),
});

/** `start` and `end` are local times in the city's time zone. */
const stopSchema = z
  .object({
    start: localTimeSchema,
    end: localTimeSchema,
    venue: createTextSchema('A venue', MAX_LOCATION_NAME_LENGTH).min(1, 'Enter a venue.'),
    city: citySchema.nullable(),
  })
  .superRefine((stop, context) => {
    const { city } = stop;
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (!city) addIssue('city', 'Choose a city from the list.');
    for (const field of ['start', 'end'] as const) {
      if (
        city &&
        canResolveTimeZone(city.timeZone) &&
        localTimeSchema.safeParse(stop[field]).success &&
        resolveLocalTime(stop[field], city.timeZone) === null
      )
        addIssue(field, `The clocks skip this time in ${city.name}. Choose another.`);
    }
    if (stop.end <= stop.start) addIssue('end', 'The end must be after the start.');
  });
export type StopValues = z.infer<typeof stopSchema>;

export const eventSchema = z
  .object({
    title: createTextSchema('A title', MAX_EVENT_TITLE_LENGTH).min(1, 'Enter a title.'),
    kind: z.enum(EVENT_KINDS),
    description: createTextSchema('A description', MAX_EVENT_DESCRIPTION_LENGTH),
    audience: audienceSchema,
    coverMediaId: idSchema.nullable(),
    stops: z
      .array(stopSchema)
      .min(1, 'Add a stop.')
      .max(MAX_EVENT_STOPS, `An event can have up to ${MAX_EVENT_STOPS} stops.`),
  })
  .refine(({ kind, stops }) => kind !== 'tour' || stops.length >= MIN_TOUR_STOPS, {
    path: ['stops'],
    error: `A tour needs at least ${MIN_TOUR_STOPS} stops.`,
  })
  .refine(({ kind, stops }) => kind === 'tour' || stops.length <= 1, {
    path: ['stops'],
    error: 'Only a tour can have several stops. Choose Tour, or remove the others.',
  });
export type EventValues = z.infer<typeof eventSchema>;
