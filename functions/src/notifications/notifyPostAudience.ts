import { differenceInHours } from 'date-fns';
import { getStricterAudience } from '@/domain/visibility/audience';
import type { ProtectedContent } from '@/domain/visibility/canViewContent';
import type { PostDocument } from '@/functions/src/media/mediaDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Widening an album fans its old posts out again, and those are not news. */
const MAX_POST_AGE_HOURS = 24;

/** Notifies the circles and individuals that a new post is addressed to. `groups` are the post's access groups. */
export async function notifyPostAudience(
  services: ServerServices,
  postId: string,
  post: PostDocument,
  groups: ProtectedContent[],
): Promise<void> {
  if (differenceInHours(services.getCurrentTime(), post.uploadedAt.toDate()) >= MAX_POST_AGE_HOURS) return;
  for (const group of groups) {
    const audience = getStricterAudience(group.audience, group.albumAudience ?? null);
    if (audience.privacy !== 'circle' && audience.privacy !== 'individuals') continue;
    await services.taskScheduler.enqueueTask({
      type: 'notifyAudience',
      audience,
      notification: { type: 'post', actorId: post.ownerId, postId },
    });
  }
}
