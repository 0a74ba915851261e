import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import { getByteCountRejection, REJECTION_MESSAGES } from '@/domain/media/mediaFailures';
import { mediaKindSchema } from '@/domain/media/mediaSchemas';
import { UserFacingError } from '@/services/api/apiErrors';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import type { PickedFile } from '@/services/library/pickPhotos';

/** A file in the LocalFileStore. Its id becomes the media id. */
export const localMediaSchema = z.object({
  id: z.string(),
  kind: mediaKindSchema,
  selectionIndex: z.number(),
  fileName: z.string(),
  byteCount: z.number(),
  width: z.number(),
  height: z.number(),
});
export type LocalMedia = z.infer<typeof localMediaSchema>;

export interface RefusedFile {
  name: string;
  message: string;
}

export interface ImportResult {
  imported: LocalMedia[];
  refused: RefusedFile[];
}

/** The picker copies its files, and the queue's records need room too. */
const MIN_FREE_BYTES = 100 * BYTES_PER_MEGABYTE;

export async function checkFreeSpace(fileStore: LocalFileStore): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount >= MIN_FREE_BYTES) return;
  throw new UserFacingError(
    `freeByteCount ${freeByteCount} is below MIN_FREE_BYTES (${MIN_FREE_BYTES})`,
    `Your phone is almost full. Free up at least ${MIN_FREE_BYTES / BYTES_PER_MEGABYTE} MB, then try again.`,
  );
}

async function importFile(
  fileStore: LocalFileStore,
  file: PickedFile,
  selectionIndex: number,
): Promise<LocalMedia> {
  const id = randomUUID();
  const fileName = id + (/\.\w{1,5}$/.exec(file.uri)?.[0] ?? '');
  const byteCount = await fileStore.importFile(file.uri, fileName);
  const rejection = getByteCountRejection(byteCount);
  if (rejection) {
    await fileStore.deleteFile(fileName);
    throw new UserFacingError(`byteCount ${byteCount} is outside the limits`, REJECTION_MESSAGES[rejection]);
  }
  return { id, kind: file.kind, selectionIndex, fileName, byteCount, width: file.width, height: file.height };
}

/** Moves files out of the purgeable cache. A file that is refused does not stop the others. */
export async function importFiles(
  fileStore: LocalFileStore,
  files: PickedFile[],
  firstSelectionIndex = 0,
): Promise<ImportResult> {
  const result: ImportResult = { imported: [], refused: [] };
  for (const [index, file] of files.entries()) {
    try {
      result.imported.push(await importFile(fileStore, file, firstSelectionIndex + index));
    } catch (error) {
      const message = error instanceof UserFacingError ? error.userMessage : 'This file could not be read.';
      result.refused.push({ name: file.name || `Item ${index + 1}`, message });
    }
  }
  return result;
}
