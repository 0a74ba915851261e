import { randomUUID } from 'node:crypto';
import type { MediaDocument, MediaOutput, SourceKeys } from './mediaDocuments';
import { renderOutput } from './renderOutput';
import { getMediaPrefix, getStagingKey, type FileRole } from '@/domain/media/storageKeys';
import type { ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

/** Includes the download, which carries the same watermark and edit. */
export function listRenditionKeys({ renditions, download }: MediaOutput): string[] {
  return [...Object.values(renditions), ...(download?.status === 'ready' ? [download] : [])].map(
    ({ key }) => key,
  );
}

/** Every object that an output refers to. */
export function listOutputKeys(output: MediaOutput | null | undefined): string[] {
  if (!output) return [];
  return [output.originalKey, ...(output.editedKey ? [output.editedKey] : []), ...listRenditionKeys(output)];
}

export async function deleteObjects(objectStore: ObjectStore, keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => objectStore.deleteObject(key)));
}

/** Copies the staged files to final keys, unless an earlier output holds them already. */
async function storeSourceFiles(
  objectStore: ObjectStore,
  { id, output, byteCount, editedByteCount }: MediaDocument,
  createKey: () => string,
): Promise<SourceKeys> {
  async function copyStagedFile(fileRole: FileRole, expectedByteCount: number): Promise<string> {
    const key = createKey();
    await objectStore.copyObject(getStagingKey(id, fileRole), key);
    const storedByteCount = await objectStore.getByteCount(key);
    if (storedByteCount === expectedByteCount) return key;
    throw new Error(`object ${key} has ${storedByteCount} bytes, expected ${expectedByteCount}`);
  }

  const originalKey = output?.originalKey ?? (await copyStagedFile('original', byteCount));
  if (editedByteCount === null) return { originalKey, editedKey: null };
  return { originalKey, editedKey: output?.editedKey ?? (await copyStagedFile('edited', editedByteCount)) };
}

/** Every call writes new keys, so a repeated or concurrent attempt cannot replace a committed file. */
export async function createMediaOutput(
  objectStore: ObjectStore,
  media: MediaDocument,
): Promise<MediaOutput> {
  const createdKeys: string[] = [];
  function createKey(): string {
    const key = `${getMediaPrefix(media.id)}${randomUUID()}`;
    createdKeys.push(key);
    return key;
  }

  try {
    const sourceKeys = await storeSourceFiles(objectStore, media, createKey);
    return await renderOutput({ objectStore, media, sourceKeys, createKey });
  } catch (error) {
    await deleteObjects(objectStore, createdKeys);
    throw error;
  }
}
