import { getMediaCollection } from './mediaDocuments';
import { createMediaView } from './mediaViews';
import { MEDIA_PAGE_SIZE } from '@/domain/limits';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { getViewerKeys } from '@/domain/visibility/audienceKeys';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { getAlbums } from '@/functions/src/albums/albumDocuments';
import { createNotFoundError } from '@/functions/src/api/errors';
import { readPage } from '@/functions/src/firestore/readPage';

interface MediaListOptions {
  ownerId: string;
  postId?: string;
  albumId?: string;
  cursor?: string | null;
  pageSize?: number;
}

async function requireVisibleAlbumId(reader: AccessReader, albumId: string): Promise<string> {
  const album = await reader.readDocument(getAlbums(reader.services.firestore).doc(albumId));
  if (!album || album.deletedAt || !(await reader.canViewContent(album))) throw createNotFoundError();
  return albumId;
}

/** Lists the items of a journal, or of one post or album in it, that the reader's viewer may see. */
export async function listMedia(
  reader: AccessReader,
  { ownerId, postId, albumId, cursor, pageSize = MEDIA_PAGE_SIZE }: MediaListOptions,
): Promise<Page<MediaView>> {
  const { viewer } = await reader.requireOwnerAccess(ownerId);
  let query = getMediaCollection(reader.services.firestore)
    .where('ownerId', '==', ownerId)
    .where('isListed', '==', true);
  if (postId) query = query.where('postId', '==', postId);
  else if (albumId) query = query.where('albumId', '==', await requireVisibleAlbumId(reader, albumId));
  if (viewer.id !== ownerId) query = query.where('audienceKeys', 'array-contains-any', getViewerKeys(viewer));

  return readPage({
    query: query.orderBy('sortKey', 'desc'),
    cursor,
    pageSize,
    createItem: (snapshot) => createMediaView(reader, reader.keepDocument(snapshot)),
  });
}
