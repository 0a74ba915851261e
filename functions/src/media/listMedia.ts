import { getMediaCollection } from './mediaDocuments';
import { createMediaView } from './mediaViews';
import { MEDIA_PAGE_SIZE } from '@/domain/limits';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { getViewerKeys } from '@/domain/visibility/audienceKeys';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { readPage } from '@/functions/src/firestore/readPage';

interface MediaListOptions {
  ownerId: string;
  postId?: string;
  cursor?: string | null;
  pageSize?: number;
}

/** Lists the items of a journal, or of one post in it, that the reader's viewer may see. */
export async function listMedia(
  reader: AccessReader,
  { ownerId, postId, cursor, pageSize = MEDIA_PAGE_SIZE }: MediaListOptions,
): Promise<Page<MediaView>> {
  const { viewer } = await reader.requireOwnerAccess(ownerId);
  let query = getMediaCollection(reader.services.firestore)
    .where('ownerId', '==', ownerId)
    .where('isListed', '==', true);
  if (postId) query = query.where('postId', '==', postId);
  if (viewer.id !== ownerId) query = query.where('audienceKeys', 'array-contains-any', getViewerKeys(viewer));

  return readPage({
    query: query.orderBy('sortKey', 'desc'),
    cursor,
    pageSize,
    createItem: (snapshot) => createMediaView(reader, snapshot.data()),
  });
}
