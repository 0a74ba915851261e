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

/** The object store is the record of finished parts. Returns null if it has no upload for the item. */
async function listMissingParts(
  { objectStore }: ServerServices,
  media: MediaDocument,
): Promise<number[] | null> {
  const stored =
    media.multipartUploadId &&
    (await objectStore.listParts(getStagingKey(media.id), media.multipartUploadId));
  if (!stored) return null;
  return listUploadParts(media.byteCount)
    .filter(
      (part) =>
        !stored.some((other) => other.partNumber === part.partNumber && other.byteCount === part.byteCount),
    )
    .map(({ partNumber }) => partNumber);
}

/** Sends an original in parts. `uploads.completeUpload` follows, as it does after a single PUT. */
export const multipartRouter = createRouter({
  /** Starts or resumes, and returns the numbers of the parts that are still to be sent. */
  openUpload: uploadProcedure.mutation(async ({ ctx: { services, media } }): Promise<number[]> => {
    if (await isAssembled(services, media)) return [];
    const missingPartNumbers = await listMissingParts(services, media);
    if (missingPartNumbers) return missingPartNumbers;

    const multipartUploadId = await services.objectStore.createMultipartUpload(getStagingKey(media.id));
    await writeMedia(services.firestore, media.id, (current) =>
      current ? { ...current, multipartUploadId } : null,
    );
    return listUploadParts(media.byteCount).map(({ partNumber }) => partNumber);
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
    if (!media.multipartUploadId || missingPartNumbers?.length !== 0)
      throw createIncompleteError(
        `media ${media.id} lacks parts ${missingPartNumbers?.join(', ') ?? '(all)'}`,
      );
    await services.objectStore.completeMultipartUpload(getStagingKey(media.id), media.multipartUploadId);
  }),
});
