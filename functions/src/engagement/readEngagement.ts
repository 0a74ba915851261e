import { getComments, getLikes } from './engagementDocuments';
import type { Engagement } from '@/domain/engagement/engagement';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import { splitInFilterValues } from '@/functions/src/firestore/splitInFilterValues';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';

async function readListedMedia(reader: AccessReader, mediaId: string): Promise<MediaDocument | null> {
  const media = await reader.readDocument(getMediaCollection(reader.services.firestore).doc(mediaId));
  return media?.isListed && (await reader.canViewContent(media)) ? media : null;
}

/** Only a journal item that the viewer can see can be liked, commented on or shared. */
export async function requireListedMedia(reader: AccessReader, mediaId: string): Promise<MediaDocument> {
  const media = await readListedMedia(reader, mediaId);
  if (!media) throw createNotFoundError();
  return media;
}

async function countVisibleComments(
  reader: AccessReader,
  { id, commentCount = 0, areCommentsOff }: MediaDocument,
): Promise<number> {
  if (commentCount === 0 || areCommentsOff) return 0;
  const comments = getComments(reader.services.firestore, id);
  const hiddenCounts = await Promise.all(
    splitInFilterValues(await reader.readBlockedIds()).map((authorIds) =>
      comments.where('authorId', 'in', authorIds).count().get(),
    ),
  );
  return hiddenCounts.reduce((count, hidden) => count - hidden.data().count, commentCount);
}

/** Returns null for an attachment, an avatar and an item that is hidden from the viewer. */
export async function readEngagement(reader: AccessReader, mediaId: string): Promise<Engagement | null> {
  const media = await readListedMedia(reader, mediaId);
  if (!media) return null;
  const { likeCount = 0, areCommentsOff = false } = media;
  const [like, commentCount] = await Promise.all([
    likeCount > 0
      ? reader.readDocument(getLikes(reader.services.firestore, mediaId).doc(reader.viewerId))
      : undefined,
    countVisibleComments(reader, media),
  ]);
  return { mediaId, likeCount, isLiked: like !== undefined, commentCount, areCommentsOff };
}
