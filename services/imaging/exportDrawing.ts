import type { MediaKind } from '@/domain/media/mediaSchemas';
import { encodeDrawing, type Drawing, type ImageFileFormat } from '@/lib/drawing/drawings';
import type { LocalFileStore } from '@/services/interfaces/LocalFileStore';
import type { PickedFile } from '@/services/library/pickPhotos';

/** Writes a drawing to a new file in the purgeable cache. */
export async function exportDrawing(
  fileStore: LocalFileStore,
  drawing: Drawing,
  kind: MediaKind,
  format: ImageFileFormat,
): Promise<PickedFile> {
  const uri = await fileStore.writeTemporaryFile(encodeDrawing(drawing, format), format);
  return { uri, kind, name: '', width: drawing.width, height: drawing.height };
}
