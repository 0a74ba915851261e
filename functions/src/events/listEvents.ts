import { EventPageReader } from './EventPageReader';
import { getEvents, getRsvps, type EventDocument } from './eventDocuments';
import type { EventListName } from '@/domain/events/eventSchemas';
import type { EventSummary } from '@/domain/events/eventViews';
import type { Page } from '@/domain/pagination';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { getRelationships } from '@/functions/src/access/relationships';
import { splitInFilterValues } from '@/functions/src/firestore/splitInFilterValues';

async function readFolloweeIds({ services, viewerId }: AccessReader): Promise<string[]> {
  const { docs } = await getRelationships(services.firestore, viewerId)
    .where('isFollowee', '==', true)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

async function readRespondedEvents(reader: AccessReader): Promise<EventDocument[]> {
  const { firestore } = reader.services;
  const { docs } = await getRsvps(firestore).where('accountId', '==', reader.viewerId).get();
  const events = await Promise.all(
    docs.map((rsvp) => reader.readDocument(getEvents(firestore).doc(reader.keepDocument(rsvp).eventId))),
  );
  return events.filter((event) => event !== undefined);
}

async function readListEvents(
  reader: AccessReader,
  pageReader: EventPageReader,
  listName: EventListName,
): Promise<EventDocument[]> {
  switch (listName) {
    case 'upcoming': {
      const ownerIdLists = splitInFilterValues(await readFolloweeIds(reader));
      return (
        await Promise.all(ownerIdLists.map((ownerIds) => pageReader.readUpcomingEvents(ownerIds)))
      ).flat();
    }
    case 'responded':
      return (await readRespondedEvents(reader)).filter((event) => pageReader.isUpcoming(event));
    case 'hosting':
      return pageReader.readUpcomingEvents([reader.viewerId]);
    case 'past':
      return (await Promise.all([pageReader.readPastEvents(reader.viewerId), readRespondedEvents(reader)]))
        .flat()
        .filter((event) => !pageReader.isUpcoming(event));
  }
}

export async function listEvents(
  reader: AccessReader,
  listName: EventListName,
  cursor: string | null | undefined,
): Promise<Page<EventSummary>> {
  const pageReader = new EventPageReader(reader, { cursor, shouldOmitCancelled: listName === 'upcoming' });
  return pageReader.createPage(await readListEvents(reader, pageReader, listName));
}

export async function listHostEvents(
  reader: AccessReader,
  hostId: string,
  cursor: string | null | undefined,
): Promise<Page<EventSummary>> {
  await reader.requireOwnerAccess(hostId);
  const pageReader = new EventPageReader(reader, { cursor });
  const eventLists = await Promise.all([
    pageReader.readUpcomingEvents([hostId]),
    pageReader.readPastEvents(hostId),
  ]);
  return pageReader.createPage(eventLists.flat());
}
