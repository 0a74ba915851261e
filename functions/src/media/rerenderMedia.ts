import { Timestamp } from 'firebase-admin/firestore';
import type { MediaDocument, MediaFields, MediaOutput } from './mediaDocuments';
import { deleteObjects, listOutputKeys, listRenditionKeys } from './mediaOutput';
import { enqueueProcessing, runProcessingAttempt } from './processingAttempts';
import { requireOwnMedia, writeMedia } from './writeMedia';
import { createNotFoundError } from '@/functions/src/api/errors';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** The fields that decide what the renditions show. */
type RenderSettings = Pick<MediaFields, 'watermarkText' | 'editedByteCount'>;
type RenderedMedia = MediaDocument & { output: MediaOutput };

export function isAwaitingRerender(media: MediaDocument | undefined): media is RenderedMedia {
  return Boolean(media?.rerenderRequestedAt && media.output && !media.deletedAt);
}

/** Deleting the objects also ends the URLs that were signed for them. */
async function deleteWithheldRenditions({ objectStore }: ServerServices, output: MediaOutput): Promise<void> {
  if (output.isWithheld) await deleteObjects(objectStore, listRenditionKeys(output));
}

/** Changes a posted item's settings and enqueues its rendering. Renditions that lack the watermark go at once. */
export async function requestRerender(
  services: ServerServices,
  callerId: string,
  mediaId: string,
  change: Partial<RenderSettings>,
): Promise<void> {
  const media = await writeMedia(services.firestore, mediaId, (document) => {
    const next = { ...requireOwnMedia(document, callerId), ...change };
    if (!next.output || next.deletedAt || next.purpose !== 'post') throw createNotFoundError();
    const isUnmarked = next.watermarkText !== null && next.output.watermarkText === null;
    return {
      ...next,
      output: { ...next.output, isWithheld: next.output.isWithheld || isUnmarked },
      processingAttemptCount: 0,
      rerenderRequestedAt: Timestamp.fromDate(services.getCurrentTime()),
    };
  });
  if (!isAwaitingRerender(media)) return;
  await enqueueProcessing(services, media);
  await deleteWithheldRenditions(services, media.output);
}

/** Replaces the renditions. After a final failure the previous output stays, withheld if it was. */
export async function rerenderMedia(services: ServerServices, media: RenderedMedia): Promise<void> {
  await deleteWithheldRenditions(services, media.output);
  const { output } = await runProcessingAttempt(services, media);

  const committed = await writeMedia(services.firestore, media.id, (current) =>
    // If the settings have changed meanwhile, the task of that change renders them.
    isAwaitingRerender(current) &&
    current.watermarkText === media.watermarkText &&
    current.editedByteCount === media.editedByteCount
      ? { ...current, output: output ?? current.output, rerenderRequestedAt: null }
      : null,
  );
  const usedKeys = listOutputKeys(committed?.output);
  await deleteObjects(
    services.objectStore,
    [media.output, output].flatMap(listOutputKeys).filter((key) => !usedKeys.includes(key)),
  );
}
