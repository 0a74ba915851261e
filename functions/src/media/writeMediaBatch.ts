import type { Firestore } from 'firebase-admin/firestore';
import type { MediaDocument, MediaFields } from './mediaDocuments';
import { writeMedia } from './writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const MAX_CONCURRENT_WRITES = 10;

/** Applies `writeMedia` to each item that exists, in a transaction of its own, and returns the results. */
export async function writeMediaBatch(
  firestore: Firestore,
  mediaIds: string[],
  getNextFields: (media: MediaDocument) => MediaFields | null,
): Promise<MediaDocument[]> {
  const items: (MediaDocument | undefined)[] = [];
  for (let start = 0; start < mediaIds.length; start += MAX_CONCURRENT_WRITES) {
    const writes = mediaIds
      .slice(start, start + MAX_CONCURRENT_WRITES)
      .map((mediaId) => writeMedia(firestore, mediaId, (media) => (media ? getNextFields(media) : null)));
    items.push(...(await Promise.all(writes)));
  }
  return items.filter((media) => media !== undefined);
}

/** Adds the posts of `items` to the timelines of followers who may have gained access. */
export async function enqueueFanOut(
  { taskScheduler }: ServerServices,
  items: MediaDocument[],
): Promise<void> {
  for (const postId of new Set(items.map((media) => media.postId)))
    await taskScheduler.enqueueTask({ type: 'fanOutPost', postId });
}
