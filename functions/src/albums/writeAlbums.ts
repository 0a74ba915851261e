import { randomUUID } from 'node:crypto';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { getAlbums, requireOwnAlbum, type AlbumDocument, type AlbumFields } from './albumDocuments';
import type { AlbumChanges, AlbumValues } from '@/domain/albums/albumSchemas';
import { getAudienceKeys } from '@/domain/visibility/audienceKeys';
import { isAudienceWithin } from '@/domain/visibility/compareAudiences';
import { createNotFoundError } from '@/functions/src/api/errors';
import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { requireOwnMedia } from '@/functions/src/media/writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** An index counts down from here with time, so a new album comes first and cursors reveal no album count. */
const MAX_SORT_INDEX = 99_999_999_999_999;

function addAlbumIndexFields(albumId: string, album: AlbumFields): AlbumDocument {
  const sortIndex = String(album.sortIndex).padStart(String(MAX_SORT_INDEX).length, '0');
  return {
    ...album,
    audienceKeys: getAudienceKeys(album.audience),
    sortKey: `${album.isPortfolio ? 0 : 1}_${sortIndex}_${albumId}`,
  };
}

/** Returns the new album's id. */
export async function createAlbum(
  services: ServerServices,
  ownerId: string,
  values: AlbumValues,
): Promise<string> {
  const albumId = randomUUID();
  const now = services.getCurrentTime();
  const album = addAlbumIndexFields(albumId, {
    ...values,
    ownerId,
    sortIndex: MAX_SORT_INDEX - now.getTime(),
    coverMediaId: null,
    createdAt: Timestamp.fromDate(now),
    deletedAt: null,
  });
  await getAlbums(services.firestore).doc(albumId).create(album);
  return albumId;
}

/** A new audience applies to the album's items at once. A task then brings their indexes up to date. */
export async function updateAlbum(
  { firestore, taskScheduler }: ServerServices,
  ownerId: string,
  albumId: string,
  changes: AlbumChanges,
): Promise<void> {
  const albumRef = getAlbums(firestore).doc(albumId);
  if (changes.coverMediaId) {
    const cover = (await getMediaCollection(firestore).doc(changes.coverMediaId).get()).data();
    if (requireOwnMedia(cover, ownerId).albumId !== albumId) throw createNotFoundError();
  }
  const previousAudience = await firestore.runTransaction(async (transaction) => {
    const album = requireOwnAlbum((await transaction.get(albumRef)).data(), ownerId);
    transaction.set(albumRef, addAlbumIndexFields(albumId, { ...album, ...changes }));
    return album.audience;
  });

  if (!changes.audience) return;
  // An unchanged audience also fans out, since the call may be the retry of one whose task was not enqueued.
  const shouldFanOut =
    !isAudienceWithin(changes.audience, previousAudience) ||
    isAudienceWithin(previousAudience, changes.audience);
  await taskScheduler.enqueueTask({ type: 'reindexAlbum', ownerId, albumId, shouldFanOut });
}

/** Gives the albums the positions that they already hold between them, in the order of `albumIds`. */
export async function reorderAlbums(
  firestore: Firestore,
  ownerId: string,
  albumIds: string[],
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(
      ...albumIds.map((albumId) => getAlbums(firestore).doc(albumId)),
    );
    const albums = snapshots.map((snapshot) => ({
      ref: snapshot.ref,
      album: requireOwnAlbum(snapshot.data(), ownerId),
    }));
    const sortIndexes = albums.map(({ album }) => album.sortIndex).sort((first, second) => first - second);
    let sortIndex = -1;
    albums.forEach(({ ref, album }, position) => {
      // Albums created in the same millisecond share an index.
      sortIndex = Math.max(sortIndexes[position] ?? 0, sortIndex + 1);
      if (sortIndex !== album.sortIndex)
        transaction.set(ref, addAlbumIndexFields(ref.id, { ...album, sortIndex }));
    });
  });
}

/** The record stays, hidden, so that its audience keeps limiting its items and any queued upload. */
export async function deleteAlbum(services: ServerServices, ownerId: string, albumId: string): Promise<void> {
  const albumRef = getAlbums(services.firestore).doc(albumId);
  if ((await albumRef.get()).data()?.ownerId !== ownerId) throw createNotFoundError();
  await albumRef.update({
    title: '',
    coverMediaId: null,
    deletedAt: Timestamp.fromDate(services.getCurrentTime()),
  });
}
