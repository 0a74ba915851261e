import { randomUUID } from 'node:crypto';
import { addDays, format } from 'date-fns';
import type { InProcessBackend } from '../backend/InProcessBackend';
import { publishPost } from '../backend/members';
import type { SeedHandle, SeedMembers } from './seedAccounts';
import { readSeedPhoto } from './seedPhotos';
import type { EventKind, StopValues } from '@/domain/events/eventSchemas';

interface SeedEvent {
  host: SeedHandle;
  kind: EventKind;
  title: string;
  description: string;
  coverName?: string;
  stops: [daysAhead: number, cityName: string, venue: string][];
  attendees: SeedHandle[];
}

const SEED_EVENTS: SeedEvent[] = [
  {
    host: 'bluehour',
    kind: 'tour',
    title: 'After dark: night walks',
    description: 'Three cities, three evenings of long exposures. Bring a tripod and a warm coat.',
    coverName: 'city-night-02',
    stops: [
      [12, 'Milan', 'Porta Nuova'],
      [19, 'Zurich', 'Hardbrücke'],
      [33, 'London', 'South Bank'],
    ],
    attendees: ['northlight', 'tomas'],
  },
  {
    host: 'tomas',
    kind: 'personal',
    title: 'Tomás turns forty',
    description: '',
    stops: [[24, 'São Paulo', 'On the roof']],
    attendees: ['fieldnotes'],
  },
  {
    host: 'ridgeline',
    kind: 'promotional',
    title: 'Winter print sale',
    description: 'Signed prints, and coffee.',
    stops: [[8, 'Innsbruck', 'The studio']],
    attendees: ['mara_v', 'priya'],
  },
];

export async function seedEvents(backend: InProcessBackend, members: SeedMembers): Promise<void> {
  for (const { host, coverName, stops: stopRows, attendees, ...details } of SEED_EVENTS) {
    const member = members[host];
    const stops: StopValues[] = [];
    for (const [daysAhead, cityName, venue] of stopRows) {
      const date = format(addDays(new Date(), daysAhead), 'yyyy-MM-dd');
      const [city = null] = await member.api.search.suggestCities({ text: cityName });
      stops.push({ start: `${date}T18:00`, end: `${date}T21:00`, venue, city });
    }
    const cover = coverName
      ? await publishPost(backend, member, {
          purpose: 'eventCover',
          audience: { privacy: 'private' },
          files: [await readSeedPhoto(coverName)],
        })
      : null;
    const eventId = randomUUID();
    const audience = { privacy: details.kind === 'personal' ? 'friends' : 'public' } as const;
    await member.api.events.saveEvent({
      eventId,
      values: { ...details, stops, audience, coverMediaId: cover?.mediaIds[0] ?? null },
    });
    for (const handle of attendees) await members[handle].api.events.setRsvp({ eventId, answer: 'going' });
  }
  await backend.runDueTasks();
}
