import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { EventValues, RsvpAnswer } from '@/domain/events/eventSchemas';
import type { EventStop } from '@/domain/events/eventViews';
import type { CreationFields } from '@/functions/src/firestore/createCreationFields';
import { getCollection } from '@/functions/src/firestore/getCollection';

export interface EventDocument extends EventValues, CreationFields {
  id: string;
  ownerId: string;
  /** Ordered by start. */
  stops: [EventStop, ...EventStop[]];
  /** The first stop's start. */
  startsAtMs: number;
  /** The latest end of any stop. */
  endsAtMs: number;
  isCancelled: boolean;
  /** Counts the changes that respondents were told of. */
  revision: number;
}

interface RsvpDocument extends CreationFields {
  eventId: string;
  hostId: string;
  accountId: string;
  answer: RsvpAnswer;
}

export function getEvents(firestore: Firestore): CollectionReference<EventDocument> {
  return getCollection(firestore, 'events');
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
