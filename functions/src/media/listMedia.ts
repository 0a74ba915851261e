import { getMediaCollection } from './mediaDocuments';
import { createMediaView } from './mediaViews';
import { getKeywordTerms, type JournalCriteria } from '@/domain/journal/journalCriteria';
import { getDateCursor } from '@/domain/journal/journalSortKey';
import { MEDIA_PAGE_SIZE } from '@/domain/limits';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { getViewerKeys } from '@/domain/visibility/audienceKeys';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { getAlbums } from '@/functions/src/albums/albumDocuments';
import { createNotFoundError } from '@/functions/src/api/errors';
import { readPage } from '@/functions/src/firestore/readPage';

interface MediaListOptions extends JournalCriteria {
  ownerId: string;
  postId?: string;
  albumId?: string;
  /** The earliest journal date to list. */
  endDate?: string;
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
  {
    ownerId,
    postId,
    albumId,
    kind,
    keyword = '',
    startDate,
    endDate,
    cursor,
    pageSize = MEDIA_PAGE_SIZE,
  }: MediaListOptions,
): Promise<Page<MediaView>> {
  const { viewer } = await reader.requireOwnerAccess(ownerId);
  let query = getMediaCollection(reader.services.firestore)
    .where('ownerId', '==', ownerId)
    .where('isListed', '==', true);
  if (postId) query = query.where('postId', '==', postId);
  else if (albumId) query = query.where('albumId', '==', await requireVisibleAlbumId(reader, albumId));

  // The indexes narrow a whole journal by one term or by kind. Every criterion is checked again on each document.
  const terms = getKeywordTerms([keyword]);
  const isWholeJournal = !postId && !albumId;
  if (isWholeJournal && terms.length > 0) {
    // A query can have only one array filter, so this one goes without `audienceKeys`.
    query = query.where('keywordTerms', 'array-contains', terms[0]);
  } else {
    if (isWholeJournal && kind) query = query.where('kind', '==', kind);
    if (viewer.id !== ownerId)
      query = query.where('audienceKeys', 'array-contains-any', getViewerKeys(viewer));
  }

  if (endDate) query = query.where('sortKey', '>=', endDate);

  return readPage({
    query: query.orderBy('sortKey', 'desc'),
    cursor: cursor ?? (startDate && getDateCursor(startDate)),
    pageSize,
    createItem: async (snapshot) => {
      const media = reader.keepDocument(snapshot);
      const isMatch =
        (!kind || media.kind === kind) && terms.every((term) => media.keywordTerms.includes(term));
      return isMatch ? createMediaView(reader, media) : null;
    },
  });
}
