import { getMediaCollection } from '@/functions/src/media/mediaDocuments';
import { enqueueFanOut, writeMediaBatch } from '@/functions/src/media/writeMediaBatch';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

const MEDIA_BATCH_SIZE = 200;

export interface AlbumTask {
  type: 'reindexAlbum';
  ownerId: string;
  albumId: string;
  shouldFanOut: boolean;
  afterSortKey?: string;
}

/** Rewrites the `audienceKeys` of one batch of an album's items, then enqueues the next batch. */
async function reindexAlbum(services: ServerServices, task: AlbumTask): Promise<void> {
  const query = getMediaCollection(services.firestore)
    .where('ownerId', '==', task.ownerId)
    .where('isListed', '==', true)
    .where('albumId', '==', task.albumId)
    .orderBy('sortKey', 'desc');
  const { docs } = await (task.afterSortKey ? query.startAfter(task.afterSortKey) : query)
    .limit(MEDIA_BATCH_SIZE)
    .get();
  const items = await writeMediaBatch(
    services.firestore,
    docs.map(({ id }) => id),
    (media) => media,
  );
  if (task.shouldFanOut) await enqueueFanOut(services, items);

  const lastMedia = docs[MEDIA_BATCH_SIZE - 1]?.data();
  if (lastMedia) await services.taskScheduler.enqueueTask({ ...task, afterSortKey: lastMedia.sortKey });
}

export const albumTaskHandlers: TaskHandlers<AlbumTask> = { reindexAlbum };
