import { ApiError } from '@/functions/src/api/errors';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';
import { requireOwnMedia } from '@/functions/src/media/writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Returns the caller's record if it still accepts bytes. */
export async function requireOpenUpload(
  { firestore }: ServerServices,
  callerId: string,
  mediaId: string,
): Promise<MediaDocument> {
  const media = requireOwnMedia((await getMediaCollection(firestore).doc(mediaId).get()).data(), callerId);
  if (media.status === 'uploading') return media;
  throw new ApiError({
    code: 'CONFLICT',
    message: `media ${media.id} has status "${media.status}", expected "uploading"`,
    userMessage: 'This file has already been uploaded.',
  });
}
