import type { Firestore } from 'firebase-admin/firestore';
import { createNotFoundError } from '@/functions/src/api/errors';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';
import { requireOwnMedia } from '@/functions/src/media/writeMedia';

/** Refuses the whole selection, before any write, unless every item is a post item of `ownerId`. */
export function readOwnSelection(
  firestore: Firestore,
  ownerId: string,
  mediaIds: string[],
): Promise<MediaDocument[]> {
  return Promise.all(
    mediaIds.map(async (mediaId) => {
      const media = requireOwnMedia((await getMediaCollection(firestore).doc(mediaId).get()).data(), ownerId);
      if (media.purpose !== 'post') throw createNotFoundError();
      return media;
    }),
  );
}
