import {
  FieldPath,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';
import { createEventEntry, getEventEntries, getEvents, getRsvps, type EventEntry } from './eventDocuments';
import { getRelationships, type AccountPair } from '@/functions/src/access/relationships';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const INDEX_BATCH_SIZE = 200;

export interface IndexTask {
  type: 'indexEventForFollowers' | 'indexEventForRespondents';
  hostId: string;
  eventId: string;
  afterId?: string;
}

/** Writes the event's current times for one batch of `query`, then enqueues the next batch. */
async function indexBatch<Document>(
  { firestore, taskScheduler }: ServerServices,
  task: IndexTask,
  query: Query<Document>,
  writeEntry: (
    transaction: Transaction,
    snapshot: QueryDocumentSnapshot<Document>,
    entry: EventEntry,
  ) => void,
): Promise<void> {
  const orderedQuery = query.orderBy(FieldPath.documentId()).limit(INDEX_BATCH_SIZE);
  const { docs } = await (task.afterId ? orderedQuery.startAfter(task.afterId) : orderedQuery).get();
  if (docs.length === 0) return;
  // The transaction keeps the task of an earlier save from overwriting the times of a later one.
  await firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(getEvents(firestore).doc(task.eventId))).data();
    if (event) for (const snapshot of docs) writeEntry(transaction, snapshot, createEventEntry(event));
  });
  const lastSnapshot = docs[INDEX_BATCH_SIZE - 1];
  if (lastSnapshot) await taskScheduler.enqueueTask({ ...task, afterId: lastSnapshot.id });
}

export function indexEventForFollowers(services: ServerServices, task: IndexTask): Promise<void> {
  const { firestore } = services;
  const followers = getRelationships(firestore, task.hostId).where('isFollower', '==', true);
  return indexBatch(services, task, followers, (transaction, { id }, entry) =>
    transaction.set(getEventEntries(firestore, id).doc(task.eventId), entry),
  );
}

/** A response that is withdrawn meanwhile fails the update, and the task is repeated. */
export function indexEventForRespondents(services: ServerServices, task: IndexTask): Promise<void> {
  const rsvps = getRsvps(services.firestore).where('eventId', '==', task.eventId);
  return indexBatch(services, task, rsvps, (transaction, { ref }, entry) =>
    transaction.update(ref, { ...entry }),
  );
}

/** Gives a follower an entry for each upcoming event of the host. */
export async function addEventEntries(
  { firestore, getCurrentTime }: ServerServices,
  { ownerId, viewerId }: AccountPair,
): Promise<void> {
  const entries = getEventEntries(firestore, viewerId);
  const { docs } = await getEvents(firestore)
    .where('ownerId', '==', ownerId)
    .where('endsAtMs', '>', getCurrentTime().getTime())
    .select()
    .get();
  if (docs.length === 0) return;
  // The transaction keeps these times from overwriting those of a later save.
  await firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...docs.map(({ id }) => getEvents(firestore).doc(id)))) {
      const event = snapshot.data();
      if (event) transaction.set(entries.doc(event.id), createEventEntry(event));
    }
  });
}
