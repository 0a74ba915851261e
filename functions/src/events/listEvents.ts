import type { Query } from 'firebase-admin/firestore';
import { EventPageReader } from './EventPageReader';
import { getEventEntries, getEvents, getRsvps, type EventDocument, type EventTimes } from './eventDocuments';
import type { EventListName } from '@/domain/events/eventSchemas';
import type { EventSummary } from '@/domain/events/eventViews';
import type { Page } from '@/domain/pagination';
import type { AccessReader } from '@/functions/src/access/AccessReader';

function getHostedEvents({ services }: AccessReader, hostId: string): Query<EventTimes> {
  return getEvents(services.firestore).where('ownerId', '==', hostId);
}

async function isFollowedEvent(reader: AccessReader, event: EventDocument): Promise<boolean> {
  const access = await reader.readOwnerAccess(event.ownerId);
  return !event.isCancelled && Boolean(access?.viewer.relationship.isFollower);
}

export function listEvents(
  reader: AccessReader,
  listName: EventListName,
  cursor: string | null | undefined,
): Promise<Page<EventSummary>> {
  const { services, viewerId } = reader;
  const hosted = getHostedEvents(reader, viewerId);
  const responded = getRsvps(services.firestore).where('accountId', '==', viewerId);
  const followed = getEventEntries(services.firestore, viewerId);
  const sources = {
    upcoming: { upcoming: [followed], isListed: (event: EventDocument) => isFollowedEvent(reader, event) },
    responded: { upcoming: [responded] },
    hosting: { upcoming: [hosted] },
    past: { past: [hosted, responded] },
  };
  return new EventPageReader(reader, cursor, sources[listName]).readPage();
}

export async function listHostEvents(
  reader: AccessReader,
  hostId: string,
  cursor: string | null | undefined,
): Promise<Page<EventSummary>> {
  await reader.requireOwnerAccess(hostId);
  const hosted = getHostedEvents(reader, hostId);
  return new EventPageReader(reader, cursor, { upcoming: [hosted], past: [hosted] }).readPage();
}
