import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getRelationships } from '@/functions/src/access/relationships';
import { readMediaWithOwner } from '@/functions/src/media/readMediaWithOwner';
import { notifyAccounts } from '@/functions/src/notifications/notificationTasks';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';
import { getTimelineEntries, type CircleShare } from '@/functions/src/timeline/timelineDocuments';

const MEMBER_BATCH_SIZE = 100;

export interface ShareTask {
  type: 'shareToCircle';
  sharerId: string;
  share: CircleShare;
  afterMemberId?: string;
}

/** Notifies one batch of a circle's members, and indexes the share for those who follow the sharer and can see it. */
async function shareToCircle(services: ServerServices, task: ShareTask): Promise<void> {
  const { firestore } = services;
  const { sharerId, share, afterMemberId } = task;
  const query = getRelationships(firestore, sharerId)
    .where('circleIds', 'array-contains', share.circleId)
    .orderBy(FieldPath.documentId());
  const { docs: members } = await (afterMemberId ? query.startAfter(afterMemberId) : query)
    .limit(MEMBER_BATCH_SIZE)
    .get();

  const entryId = `${sharerId}_${share.mediaId}`;
  const entry = {
    ownerId: sharerId,
    share,
    sortKey: `${new Date(share.sharedAtMs).toISOString()}_${entryId}`,
    indexedAt: FieldValue.serverTimestamp(),
  };
  const batch = firestore.batch();
  await Promise.all(
    members.map(async (member) => {
      if (!member.data().isFollower) return;
      if (await readMediaWithOwner(new AccessReader(services, member.id), share.mediaId))
        batch.set(getTimelineEntries(firestore, member.id).doc(entryId), entry);
    }),
  );
  await batch.commit();
  await notifyAccounts(
    services,
    { type: 'share', actorId: sharerId, mediaId: share.mediaId },
    members.map(({ id }) => id),
  );

  const lastMember = members[MEMBER_BATCH_SIZE - 1];
  if (lastMember) await services.taskScheduler.enqueueTask({ ...task, afterMemberId: lastMember.id });
}

export const shareTaskHandlers: TaskHandlers<ShareTask> = { shareToCircle };
