import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { EventValues, RsvpAnswer } from '@/domain/events/eventSchemas';
import type { EventStop } from '@/domain/events/eventViews';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface EventTimes {
  /** The first stop's start. */
  startsAtMs: number;
  /** The latest end of any stop. */
  endsAtMs: number;
}

export interface EventDocument extends EventValues, EventTimes, CreationFields {
  id: string;
  ownerId: string;
  /** Ordered by start. */
  stops: [EventStop, ...EventStop[]];
  isCancelled: boolean;
  /** Counts the changes that respondents were told of. */
  revision: number;
}

/** Orders an event in one member's list. It grants nothing: every read checks the event again. */
export interface EventEntry extends EventTimes {
  eventId: string;
  hostId: string;
}

interface RsvpDocument extends EventEntry, CreationFields {
  accountId: string;
  answer: RsvpAnswer;
}

export function getEvents(firestore: Firestore): CollectionReference<EventDocument> {
  return getCollection(firestore, 'events');
}

export function createEventEntry({ id, ownerId, startsAtMs, endsAtMs }: EventDocument): EventEntry {
  return { eventId: id, hostId: ownerId, startsAtMs, endsAtMs };
}

/** The events of the accounts that `viewerId` follows, keyed by event id. */
export function getEventEntries(firestore: Firestore, viewerId: string): CollectionReference<EventEntry> {
  return getCollection(firestore, `accounts/${viewerId}/eventEntries`);
}

export function getRsvps(firestore: Firestore): CollectionReference<RsvpDocument> {
  return getCollection(firestore, 'rsvps');
}

export function getRsvpRef(
  firestore: Firestore,
  eventId: string,
  accountId: string,
): DocumentReference<RsvpDocument> {
  return getRsvps(firestore).doc(`${eventId}_${accountId}`);
}
