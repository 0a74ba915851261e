import type { CollectionReference, Firestore, Timestamp } from 'firebase-admin/firestore';
import { getCollection } from '@/functions/src/firestore/getCollection';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Keyed by the account's id: a new export replaces the previous one. */
export interface ExportDocument {
  /** Names this export's objects, and tells its tasks from those of a replaced one. */
  exportId: string;
  isReady: boolean;
  itemCount: number;
  exportedCount: number;
  /** The `sortKey` of the last item in `archives`. */
  cursor: string | null;
  archives: { key: string; fileName: string; byteCount: number }[];
  updatedAt: Timestamp;
  expiresAt: Timestamp;
}

export function getExports(firestore: Firestore): CollectionReference<ExportDocument> {
  return getCollection(firestore, 'exports');
}

export function getExportPrefix(exportId: string): string {
  return `exports/${exportId}/`;
}

export async function deleteExport(
  { firestore, objectStore }: ServerServices,
  accountId: string,
): Promise<void> {
  const exportRef = getExports(firestore).doc(accountId);
  const document = (await exportRef.get()).data();
  if (!document) return;
  await objectStore.deletePrefix(getExportPrefix(document.exportId));
  await exportRef.delete();
}
