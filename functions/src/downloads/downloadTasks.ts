import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { writeDownload } from './writeDownload';
import { getMediaPrefix } from '@/domain/media/storageKeys';
import { getMediaCollection, type MediaOutput } from '@/functions/src/media/mediaDocuments';
import { remuxVideo } from '@/functions/src/rendering/remuxVideo';
import { renderFullSizePhoto } from '@/functions/src/rendering/renderPhoto';
import { withTemporaryDirectory } from '@/functions/src/rendering/withTemporaryDirectory';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

export type DownloadTask =
  { type: 'renderPhotoDownload'; mediaId: string } | { type: 'renderVideoDownload'; mediaId: string };

/** Writes the download to `key`, and returns its file extension. */
type StoreFile = (objectStore: ObjectStore, output: MediaOutput, key: string) => Promise<string>;

const storePhoto: StoreFile = async (objectStore, { editedKey, originalKey, watermarkText }, key) => {
  const source = await buffer(await objectStore.readObject(editedKey ?? originalKey));
  const { data, format } = await renderFullSizePhoto(source, watermarkText);
  await objectStore.writeObject(key, data, `image/${format}`);
  return format === 'jpeg' ? 'jpg' : format;
};

const storeVideo: StoreFile = (objectStore, { originalKey, renditions, watermarkText }, key) =>
  withTemporaryDirectory(async (directory) => {
    const inputPath = path.join(directory, 'original');
    const outputPath = path.join(directory, 'download.mp4');
    await pipeline(await objectStore.readObject(originalKey), createWriteStream(inputPath));
    if (watermarkText === null && (await remuxVideo(inputPath, outputPath)))
      await objectStore.writeStream(key, createReadStream(outputPath), 'video/mp4');
    else await objectStore.copyObject(renditions.display.key, key);
    return 'mp4';
  });

async function renderDownload(
  services: ServerServices,
  mediaId: string,
  storeFile: StoreFile,
): Promise<void> {
  const { firestore, objectStore } = services;
  const output = (await getMediaCollection(firestore).doc(mediaId).get()).data()?.output;
  if (output?.download?.status !== 'preparing') return;

  const key = `${getMediaPrefix(mediaId)}${randomUUID()}`;
  const extension = await storeFile(objectStore, output, key).catch(async (error: unknown) => {
    // A member is waiting, so the failure is reported at once and the next attempt is theirs to request.
    await writeDownload(services, mediaId, output, { status: 'failed' });
    throw error;
  });
  const stored = await writeDownload(services, mediaId, output, { status: 'ready', key, extension });
  if (stored?.status !== 'ready' || stored.key !== key) await objectStore.deleteObject(key);
}

export const downloadTaskHandlers: TaskHandlers<DownloadTask> = {
  renderPhotoDownload: (services, { mediaId }) => renderDownload(services, mediaId, storePhoto),
  renderVideoDownload: (services, { mediaId }) => renderDownload(services, mediaId, storeVideo),
};
