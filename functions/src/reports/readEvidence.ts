import { getConversationId } from '@/domain/messages/messages';
import type { ReportTarget } from '@/domain/reports/reports';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { getComments } from '@/functions/src/engagement/engagementDocuments';
import { requireListedMedia } from '@/functions/src/engagement/readEngagement';
import { readCoverMedia, readVisibleEvent } from '@/functions/src/events/eventViews';
import { readVisibleBroadcast } from '@/functions/src/live/broadcastViews';
import { readMediaWithOwner } from '@/functions/src/media/readMediaWithOwner';
import { getMessages } from '@/functions/src/messages/conversationDocuments';

/** What the reporter saw. */
interface Evidence {
  reportedAccountId: string;
  text: string;
  /** The object to copy, if the content has one. */
  fileKey: string | null;
}

/** Returns null unless the reader's viewer can see the target. */
export async function readEvidence(reader: AccessReader, target: ReportTarget): Promise<Evidence | null> {
  const { firestore } = reader.services;
  switch (target.type) {
    case 'account': {
      const { displayName, bio, website, avatar } = (await reader.requireOwnerAccess(target.id)).account;
      return {
        reportedAccountId: target.id,
        text: [displayName, bio, website].join('\n'),
        fileKey: avatar?.key ?? null,
      };
    }
    case 'media': {
      const media = (await readMediaWithOwner(reader, target.id))?.media;
      return media
        ? {
            reportedAccountId: media.ownerId,
            text: [media.caption, ...media.keywords].join('\n'),
            fileKey: media.renditions.display.key,
          }
        : null;
    }
    case 'comment': {
      await requireListedMedia(reader, target.mediaId);
      const comment = await reader.readDocument(getComments(firestore, target.mediaId).doc(target.id));
      return comment ? { reportedAccountId: comment.authorId, text: comment.text, fileKey: null } : null;
    }
    case 'event': {
      const event = await readVisibleEvent(reader, target.id);
      if (!event) return null;
      const cover = await readCoverMedia(reader.services, event);
      return {
        reportedAccountId: event.ownerId,
        text: [event.title, event.description].join('\n'),
        fileKey: cover?.output?.renditions.display.key ?? null,
      };
    }
    case 'broadcast': {
      const broadcast = await readVisibleBroadcast(reader, target.id);
      return broadcast && { reportedAccountId: broadcast.ownerId, text: broadcast.title, fileKey: null };
    }
    case 'message': {
      const message = await reader.readDocument(
        getMessages(firestore, getConversationId(reader.viewerId, target.senderId)).doc(target.id),
      );
      if (!message) return null;
      const attachment = message.mediaId ? await readMediaWithOwner(reader, message.mediaId) : null;
      return {
        reportedAccountId: message.senderId,
        text: message.text,
        fileKey: attachment?.media.renditions.display.key ?? null,
      };
    }
  }
}
