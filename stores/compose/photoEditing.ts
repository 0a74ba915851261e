import type { DraftStore } from './DraftStore';
import { hasEffect, type EditOperation } from '@/domain/editor/editOperations';
import { MAX_EDITED_EDGE } from '@/domain/limits';
import type { ImageFileFormat } from '@/lib/drawing/drawings';
import { createEditDrawing, type EditSource } from '@/lib/editor/createEditDrawing';
import { areOperationsEqual } from '@/lib/editor/editHistory';
import { decodePhoto } from '@/services/imaging/decodePhoto';
import { exportDrawing } from '@/services/imaging/exportDrawing';
import { loadDrawingFonts } from '@/services/imaging/loadDrawingFonts';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import { checkFreeSpace, type LocalMedia } from '@/stores/uploads/localMedia';
import { requireFileUri } from '@/stores/uploads/sendUpload';

/** The signatures of PNG, GIF and WebP. */
const TRANSPARENT_FORMAT_PATTERN = /^(.PNG|GIF8|RIFF)/;

/** A format that can be transparent stays lossless. The name does not tell: Android names HEIC files ".jpeg". */
async function readExportFormat(fileStore: LocalFileStore, item: LocalMedia): Promise<ImageFileFormat> {
  const signature = await fileStore.readBytes(item.fileName, { offset: 0, byteCount: 4 });
  return TRANSPARENT_FORMAT_PATTERN.test(String.fromCharCode(...signature)) ? 'png' : 'jpg';
}

/** Decodes the item's original, never its earlier export, so edits do not lose quality from one visit to the next. */
export async function loadEditSource(
  fileStore: LocalFileStore,
  item: LocalMedia,
  maxEdge: number,
): Promise<EditSource> {
  const uri = requireFileUri(fileStore, item.fileName);
  const [photo, fonts] = await Promise.all([
    decodePhoto(uri, maxEdge, await readExportFormat(fileStore, item)),
    loadDrawingFonts(),
  ]);
  return { ...photo, fonts };
}

/** Exports at full resolution. Without an operation that has an effect, the item is its original again. */
export async function saveEdits(
  { fileStore, draftStore }: { fileStore: LocalFileStore; draftStore: DraftStore },
  item: LocalMedia,
  allOperations: EditOperation[],
): Promise<void> {
  const operations = allOperations.filter(hasEffect);
  if (areOperationsEqual(operations, item.edit?.operations ?? [])) return;
  if (operations.length === 0) return draftStore.setItemEdit(item, null);

  await checkFreeSpace(fileStore);
  const format = await readExportFormat(fileStore, item);
  const source = await loadEditSource(fileStore, item, MAX_EDITED_EDGE);
  try {
    const file = await exportDrawing(fileStore, createEditDrawing(source, operations), item.kind, format);
    await draftStore.setItemEdit(item, { file, operations });
  } finally {
    source.image.dispose();
  }
}
