import { createHash, randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { MediaDocument, MediaOutput, StoredRendition } from './mediaDocuments';
import { getMediaPrefix, getStagingKey } from '@/domain/media/storageKeys';
import { renderPhoto, type RenderedImage } from '@/functions/src/rendering/renderPhoto';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

function createFinalKey(mediaId: string): string {
  return `${getMediaPrefix(mediaId)}${randomUUID()}`;
}

async function storeRendition(
  objectStore: ObjectStore,
  mediaId: string,
  image: RenderedImage,
): Promise<StoredRendition> {
  const key = createFinalKey(mediaId);
  await objectStore.writeObject(key, image.data, `image/${image.format}`);
  return { key, width: image.width, height: image.height };
}

/** Every call writes new keys, so a repeated or concurrent attempt cannot replace a committed file. */
export async function createMediaOutput(
  objectStore: ObjectStore,
  media: MediaDocument,
): Promise<MediaOutput> {
  const originalKey = createFinalKey(media.id);
  await objectStore.copyObject(getStagingKey(media.id), originalKey);
  try {
    const original = await buffer(await objectStore.readObject(originalKey));
    if (original.length !== media.byteCount) {
      throw new Error(
        `object ${originalKey} has ${original.length} bytes, expected byteCount ${media.byteCount}`,
      );
    }
    const { renditions, ...properties } = await renderPhoto(original);
    const [thumbnail, timeline, display] = await Promise.all([
      storeRendition(objectStore, media.id, renditions.thumbnail),
      storeRendition(objectStore, media.id, renditions.timeline),
      storeRendition(objectStore, media.id, renditions.display),
    ]);
    const sha256 = createHash('sha256').update(original).digest('hex');
    return { ...properties, originalKey, sha256, renditions: { thumbnail, timeline, display } };
  } catch (error) {
    await objectStore.deleteObject(originalKey);
    throw error;
  }
}

export async function deleteMediaOutput(objectStore: ObjectStore, output: MediaOutput): Promise<void> {
  const keys = [output.originalKey, ...Object.values(output.renditions).map((rendition) => rendition.key)];
  await Promise.all(keys.map((key) => objectStore.deleteObject(key)));
}
