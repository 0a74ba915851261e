import { FieldPath } from 'firebase-admin/firestore';
import { addTimelineEntry } from './timelineDocuments';
import { canViewContent } from '@/domain/visibility/canViewContent';
import { createViewer } from '@/domain/visibility/relationship';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getRelationships } from '@/functions/src/access/relationships';
import { getPosts } from '@/functions/src/media/mediaDocuments';
import { notifyPostAudience } from '@/functions/src/notifications/notifyPostAudience';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const FOLLOWER_BATCH_SIZE = 500;

/** Starts fan-out when a post gets its first ready item, so its writes do not grow with the item count. */
export async function distributePost(
  { firestore, taskScheduler }: ServerServices,
  postId: string,
): Promise<void> {
  const postRef = getPosts(firestore).doc(postId);
  if ((await postRef.get()).data()?.isDistributed) return;
  await taskScheduler.enqueueTask({ type: 'fanOutPost', postId });
  await postRef.update({ isDistributed: true });
}

/** Adds a post to the timelines of one batch of followers, then enqueues the next batch. */
export async function fanOutPost(
  services: ServerServices,
  { postId, afterViewerId }: { postId: string; afterViewerId?: string },
): Promise<void> {
  const { firestore } = services;
  const post = (await getPosts(firestore).doc(postId).get()).data();
  if (!post) return;
  const { ownerId } = post;
  const reader = new AccessReader(services, ownerId);
  const access = await reader.readOwnerAccess(ownerId);
  if (!access) return;

  const groups = await Promise.all(
    Object.values(post.accessGroups)
      .filter((group) => group.mediaCount > 0)
      .map(async (group) => ({
        ownerId,
        ...group,
        albumAudience: await reader.readAlbumAudience({ ownerId, ...group }),
      })),
  );
  const query = getRelationships(firestore, ownerId)
    .where('isFollower', '==', true)
    .orderBy(FieldPath.documentId());
  const followers = await (afterViewerId ? query.startAfter(afterViewerId) : query)
    .limit(FOLLOWER_BATCH_SIZE)
    .get();

  const batch = firestore.batch();
  for (const follower of followers.docs) {
    const viewer = createViewer(follower.id, follower.data(), access.account.activeCircleIds);
    if (groups.some((group) => canViewContent(viewer, group)))
      addTimelineEntry(firestore, batch, follower.id, postId, post);
  }
  await batch.commit();
  if (!afterViewerId) {
    await notifyPostAudience(services, postId, post, groups);
    await services.taskScheduler.enqueueTask({ type: 'indexAccount', accountId: ownerId });
  }

  const lastFollower = followers.docs[FOLLOWER_BATCH_SIZE - 1];
  if (lastFollower)
    await services.taskScheduler.enqueueTask({ type: 'fanOutPost', postId, afterViewerId: lastFollower.id });
}
