import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { editOperationSchema } from '@/domain/editor/editOperations';
import { BYTES_PER_MEGABYTE } from '@/domain/limits';
import {
  getByteCountRejection,
  getDurationRejection,
  REJECTION_MESSAGES,
} from '@/domain/media/mediaFailures';
import { isRecordingKind, mediaKindSchema } from '@/domain/media/mediaSchemas';
import { readMp4Duration } from '@/lib/media/readMp4Duration';
import { UserFacingError } from '@/services/api/apiErrors';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import type { PickedFile } from '@/services/library/pickPhotos';

const localFileSchema = z.object({
  fileName: z.string(),
  byteCount: z.number(),
  width: z.number(),
  height: z.number(),
});

/** A file in the LocalFileStore. Its id becomes the media id. */
export const localMediaSchema = localFileSchema.extend({
  id: z.string(),
  kind: mediaKindSchema,
  selectionIndex: z.number(),
  /** As typed. A blank caption means the post's. */
  caption: z.string().optional(),
  altText: z.string().optional(),
  durationSec: z.number().nullable().default(null),
  /** The editor's export, and the operations that produced it from the original. */
  edit: localFileSchema
    .extend({ operations: z.array(editOperationSchema) })
    .nullable()
    .default(null),
});
export type LocalMedia = z.infer<typeof localMediaSchema>;
export type ItemTexts = Pick<LocalMedia, 'caption' | 'altText'>;

export async function deleteLocalMedia(
  fileStore: LocalFileStore,
  { fileName, edit }: LocalMedia,
): Promise<void> {
  await fileStore.deleteFile(fileName);
  if (edit) await fileStore.deleteFile(edit.fileName);
}

export function getUploadByteCount({ byteCount, edit }: LocalMedia): number {
  return byteCount + (edit?.byteCount ?? 0);
}

export interface RefusedFile {
  name: string;
  message: string;
}

interface ImportResult {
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

export async function importFile(
  fileStore: LocalFileStore,
  file: PickedFile,
  selectionIndex: number,
): Promise<LocalMedia> {
  const id = randomUUID();
  const fileName = id + (/\.\w{1,5}$/.exec(file.uri)?.[0] ?? '');
  const byteCount = await fileStore.importFile(file.uri, fileName);
  const { kind, width, height } = file;
  const durationSec = isRecordingKind(kind)
    ? ((await readMp4Duration((range) => fileStore.readBytes(fileName, range), byteCount)) ??
      file.durationSec ??
      null)
    : null;
  const rejection = getByteCountRejection(byteCount, kind) ?? getDurationRejection(durationSec ?? 0);
  if (rejection) {
    await fileStore.deleteFile(fileName);
    throw new UserFacingError(
      `byteCount ${byteCount} or durationSec ${durationSec} is outside the limits`,
      REJECTION_MESSAGES[rejection],
    );
  }
  return { id, kind, selectionIndex, fileName, byteCount, width, height, durationSec, edit: null };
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
