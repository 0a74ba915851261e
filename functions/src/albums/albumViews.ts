import { getAlbumCountsRef, getAlbums, type AlbumDocument } from './albumDocuments';
import type { AlbumView } from '@/domain/albums/albumViews';
import { ALBUM_PAGE_SIZE } from '@/domain/limits';
import type { MediaView } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { getViewerKeys } from '@/domain/visibility/audienceKeys';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { readVisibleGroups } from '@/functions/src/access/accessGroups';
import { readPage } from '@/functions/src/firestore/readPage';
import { listMedia } from '@/functions/src/media/listMedia';
import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { createMediaView } from '@/functions/src/media/mediaViews';

/** The chosen cover if it is still in the album and the viewer can see it, or else the newest visible item. */
async function readCover(
  reader: AccessReader,
  albumId: string,
  { ownerId, coverMediaId }: AlbumDocument,
): Promise<MediaView | null> {
  if (coverMediaId) {
    const media = await reader.readDocument(getMediaCollection(reader.services.firestore).doc(coverMediaId));
    const cover = media?.albumId === albumId ? await createMediaView(reader, media) : null;
    if (cover) return cover;
  }
  return (await listMedia(reader, { ownerId, albumId, pageSize: 1 })).items[0] ?? null;
}

/** The only projection of an album document. Returns null unless the reader's viewer may see the album. */
export async function createAlbumView(
  reader: AccessReader,
  albumId: string,
  album: AlbumDocument | undefined,
): Promise<AlbumView | null> {
  if (!album || album.deletedAt || !(await reader.canViewContent(album))) return null;
  const { ownerId, title, audience, isPortfolio, isDownloadEnabled } = album;
  const counts = await reader.readDocument(getAlbumCountsRef(reader.services.firestore, ownerId, albumId));
  const { mediaCount } = await readVisibleGroups(reader, ownerId, counts?.accessGroups ?? {});
  return {
    id: albumId,
    ownerId,
    title,
    privacy: audience.privacy,
    isPortfolio,
    isDownloadEnabled,
    mediaCount,
    cover: mediaCount > 0 ? await readCover(reader, albumId, album) : null,
    audience: reader.viewerId === ownerId ? audience : null,
  };
}

/** Lists portfolios first, then the other albums, each in the owner's order. */
export async function listAlbums(
  reader: AccessReader,
  { ownerId, cursor }: { ownerId: string; cursor?: string | null },
): Promise<Page<AlbumView>> {
  const { viewer } = await reader.requireOwnerAccess(ownerId);
  let query = getAlbums(reader.services.firestore)
    .where('ownerId', '==', ownerId)
    .where('deletedAt', '==', null);
  if (viewer.id !== ownerId) query = query.where('audienceKeys', 'array-contains-any', getViewerKeys(viewer));
  return readPage({
    query: query.orderBy('sortKey'),
    cursor,
    pageSize: ALBUM_PAGE_SIZE,
    createItem: (snapshot) => createAlbumView(reader, snapshot.id, snapshot.data()),
  });
}
