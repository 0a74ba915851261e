import { z } from 'zod';
import { requireOpenUpload } from './requireOpenUpload';
import { idSchema } from '@/domain/identifiers';
import { getStagingKey } from '@/domain/media/storageKeys';
import { listUploadParts } from '@/domain/media/uploadParts';
import { ApiError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import type { MediaDocument } from '@/functions/src/media/mediaDocuments';
import { writeMedia } from '@/functions/src/media/writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const uploadProcedure = memberProcedure
  .input(z.object({ mediaId: idSchema }))
  .use(async ({ ctx: { services, callerId }, input, next }) =>
    next({ ctx: { media: await requireOpenUpload(services, callerId, input.mediaId) } }),
  );

function createIncompleteError(message: string): ApiError {
  return new ApiError({
    code: 'PRECONDITION_FAILED',
    message,
    userMessage: 'The file did not arrive in full.',
  });
}

async function isAssembled({ objectStore }: ServerServices, media: MediaDocument): Promise<boolean> {
  return (await objectStore.getByteCount(getStagingKey(media.id))) === media.byteCount;
}

/** The object store is the record of finished parts. */
async function listMissingParts({ objectStore }: ServerServices, media: MediaDocument): Promise<number[]> {
  const { id, multipartUploadId, byteCount } = media;
  const storedParts = multipartUploadId
    ? await objectStore.listParts(getStagingKey(id), multipartUploadId)
    : [];
  const storedByteCounts = new Map(storedParts.map((part) => [part.partNumber, part.byteCount]));
  return listUploadParts(byteCount)
    .filter((part) => storedByteCounts.get(part.partNumber) !== part.byteCount)
    .map(({ partNumber }) => partNumber);
}

async function restartUpload(
  { objectStore, firestore }: ServerServices,
  media: MediaDocument,
): Promise<void> {
  const key = getStagingKey(media.id);
  if (media.multipartUploadId) await objectStore.abortMultipartUpload(key, media.multipartUploadId);
  const multipartUploadId = await objectStore.createMultipartUpload(key);
  await writeMedia(firestore, media.id, (current) => (current ? { ...current, multipartUploadId } : null));
}

/** Sends an original in parts. `uploads.completeUpload` follows, as it does after a single PUT. */
export const multipartRouter = createRouter({
  /** Starts or resumes, and returns the numbers of the parts that are still to be sent. */
  openUpload: uploadProcedure.mutation(async ({ ctx: { services, media } }): Promise<number[]> => {
    if (await isAssembled(services, media)) return [];
    const missingPartNumbers = await listMissingParts(services, media);
    // An upload without parts may have expired, and some stores do not say so.
    if (missingPartNumbers.length === listUploadParts(media.byteCount).length)
      await restartUpload(services, media);
    return missingPartNumbers;
  }),

  createPartUrl: uploadProcedure
    .input(z.object({ partNumber: z.int().min(1) }))
    .mutation(async ({ ctx: { services, media }, input: { partNumber } }) => {
      const part = listUploadParts(media.byteCount)[partNumber - 1];
      if (!part || !media.multipartUploadId)
        throw createIncompleteError(`media ${media.id} has no open upload with partNumber ${partNumber}`);
      const key = getStagingKey(media.id);
      const signedAt = services.getCurrentTime();
      return { url: await services.objectStore.createPartUrl(key, media.multipartUploadId, part, signedAt) };
    }),

  assembleParts: uploadProcedure.mutation(async ({ ctx: { services, media } }) => {
    if (await isAssembled(services, media)) return;
    const missingPartNumbers = await listMissingParts(services, media);
    if (!media.multipartUploadId || missingPartNumbers.length > 0)
      throw createIncompleteError(`media ${media.id} lacks parts ${missingPartNumbers.join(', ')}`);
    await services.objectStore.completeMultipartUpload(getStagingKey(media.id), media.multipartUploadId);
  }),
});
