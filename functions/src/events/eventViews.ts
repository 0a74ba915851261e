import { getEvents, getRsvpRef, getRsvps, type EventDocument } from './eventDocuments';
import { RSVP_ANSWERS } from '@/domain/events/eventSchemas';
import type { EventStop, EventSummary, EventView } from '@/domain/events/eventViews';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { createNotFoundError } from '@/functions/src/api/errors';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';
import { signFile } from '@/functions/src/media/signFile';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The client supplies `coverMediaId`, so only the host's own cover uploads count. */
export async function readCoverMedia(
  { firestore }: ServerServices,
  { ownerId, coverMediaId }: EventDocument,
): Promise<MediaDocument | null> {
  const media = coverMediaId ? (await getMediaCollection(firestore).doc(coverMediaId).get()).data() : null;
  return media?.ownerId === ownerId && media.purpose === 'eventCover' && !media.deletedAt ? media : null;
}

export function getNextStop({ stops }: EventDocument, nowMs: number): EventStop {
  return stops.find(({ endsAtMs }) => endsAtMs > nowMs) ?? stops[stops.length - 1] ?? stops[0];
}

export async function readVisibleEvent(reader: AccessReader, eventId: string): Promise<EventDocument | null> {
  const event = await reader.readDocument(getEvents(reader.services.firestore).doc(eventId));
  return event && (await reader.canViewContent(event)) ? event : null;
}

export async function requireVisibleEvent(reader: AccessReader, eventId: string): Promise<EventDocument> {
  const event = await readVisibleEvent(reader, eventId);
  if (!event) throw createNotFoundError();
  return event;
}

/** The caller has already decided that the reader's viewer may see `event`. */
export async function createEventSummary(reader: AccessReader, event: EventDocument): Promise<EventSummary> {
  const { services, viewerId } = reader;
  const nowMs = services.getCurrentTime().getTime();
  const [hostAccess, coverMedia, rsvp] = await Promise.all([
    reader.requireOwnerAccess(event.ownerId),
    readCoverMedia(services, event),
    reader.readDocument(getRsvpRef(services.firestore, event.id, viewerId)),
  ]);
  const output = coverMedia?.output;
  const timeStatus = event.endsAtMs > nowMs ? 'upcoming' : 'past';
  return {
    id: event.id,
    host: await createAccountSummary(services, hostAccess),
    title: event.title,
    kind: event.kind,
    privacy: event.audience.privacy,
    cover: output
      ? { file: await signFile(services, output.renditions.timeline.key), thumbHash: output.thumbHash }
      : null,
    stopCount: event.stops.length,
    nextStop: getNextStop(event, nowMs),
    status: event.isCancelled ? 'cancelled' : timeStatus,
    viewerAnswer: rsvp?.answer ?? null,
  };
}

export async function readEventView(reader: AccessReader, eventId: string): Promise<EventView> {
  const event = await requireVisibleEvent(reader, eventId);
  const rsvps = getRsvps(reader.services.firestore).where('eventId', '==', eventId);
  const countEntries = await Promise.all(
    RSVP_ANSWERS.map(async (answer) => [
      answer,
      (await rsvps.where('answer', '==', answer).count().get()).data().count,
    ]),
  );
  const { description, stops, audience, coverMediaId } = event;
  return {
    ...(await createEventSummary(reader, event)),
    description,
    stops,
    answerCounts: Object.fromEntries(countEntries) as EventView['answerCounts'],
    hostDetails: event.ownerId === reader.viewerId ? { audience, coverMediaId } : null,
  };
}
