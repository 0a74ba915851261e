import type { MediaDocument, StoredRendition } from './mediaDocuments';
import { signFile } from './signFile';
import type { MediaView, RenditionView } from '@/domain/media/mediaViews';
import { getStricterAudience } from '@/domain/visibility/audience';
import type { AccessReader } from '@/functions/src/access/AccessReader';

async function createRenditionView(
  reader: AccessReader,
  { key, width, height }: StoredRendition,
): Promise<RenditionView> {
  return { ...(await signFile(reader.services, key)), width, height };
}

/** The only projection of a media document. Returns null unless the reader's viewer may see the item. */
export async function createMediaView(
  reader: AccessReader,
  media: MediaDocument | undefined,
): Promise<MediaView | null> {
  if (!media?.output || media.deletedAt || !(await reader.canViewContent(media))) return null;
  const { output } = media;
  const isOwner = reader.viewerId === media.ownerId;
  return {
    id: media.id,
    postId: media.postId,
    ownerId: media.ownerId,
    kind: media.kind,
    width: output.width,
    height: output.height,
    thumbHash: output.thumbHash,
    renditions: {
      thumbnail: await createRenditionView(reader, output.renditions.thumbnail),
      timeline: await createRenditionView(reader, output.renditions.timeline),
      display: await createRenditionView(reader, output.renditions.display),
    },
    caption: media.caption,
    keywords: media.keywords,
    locationName: isOwner || media.isLocationShown ? media.locationName : '',
    privacy: getStricterAudience(media.audience, await reader.readAlbumAudience(media)).privacy,
    journalDate: media.journalDate,
    uploadedAtMs: media.uploadedAt.toMillis(),
    ownerDetails: isOwner
      ? {
          originalKey: output.originalKey,
          originalFormat: output.originalFormat,
          isLocationShown: media.isLocationShown,
        }
      : null,
  };
}
