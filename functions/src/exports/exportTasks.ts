import { addDays } from 'date-fns';
import { Timestamp, type Firestore, type Query } from 'firebase-admin/firestore';
import { deleteExport, getExportPrefix, getExports, type ExportDocument } from './exportDocuments';
import { createMediaEntries, createRecordEntries } from './exportEntries';
import { writeArchive } from './writeArchive';
import { EXPORT_RETENTION_DAYS, MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ITEMS } from '@/domain/limits';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';
import { isBeingPurged } from '@/functions/src/media/purgeMarker';
import { enqueueNotification } from '@/functions/src/notifications/notificationTasks';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

interface ArchiveTask {
  type: 'buildExportArchive';
  accountId: string;
  exportId: string;
}

export type ExportTask = ArchiveTask | { type: 'purgeExpiredExports' };

export function getReadyMediaQuery(firestore: Firestore, accountId: string): Query<MediaDocument> {
  return getMediaCollection(firestore).where('ownerId', '==', accountId).where('status', '==', 'ready');
}

/** An archive stays within MAX_ARCHIVE_BYTES, unless it holds a single item. */
async function readNextItems(
  firestore: Firestore,
  accountId: string,
  cursor: string | null,
): Promise<{ items: MediaDocument[]; hasMore: boolean }> {
  const query = getReadyMediaQuery(firestore, accountId).orderBy('sortKey');
  const { docs } = await (cursor ? query.startAfter(cursor) : query).limit(MAX_ARCHIVE_ITEMS + 1).get();
  const items: MediaDocument[] = [];
  let byteCount = 0;
  for (const media of docs.slice(0, MAX_ARCHIVE_ITEMS).map((snapshot) => snapshot.data())) {
    byteCount += media.byteCount + (media.editedByteCount ?? 0);
    if (items.length > 0 && byteCount > MAX_ARCHIVE_BYTES) break;
    items.push(media);
  }
  return { items, hasMore: docs.length > items.length };
}

/** Returns the export with one more archive. The last archive also holds the account's records. */
async function addArchive(
  services: ServerServices,
  accountId: string,
  document: ExportDocument,
): Promise<ExportDocument> {
  const { firestore, objectStore } = services;
  const { items, hasMore } = await readNextItems(firestore, accountId, document.cursor);
  const archiveNumber = document.archives.length + 1;
  const fileName = `dayroll-${archiveNumber}.zip`;
  const key = getExportPrefix(document.exportId) + fileName;
  const keptItems = items.filter((media) => !isBeingPurged(media));
  const byteCount = await writeArchive(objectStore, key, [
    ...(await createMediaEntries(objectStore, keptItems, `captions-${archiveNumber}.json`)),
    ...(hasMore ? [] : createRecordEntries(firestore, accountId)),
  ]);
  const now = services.getCurrentTime();
  return {
    ...document,
    isReady: !hasMore,
    exportedCount: document.exportedCount + items.length,
    cursor: items.at(-1)?.sortKey ?? document.cursor,
    archives: [...document.archives, { key, fileName, byteCount }],
    updatedAt: Timestamp.fromDate(now),
    expiresAt: Timestamp.fromDate(addDays(now, EXPORT_RETENTION_DAYS)),
  };
}

async function buildExportArchive(services: ServerServices, task: ArchiveTask): Promise<void> {
  const { firestore } = services;
  const { accountId, exportId } = task;
  const exportRef = getExports(firestore).doc(accountId);
  const previous = (await exportRef.get()).data();
  if (previous?.exportId !== exportId) return;

  const next = previous.isReady ? previous : await addArchive(services, accountId, previous);
  const isCurrent = await firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(exportRef)).data();
    if (current?.exportId !== exportId) return false;
    if (current.archives.length < next.archives.length) transaction.set(exportRef, next);
    return true;
  });

  if (!isCurrent) await services.objectStore.deletePrefix(getExportPrefix(exportId));
  else if (next.isReady)
    await enqueueNotification(services, accountId, { type: 'export', actorId: accountId, exportId });
  else await services.taskScheduler.enqueueTask(task);
}

export const exportTaskHandlers: TaskHandlers<ExportTask> = {
  buildExportArchive,

  async purgeExpiredExports(services) {
    const { docs } = await getExports(services.firestore)
      .where('expiresAt', '<', services.getCurrentTime())
      .select()
      .get();
    for (const { id } of docs) await deleteExport(services, id);
  },
};
