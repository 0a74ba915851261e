import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { createUpload } from './createUpload';
import { requireOpenUpload } from './requireOpenUpload';
import { idSchema } from '@/domain/identifiers';
import { MAX_STATUS_BATCH_SIZE } from '@/domain/limits';
import { newUploadSchema } from '@/domain/media/mediaSchemas';
import type { UploadState } from '@/domain/media/mediaViews';
import { FILE_ROLES, getStagingKey, type FileRole } from '@/domain/media/storageKeys';
import { ApiError, createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { getMediaCollection, type MediaDocument } from '@/functions/src/media/mediaDocuments';
import { enqueueProcessing } from '@/functions/src/media/processingAttempts';
import { markForPurge } from '@/functions/src/media/purgeMarker';
import { requireOwnMedia, writeMedia } from '@/functions/src/media/writeMedia';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const mediaInputSchema = z.object({ mediaId: idSchema });

function createUploadState(mediaId: string, media: MediaDocument | undefined): UploadState {
  return { mediaId, status: media?.status ?? 'missing', failureReason: media?.failureReason ?? null };
}

async function readOwnMedia(
  { firestore }: ServerServices,
  callerId: string,
  mediaId: string,
): Promise<MediaDocument | undefined> {
  const media = (await getMediaCollection(firestore).doc(mediaId).get()).data();
  return media?.ownerId === callerId ? media : undefined;
}

function signUploadUrl(
  { objectStore, getCurrentTime }: ServerServices,
  media: MediaDocument,
  fileRole: FileRole,
): Promise<string> {
  const byteCount = fileRole === 'edited' ? media.editedByteCount : media.byteCount;
  if (byteCount === null) throw createNotFoundError();
  return objectStore.createUploadUrl(getStagingKey(media.id, fileRole), byteCount, getCurrentTime());
}

export const uploadsRouter = createRouter({
  /** `signedUrl` accepts the original while the record is open, which saves each photo a request. */
  createUpload: memberProcedure
    .input(newUploadSchema)
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      const media = await createUpload(services, callerId, input);
      const signedUrl =
        media.status === 'uploading' ? await signUploadUrl(services, media, 'original') : undefined;
      return { ...createUploadState(media.id, media), signedUrl };
    }),

  createUploadUrl: memberProcedure
    .input(mediaInputSchema.extend({ fileRole: z.enum(FILE_ROLES).default('original') }))
    .mutation(async ({ ctx: { services, callerId }, input: { mediaId, fileRole } }) => {
      const media = await requireOpenUpload(services, callerId, mediaId);
      return { url: await signUploadUrl(services, media, fileRole) };
    }),

  completeUpload: memberProcedure
    .input(mediaInputSchema)
    .mutation(async ({ ctx: { services, callerId }, input: { mediaId } }) => {
      const [storedByteCount, storedEditedByteCount] = await Promise.all(
        FILE_ROLES.map((fileRole) => services.objectStore.getByteCount(getStagingKey(mediaId, fileRole))),
      );
      const media = await writeMedia(services.firestore, mediaId, (document) => {
        const current = requireOwnMedia(document, callerId);
        if (current.status !== 'uploading') return null;
        if (storedByteCount !== current.byteCount || storedEditedByteCount !== current.editedByteCount) {
          throw new ApiError({
            code: 'PRECONDITION_FAILED',
            message: `the staged objects have ${storedByteCount} and ${storedEditedByteCount} bytes, expected ${current.byteCount} and ${current.editedByteCount}`,
            userMessage: 'The file did not arrive in full.',
          });
        }
        return {
          ...current,
          status: 'processing',
          statusChangedAt: Timestamp.fromDate(services.getCurrentTime()),
        };
      });
      if (media?.status === 'processing') await enqueueProcessing(services, media);
      return createUploadState(mediaId, media);
    }),

  getUploadStates: memberProcedure
    .input(z.object({ mediaIds: z.array(idSchema).max(MAX_STATUS_BATCH_SIZE) }))
    .query(({ ctx: { services, callerId }, input }) =>
      Promise.all(
        input.mediaIds.map(async (mediaId) =>
          createUploadState(mediaId, await readOwnMedia(services, callerId, mediaId)),
        ),
      ),
    ),

  /** Hides the item in any status, since a cancellation can arrive after processing has finished. */
  cancelUpload: memberProcedure
    .input(mediaInputSchema)
    .mutation(async ({ ctx: { services, callerId }, input: { mediaId } }) => {
      const media = await writeMedia(services.firestore, mediaId, (current) =>
        current?.ownerId === callerId ? markForPurge(current) : null,
      );
      if (media?.ownerId === callerId)
        await services.taskScheduler.enqueueTask({ type: 'purgeMedia', mediaId });
    }),
});
