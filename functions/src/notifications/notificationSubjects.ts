import type { Notification } from './notificationDocuments';
import {
  EXPORT_LINK,
  FOLLOW_REQUESTS_LINK,
  getBroadcastLink,
  getCommentsLink,
  getEventLink,
  getJournalLink,
  getMediaLink,
} from '@/domain/links/appLinks';
import type { MediaView } from '@/domain/media/mediaViews';
import type { NotificationSubject } from '@/domain/notifications/notifications';
import type { AccessReader, OwnerAccess } from '@/functions/src/access/AccessReader';
import { getComments } from '@/functions/src/engagement/engagementDocuments';
import { readVisibleEvent } from '@/functions/src/events/eventViews';
import { getExports } from '@/functions/src/exports/exportDocuments';
import { getFollowId, getFollowRequests } from '@/functions/src/follows/followDocuments';
import { readVisibleBroadcast } from '@/functions/src/live/broadcastViews';
import { listMedia } from '@/functions/src/media/listMedia';
import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { createMediaView } from '@/functions/src/media/mediaViews';

function createMediaSubject(media: MediaView | null | undefined): NotificationSubject | null {
  return media ? { link: getMediaLink(media.id), thumbnail: media.renditions.thumbnail } : null;
}

async function readMediaSubject(reader: AccessReader, mediaId: string): Promise<NotificationSubject | null> {
  const media = await reader.readDocument(getMediaCollection(reader.services.firestore).doc(mediaId));
  return createMediaSubject(await createMediaView(reader, media));
}

/** Returns null if the subject is gone or hidden from the reader's viewer, who is the recipient. */
export async function readNotificationSubject(
  reader: AccessReader,
  notification: Notification,
  actor: OwnerAccess,
): Promise<NotificationSubject | null> {
  const { firestore } = reader.services;
  switch (notification.type) {
    case 'follower':
      return actor.viewer.relationship.isFollowee ? { link: getJournalLink(actor.account.handle) } : null;
    case 'followRequest': {
      const requestId = getFollowId({ followerId: actor.ownerId, followeeId: reader.viewerId });
      return (await reader.readDocument(getFollowRequests(firestore).doc(requestId)))
        ? { link: FOLLOW_REQUESTS_LINK }
        : null;
    }
    case 'like':
    case 'share':
      return readMediaSubject(reader, notification.mediaId);
    case 'comment': {
      const { mediaId, commentId } = notification;
      const [subject, comment] = await Promise.all([
        readMediaSubject(reader, mediaId),
        reader.readDocument(getComments(firestore, mediaId).doc(commentId)),
      ]);
      return subject && comment ? { ...subject, link: getCommentsLink(mediaId), detail: comment.text } : null;
    }
    case 'event':
    case 'eventChanged':
    case 'eventCancelled': {
      const event = await readVisibleEvent(reader, notification.eventId);
      return event && { link: getEventLink(event.id), detail: event.title };
    }
    case 'broadcast': {
      const broadcast = await readVisibleBroadcast(reader, notification.broadcastId);
      return broadcast && { link: getBroadcastLink(broadcast.id), detail: broadcast.title };
    }
    case 'export': {
      const document = await reader.readDocument(getExports(firestore).doc(reader.viewerId));
      return document?.exportId === notification.exportId ? { link: EXPORT_LINK } : null;
    }
    case 'post':
      return createMediaSubject(
        (await listMedia(reader, { ownerId: actor.ownerId, postId: notification.postId, pageSize: 1 }))
          .items[0],
      );
  }
}
