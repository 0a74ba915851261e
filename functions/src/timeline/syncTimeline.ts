import { pruneTimelineEntry } from './pruneTimelineEntry';
import { addTimelineEntry, getTimelineEntries } from './timelineDocuments';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { readVisibleGroups } from '@/functions/src/access/accessGroups';
import type { AccountPair } from '@/functions/src/access/relationships';
import { getEventEntries } from '@/functions/src/events/eventDocuments';
import { addEventEntries } from '@/functions/src/events/indexEvents';
import { getPosts } from '@/functions/src/media/mediaDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const POST_BATCH_SIZE = 100;

export interface TimelineSync extends AccountPair {
  afterSortKey?: string;
}

async function removeOwnerEntries(
  services: ServerServices,
  { ownerId, viewerId }: AccountPair,
): Promise<void> {
  const entries = await getTimelineEntries(services.firestore, viewerId)
    .where('ownerId', '==', ownerId)
    .limit(POST_BATCH_SIZE)
    .get();
  const eventEntries = await getEventEntries(services.firestore, viewerId)
    .where('hostId', '==', ownerId)
    .get();
  // The follow is read after the entries, so an entry that a new follow has just written is kept.
  const access = await new AccessReader(services, viewerId).readOwnerAccess(ownerId);
  if (access?.viewer.relationship.isFollower) return;
  await Promise.all([...entries.docs, ...eventEntries.docs].map(pruneTimelineEntry));
  if (entries.size === POST_BATCH_SIZE)
    await services.taskScheduler.enqueueTask({ type: 'syncTimeline', ownerId, viewerId });
}

/**
 * Brings one batch of an owner's posts in a viewer's timeline up to date, newest first, then enqueues the next.
 * The first batch does the same for the owner's upcoming events.
 * Call it whenever the pair's relationship changes.
 */
export async function syncTimeline(
  services: ServerServices,
  { ownerId, viewerId, afterSortKey }: TimelineSync,
): Promise<void> {
  const { firestore } = services;
  const reader = new AccessReader(services, viewerId);
  const access = await reader.readOwnerAccess(ownerId);
  if (!access?.viewer.relationship.isFollower) return removeOwnerEntries(services, { ownerId, viewerId });

  if (!afterSortKey) await addEventEntries(services, { ownerId, viewerId });
  const query = getPosts(firestore).where('ownerId', '==', ownerId).orderBy('sortKey', 'desc');
  const posts = await (afterSortKey ? query.startAfter(afterSortKey) : query).limit(POST_BATCH_SIZE).get();
  const batch = firestore.batch();
  for (const snapshot of posts.docs) {
    const { mediaCount } = await readVisibleGroups(reader, ownerId, snapshot.data().accessGroups);
    if (mediaCount > 0) addTimelineEntry(firestore, batch, viewerId, snapshot.id, snapshot.data());
  }
  await batch.commit();

  const lastPost = posts.docs[POST_BATCH_SIZE - 1]?.data();
  if (lastPost)
    await services.taskScheduler.enqueueTask({
      type: 'syncTimeline',
      ownerId,
      viewerId,
      afterSortKey: lastPost.sortKey,
    });
}
