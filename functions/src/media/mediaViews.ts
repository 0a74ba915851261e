import { getRenderState } from './getRenderState';
import type { MediaDocument, StoredRendition } from './mediaDocuments';
import { signFile } from './signFile';
import { getSelectionIndex } from '@/domain/journal/journalSortKey';
import type { MediaView, OwnerMediaDetails, RenditionView } from '@/domain/media/mediaViews';
import { getStricterAudience } from '@/domain/visibility/audience';
import type { AccessReader } from '@/functions/src/access/AccessReader';
import { getAlbums, isOwnAlbum, type AlbumDocument } from '@/functions/src/albums/albumDocuments';

async function createRenditionView(
  reader: AccessReader,
  { key, width, height }: StoredRendition,
): Promise<RenditionView> {
  return { ...(await signFile(reader.services, key)), width, height };
}

/** Returns null outside an album, and in a deleted one. */
async function readAlbum(
  reader: AccessReader,
  { albumId, ownerId }: MediaDocument,
): Promise<AlbumDocument | null> {
  if (!albumId) return null;
  const album = await reader.readDocument(getAlbums(reader.services.firestore).doc(albumId));
  return isOwnAlbum(album, ownerId) ? album : null;
}

/** An item of a deleted album is presented as outside any album, with the audience that still limits it. */
async function readAccessDetails(
  reader: AccessReader,
  media: MediaDocument,
): Promise<Pick<OwnerMediaDetails, 'album' | 'audience'>> {
  const { albumId, audience } = media;
  const album = await readAlbum(reader, media);
  if (albumId && album)
    return { album: { id: albumId, title: album.title, audience: album.audience }, audience };
  return { album: null, audience: getStricterAudience(audience, await reader.readAlbumAudience(media)) };
}

/** The only projection of a media document. Returns null unless the reader's viewer may see the item. */
export async function createMediaView(
  reader: AccessReader,
  media: MediaDocument | undefined,
): Promise<MediaView | null> {
  if (!media?.output || media.deletedAt || !(await reader.canViewContent(media))) return null;
  const { output } = media;
  const isOwner = reader.viewerId === media.ownerId;
  if (output.isWithheld && !isOwner) return null;
  const hasPhotoDetails = media.purpose === 'post' && (isOwner || !media.isDetailsHidden);
  return {
    id: media.id,
    postId: media.postId,
    purpose: media.purpose,
    ownerId: media.ownerId,
    kind: media.kind,
    width: output.width,
    height: output.height,
    thumbHash: output.thumbHash,
    durationSec: output.durationSec,
    waveformPeaks: output.waveformPeaks,
    photoDetails: hasPhotoDetails ? output.photoDetails : null,
    renditions: {
      thumbnail: await createRenditionView(reader, output.renditions.thumbnail),
      timeline: await createRenditionView(reader, output.renditions.timeline),
      display: await createRenditionView(reader, output.renditions.display),
    },
    caption: media.caption,
    altText: media.altText,
    keywords: media.keywords,
    locationName: isOwner || media.isLocationShown ? media.locationName : '',
    privacy: getStricterAudience(media.audience, await reader.readAlbumAudience(media)).privacy,
    isDownloadable: media.isListed && Boolean((await readAlbum(reader, media))?.isDownloadEnabled),
    journalDate: media.journalDate,
    uploadedAtMs: media.uploadedAt.toMillis(),
    ownerDetails: isOwner
      ? {
          originalKey: output.originalKey,
          originalFormat: output.originalFormat,
          selectionIndex: getSelectionIndex(media.sortKey),
          isEdited: media.editedByteCount !== null,
          isWatermarked: media.watermarkText !== null,
          isDetailsHidden: media.isDetailsHidden,
          capturedAt: hasPhotoDetails ? output.capturedAt : null,
          renderState: getRenderState(media, output),
          isWithheld: output.isWithheld,
          isLocationShown: media.isLocationShown,
          ...(await readAccessDetails(reader, media)),
        }
      : null,
  };
}
