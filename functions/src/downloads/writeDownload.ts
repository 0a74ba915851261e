import type { MediaOutput, StoredDownload } from '@/functions/src/media/mediaDocuments';
import { isBeingPurged } from '@/functions/src/media/purgeMarker';
import { writeMedia } from '@/functions/src/media/writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/**
 * Stores `download` unless `sourceOutput` has been replaced, is about to be, or has a ready download.
 * So a file that was rendered before a change of watermark is never served. Returns the stored value.
 */
export async function writeDownload(
  { firestore }: ServerServices,
  mediaId: string,
  sourceOutput: MediaOutput,
  download: StoredDownload,
): Promise<StoredDownload | undefined> {
  const media = await writeMedia(firestore, mediaId, (current) => {
    if (!current?.output || isBeingPurged(current) || current.rerenderRequestedAt) return null;
    const { output } = current;
    const isCurrent =
      !output.isWithheld && output.renditions.display.key === sourceOutput.renditions.display.key;
    return isCurrent && output.download?.status !== 'ready'
      ? { ...current, output: { ...output, download } }
      : null;
  });
  return media?.output?.download;
}
