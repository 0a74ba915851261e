import { randomUUID } from 'node:crypto';
import { writeDownload } from './writeDownload';
import { getMediaPrefix } from '@/domain/media/storageKeys';
import { getMediaCollection, type MediaOutput } from '@/functions/src/media/mediaDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Returns null unless the item's download is being prepared. */
export async function readPendingOutput(
  { firestore }: ServerServices,
  mediaId: string,
): Promise<MediaOutput | null> {
  const output = (await getMediaCollection(firestore).doc(mediaId).get()).data()?.output;
  return output?.download?.status === 'preparing' ? output : null;
}

/** A member is waiting, so a failure of `render` is stored at once and the next attempt is theirs to request. */
export async function reportFailure(
  services: ServerServices,
  mediaId: string,
  output: MediaOutput,
  render: () => Promise<void>,
): Promise<void> {
  try {
    await render();
  } catch (error) {
    await writeDownload(services, mediaId, output, { status: 'failed' });
    throw error;
  }
}

/** Writes the file under a new key and marks the download ready. Deletes the file if it is no longer needed. */
export async function storeDownload(
  services: ServerServices,
  mediaId: string,
  output: MediaOutput,
  extension: string,
  writeFile: (key: string) => Promise<void>,
): Promise<void> {
  const key = `${getMediaPrefix(mediaId)}${randomUUID()}`;
  await writeFile(key);
  const stored = await writeDownload(services, mediaId, output, { status: 'ready', key, extension });
  if (stored?.status !== 'ready' || stored.key !== key) await services.objectStore.deleteObject(key);
}
