import type { Query } from 'firebase-admin/firestore';
import { getEvents, getRsvps, type EventDocument } from './eventDocuments';
import { createEventSummary, getNextStop } from './eventViews';
import type { EventListName } from '@/domain/events/eventSchemas';
import type { EventSummary } from '@/domain/events/eventViews';
import { EVENT_PAGE_SIZE } from '@/domain/limits';
import type { Page } from '@/domain/pagination';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { getRelationships } from '@/functions/src/access/relationships';
import { splitInFilterValues } from '@/functions/src/firestore/splitInFilterValues';

const MAX_TIME_MS = 10 ** 15;

async function readEvents(query: Query<EventDocument>): Promise<EventDocument[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

export function readHostedEvents({ services }: AccessReader, ownerId: string): Promise<EventDocument[]> {
  return readEvents(getEvents(services.firestore).where('ownerId', '==', ownerId));
}

async function readFolloweeEvents(
  { services, viewerId }: AccessReader,
  nowMs: number,
): Promise<EventDocument[]> {
  const followees = await getRelationships(services.firestore, viewerId)
    .where('isFollowee', '==', true)
    .select()
    .get();
  const eventLists = await Promise.all(
    splitInFilterValues(followees.docs.map(({ id }) => id)).map((ownerIds) =>
      readEvents(
        getEvents(services.firestore).where('ownerId', 'in', ownerIds).where('endsAtMs', '>', nowMs),
      ),
    ),
  );
  return eventLists.flat();
}

async function readRespondedEvents(reader: AccessReader): Promise<EventDocument[]> {
  const { firestore } = reader.services;
  const { docs } = await getRsvps(firestore).where('accountId', '==', reader.viewerId).get();
  const events = await Promise.all(
    docs.map((rsvp) => reader.readDocument(getEvents(firestore).doc(reader.keepDocument(rsvp).eventId))),
  );
  return events.filter((event) => event !== undefined);
}

/** The events of one of the viewer's lists, before the access check. */
export async function readListEvents(
  reader: AccessReader,
  listName: EventListName,
): Promise<EventDocument[]> {
  const nowMs = reader.services.getCurrentTime().getTime();
  const isUpcoming = ({ endsAtMs }: EventDocument): boolean => endsAtMs > nowMs;
  switch (listName) {
    case 'upcoming':
      return (await readFolloweeEvents(reader, nowMs)).filter(({ isCancelled }) => !isCancelled);
    case 'responded':
      return (await readRespondedEvents(reader)).filter(isUpcoming);
    case 'hosting':
      return (await readHostedEvents(reader, reader.viewerId)).filter(isUpcoming);
    case 'past':
      return (await Promise.all([readHostedEvents(reader, reader.viewerId), readRespondedEvents(reader)]))
        .flat()
        .filter((event) => !isUpcoming(event));
  }
}

/** Upcoming events, soonest first, precede past events, latest first. */
function getOrderKey(event: EventDocument, nowMs: number): string {
  const rank =
    event.endsAtMs > nowMs
      ? MAX_TIME_MS + getNextStop(event, nowMs).startsAtMs
      : 3 * MAX_TIME_MS - event.endsAtMs;
  return `${String(rank).padStart(16, '0')}_${event.id}`;
}

/** A tour's position changes as its stops pass, so the order is computed here and not by an index. */
export async function createEventPage(
  reader: AccessReader,
  events: EventDocument[],
  cursor?: string | null,
): Promise<Page<EventSummary>> {
  const nowMs = reader.services.getCurrentTime().getTime();
  const decisions = await Promise.all(events.map((event) => reader.canViewContent(event)));
  const entries = events
    .filter((_, index) => decisions[index])
    .map((event) => ({ event, orderKey: getOrderKey(event, nowMs) }))
    .filter(({ orderKey }) => !cursor || orderKey > cursor)
    .sort((first, second) => (first.orderKey < second.orderKey ? -1 : 1))
    .slice(0, EVENT_PAGE_SIZE);
  return {
    items: await Promise.all(entries.map(({ event }) => createEventSummary(reader, event))),
    nextCursor: entries[EVENT_PAGE_SIZE - 1]?.orderKey ?? null,
  };
}
