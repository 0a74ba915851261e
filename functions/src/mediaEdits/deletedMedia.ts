import { addDays, subDays } from 'date-fns';
import { Timestamp } from 'firebase-admin/firestore';
import { readOwnSelection } from './readOwnSelection';
import { DELETED_MEDIA_RETENTION_DAYS, MEDIA_PAGE_SIZE } from '@/domain/limits';
import type { DeletedMediaView } from '@/domain/media/mediaViews';
import type { Page } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';
import { createMediaView } from '@/functions/src/media/mediaViews';
import { markForPurge } from '@/functions/src/media/purgeMarker';
import { enqueueFanOut, writeMediaBatch } from '@/functions/src/media/writeMediaBatch';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The deletion time in milliseconds, then the item's `sortKey`. */
export const DELETED_CURSOR_PATTERN = /^(\d{1,14})_(.{1,400})$/;

/** Items deleted before this time are past restoring. So are those that are being purged. */
function getRetentionStart({ getCurrentTime }: ServerServices): Date {
  return subDays(getCurrentTime(), DELETED_MEDIA_RETENTION_DAYS);
}

/** Hides the items at once. The daily job removes them after DELETED_MEDIA_RETENTION_DAYS. */
export async function deleteMedia(
  services: ServerServices,
  ownerId: string,
  mediaIds: string[],
): Promise<void> {
  await readOwnSelection(services.firestore, ownerId, mediaIds);
  const deletedAt = Timestamp.fromDate(services.getCurrentTime());
  await writeMediaBatch(services.firestore, mediaIds, (media) =>
    media.deletedAt ? null : { ...media, deletedAt },
  );
}

/** Each item returns with the album and audience that it had. */
export async function restoreMedia(
  services: ServerServices,
  ownerId: string,
  mediaIds: string[],
): Promise<void> {
  const isExpired = ({ deletedAt }: MediaDocument): boolean =>
    deletedAt !== null && deletedAt.toDate() < getRetentionStart(services);
  if ((await readOwnSelection(services.firestore, ownerId, mediaIds)).some(isExpired))
    throw createNotFoundError();
  const items = await writeMediaBatch(services.firestore, mediaIds, (media) =>
    isExpired(media) ? null : { ...media, deletedAt: null },
  );
  await enqueueFanOut(services, items);
}

/** Removes deleted items for good. An item that has been restored is left alone. */
export async function purgeDeletedMedia(
  services: ServerServices,
  ownerId: string,
  mediaIds: string[],
): Promise<void> {
  await readOwnSelection(services.firestore, ownerId, mediaIds);
  const items = await writeMediaBatch(services.firestore, mediaIds, (media) =>
    media.deletedAt ? markForPurge(media) : null,
  );
  for (const { id, deletedAt } of items) {
    if (deletedAt) await services.taskScheduler.enqueueTask({ type: 'purgeMedia', mediaId: id });
  }
}

async function createDeletedMediaView(
  reader: AccessReader,
  media: MediaDocument,
): Promise<DeletedMediaView | null> {
  const view = await createMediaView(reader, { ...media, deletedAt: null });
  if (!view || !media.deletedAt) return null;
  return { ...view, expiresAtMs: addDays(media.deletedAt.toDate(), DELETED_MEDIA_RETENTION_DAYS).getTime() };
}

/** Lists the items that can be restored, the most recently deleted first. */
export async function listDeletedMedia(
  services: ServerServices,
  ownerId: string,
  cursor?: string | null,
): Promise<Page<DeletedMediaView>> {
  const query = getMediaCollection(services.firestore)
    .where('ownerId', '==', ownerId)
    .where('purpose', '==', 'post')
    .where('deletedAt', '>=', getRetentionStart(services))
    .orderBy('deletedAt', 'desc')
    .orderBy('sortKey', 'desc');
  const [, deletedAtMs, sortKey] = DELETED_CURSOR_PATTERN.exec(cursor ?? '') ?? [];
  const { docs } = await (
    sortKey ? query.startAfter(Timestamp.fromMillis(Number(deletedAtMs)), sortKey) : query
  )
    .limit(MEDIA_PAGE_SIZE)
    .get();

  const reader = new AccessReader(services, ownerId);
  const views = await Promise.all(docs.map((snapshot) => createDeletedMediaView(reader, snapshot.data())));
  const lastMedia = docs[MEDIA_PAGE_SIZE - 1]?.data();
  return {
    items: views.filter((view) => view !== null),
    nextCursor: lastMedia ? `${lastMedia.deletedAt?.toMillis()}_${lastMedia.sortKey}` : null,
  };
}
