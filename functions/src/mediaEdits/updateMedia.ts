import { readOwnSelection } from './readOwnSelection';
import type { MediaChanges, MediaUpdateResult } from '@/domain/media/mediaChanges';
import { getStricterAudience, type Audience, type MediaAudience } from '@/domain/visibility/audience';
import { canWidenAccess, isLooserLevel } from '@/domain/visibility/compareAudiences';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getAlbums, isOwnAlbum, requireOwnAlbum } from '@/functions/src/albums/albumDocuments';
import { ApiError } from '@/functions/src/api/errors';
import type { MediaDocument } from '@/functions/src/media/mediaDocuments';
import { enqueueFanOut, writeMediaBatch } from '@/functions/src/media/writeMediaBatch';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

interface AccessChange {
  fields: { albumId: string | null; audience: MediaAudience };
  isWideningMove: boolean;
}

function checkRequestedAudience({ privacy }: MediaAudience, albumAudience: Audience | null): void {
  if (albumAudience ? !isLooserLevel(privacy, albumAudience.privacy) : privacy !== 'inherit') return;
  throw new ApiError({
    code: 'BAD_REQUEST',
    message: `privacy "${privacy}" is not allowed with album privacy "${albumAudience?.privacy ?? 'none'}"`,
    userMessage: albumAudience
      ? 'An item can’t be shared more widely than its album.'
      : 'Choose an album, or choose who can see this.',
  });
}

/** An explicit audience takes an item out of a deleted album, whose audience the owner can no longer edit. */
async function getNextAlbumId(
  reader: AccessReader,
  media: MediaDocument,
  changes: MediaChanges,
): Promise<string | null> {
  if (changes.albumId !== undefined) return changes.albumId;
  if (!media.albumId || !changes.audience) return media.albumId;
  const album = await reader.readDocument(getAlbums(reader.services.firestore).doc(media.albumId));
  return isOwnAlbum(album, media.ownerId) ? media.albumId : null;
}

async function planAccessChange(
  reader: AccessReader,
  media: MediaDocument,
  changes: MediaChanges,
): Promise<AccessChange> {
  const albumId = await getNextAlbumId(reader, media, changes);
  const previous = { audience: media.audience, albumAudience: await reader.readAlbumAudience(media) };
  const albumAudience = await reader.readAlbumAudience({ ...media, albumId });
  if (changes.audience) checkRequestedAudience(changes.audience, albumAudience);

  // Outside an album, an item keeps the audience that it had through the album.
  const audience =
    changes.audience ??
    (albumId ? media.audience : getStricterAudience(media.audience, previous.albumAudience));
  const isMove = changes.albumId !== undefined && changes.albumId !== media.albumId;
  return {
    fields: { albumId, audience },
    isWideningMove: isMove && canWidenAccess(previous, { audience, albumAudience }),
  };
}

interface MediaUpdate {
  mediaIds: string[];
  changes: MediaChanges;
  isWideningConfirmed: boolean;
}

/** Checks every item before it changes any. */
export async function updateMedia(
  services: ServerServices,
  ownerId: string,
  { mediaIds, changes, isWideningConfirmed }: MediaUpdate,
): Promise<MediaUpdateResult> {
  const { firestore } = services;
  const reader = new AccessReader(services, ownerId);
  const items = await readOwnSelection(firestore, ownerId, mediaIds);
  if (changes.albumId)
    requireOwnAlbum(await reader.readDocument(getAlbums(firestore).doc(changes.albumId)), ownerId);

  const accessChanges = new Map<string, AccessChange>();
  if (changes.albumId !== undefined || changes.audience) {
    for (const media of items)
      accessChanges.set(media.accessKey, await planAccessChange(reader, media, changes));
  }
  const widenedCount = items.filter(({ accessKey }) => accessChanges.get(accessKey)?.isWideningMove).length;
  if (widenedCount > 0 && !isWideningConfirmed) return { status: 'needsConfirmation', widenedCount };

  const updatedItems = await writeMediaBatch(firestore, mediaIds, (media) => {
    if (accessChanges.size > 0 && !accessChanges.has(media.accessKey)) {
      throw new ApiError({
        code: 'CONFLICT',
        message: `the album or audience of media ${media.id} changed during the update`,
        userMessage: 'This was just changed somewhere else. Try again.',
      });
    }
    return { ...media, ...changes, ...accessChanges.get(media.accessKey)?.fields };
  });
  if (accessChanges.size > 0) await enqueueFanOut(services, updatedItems);
  if (changes.keywords)
    await services.taskScheduler.enqueueTask({ type: 'indexAccount', accountId: ownerId });
  return { status: 'updated' };
}
