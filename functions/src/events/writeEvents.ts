import { isDeepStrictEqual } from 'node:util';
import { createEventEntry, getEvents, getRsvpRef, getRsvps, type EventDocument } from './eventDocuments';
import { readCoverMedia, requireVisibleEvent } from './eventViews';
import { resolveStops } from './resolveStops';
import type { EventValues, RsvpAnswer } from '@/domain/events/eventSchemas';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { createCreationFields } from '@/functions/src/firestore/createCreationFields';
import { deleteQueryResults } from '@/functions/src/firestore/deleteQueryResults';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The fields whose change respondents are told of. */
const ANNOUNCED_FIELDS = ['title', 'description', 'stops'] as const;

export async function requireOwnEvent(
  services: ServerServices,
  callerId: string,
  eventId: string,
): Promise<EventDocument> {
  const event = (await getEvents(services.firestore).doc(eventId).get()).data();
  if (event?.ownerId !== callerId) throw createNotFoundError();
  return event;
}

async function purgeCover(services: ServerServices, event: EventDocument): Promise<void> {
  const media = await readCoverMedia(services, event);
  if (media) await services.taskScheduler.enqueueTask({ type: 'purgeMedia', mediaId: media.id });
}

/** Creates or replaces an event. The client chooses `eventId`, so a retry creates no second event. */
export async function saveEvent(
  services: ServerServices,
  ownerId: string,
  eventId: string,
  values: EventValues,
): Promise<void> {
  const { firestore, taskScheduler } = services;
  const now = services.getCurrentTime();
  const fields = { ...values, ...(await resolveStops(values.stops)) };
  const eventRef = getEvents(firestore).doc(eventId);
  const { previous, revision } = await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(eventRef)).data();
    if (stored && stored.ownerId !== ownerId) throw createNotFoundError();
    const base = stored ?? {
      id: eventId,
      ownerId,
      isCancelled: false,
      revision: 0,
      ...createCreationFields(now, eventId),
    };
    const isChanged =
      stored && ANNOUNCED_FIELDS.some((name) => !isDeepStrictEqual(stored[name], fields[name]));
    const event = { ...base, ...fields, revision: base.revision + (isChanged ? 1 : 0) };
    transaction.set(eventRef, event);
    return { previous: stored, revision: event.revision };
  });

  for (const type of ['indexEventForFollowers', 'indexEventForRespondents'] as const)
    await taskScheduler.enqueueTask({ type, hostId: ownerId, eventId });
  if (previous && previous.coverMediaId !== values.coverMediaId) await purgeCover(services, previous);
  if (previous?.isCancelled || fields.endsAtMs <= now.getTime()) return;
  // A member gets each notification once, so a later save reaches only those who are new to the audience.
  if (!previous || !isDeepStrictEqual(previous.audience, values.audience))
    await taskScheduler.enqueueTask({
      type: 'notifyAudience',
      audience: values.audience,
      notification: { type: 'event', actorId: ownerId, eventId },
    });
  if (previous && revision > previous.revision)
    await taskScheduler.enqueueTask({
      type: 'notifyRespondents',
      notification: { type: 'eventChanged', actorId: ownerId, eventId, revision },
    });
}

export async function cancelEvent(
  { firestore, taskScheduler }: ServerServices,
  { id: eventId, ownerId, revision }: EventDocument,
): Promise<void> {
  await getEvents(firestore).doc(eventId).update({ isCancelled: true });
  await taskScheduler.enqueueTask({
    type: 'notifyRespondents',
    notification: { type: 'eventCancelled', actorId: ownerId, eventId, revision },
  });
}

/** The event goes last, so an interrupted deletion can be repeated. */
export async function deleteEvent(services: ServerServices, event: EventDocument): Promise<void> {
  await purgeCover(services, event);
  await deleteQueryResults(getRsvps(services.firestore).where('eventId', '==', event.id));
  await deleteQueryResults(
    services.firestore.collectionGroup('eventEntries').where('eventId', '==', event.id),
  );
  await getEvents(services.firestore).doc(event.id).delete();
}

/** A null `answer` withdraws the response. */
export async function setRsvp(
  services: ServerServices,
  accountId: string,
  eventId: string,
  answer: RsvpAnswer | null,
): Promise<void> {
  const event = await requireVisibleEvent(new AccessReader(services, accountId), eventId);
  const now = services.getCurrentTime();
  if (event.isCancelled || event.endsAtMs <= now.getTime() || event.ownerId === accountId) {
    throw new ApiError({
      code: 'PRECONDITION_FAILED',
      message: `event ${eventId} is cancelled, past or the caller's own`,
      userMessage: 'This event isn’t taking responses.',
    });
  }
  const { firestore } = services;
  const rsvpRef = getRsvpRef(firestore, eventId, accountId);
  // The event is read again, since the task of a save in between does not find this response.
  await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(getEvents(firestore).doc(eventId))).data();
    if (!current) throw createNotFoundError();
    if (answer)
      transaction.set(rsvpRef, {
        ...createEventEntry(current),
        accountId,
        answer,
        ...createCreationFields(now, accountId),
      });
    else transaction.delete(rsvpRef);
  });
}

/** Deletes an account's events and responses. Counts are computed from the responses, so they follow. */
export async function deleteAccountEvents(services: ServerServices, accountId: string): Promise<void> {
  const { docs } = await getEvents(services.firestore).where('ownerId', '==', accountId).get();
  for (const snapshot of docs) await deleteEvent(services, snapshot.data());
  await deleteQueryResults(getRsvps(services.firestore).where('accountId', '==', accountId));
}
