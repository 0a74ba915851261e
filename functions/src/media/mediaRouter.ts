import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listMedia } from './listMedia';
import { getMediaCollection } from './mediaDocuments';
import { createMediaView } from './mediaViews';
import { signFile } from './signFile';
import { requireOwnMedia, writeMedia } from './writeMedia';
import { idSchema } from '@/domain/identifiers';
import { getMediaIdFromKey, STORAGE_KEY_PATTERN } from '@/domain/media/storageKeys';
import { cursorSchema } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createAccountSummary } from '@/functions/src/accounts/accountViews';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const mediaInputSchema = z.object({ mediaId: idSchema });

export const mediaRouter = createRouter({
  listMedia: memberProcedure
    .input(z.object({ ownerId: idSchema, postId: idSchema.optional(), cursor: cursorSchema }))
    .query(({ ctx, input }) => listMedia(new AccessReader(ctx.services, ctx.callerId), input)),

  getMedia: memberProcedure.input(mediaInputSchema).query(async ({ ctx: { services, callerId }, input }) => {
    const reader = new AccessReader(services, callerId);
    const media = await createMediaView(
      reader,
      await reader.readDocument(getMediaCollection(services.firestore).doc(input.mediaId)),
    );
    if (!media) throw createNotFoundError();
    return {
      media,
      owner: await createAccountSummary(services, await reader.requireOwnerAccess(media.ownerId)),
    };
  }),

  /** Signs a key only if the caller's view of its item contains that key. */
  getFileUrl: memberProcedure
    .input(z.object({ key: z.string().regex(STORAGE_KEY_PATTERN) }))
    .query(async ({ ctx: { services, callerId }, input: { key } }) => {
      const snapshot = await getMediaCollection(services.firestore).doc(getMediaIdFromKey(key)).get();
      const media = await createMediaView(new AccessReader(services, callerId), snapshot.data());
      if (!media) throw createNotFoundError();
      const isRendition = Object.values(media.renditions).some((rendition) => rendition.key === key);
      if (!isRendition && media.ownerDetails?.originalKey !== key) throw createNotFoundError();
      return signFile(services, key);
    }),

  /** Hides the item at once. The daily job removes it after DELETED_MEDIA_RETENTION_DAYS. */
  deleteMedia: memberProcedure
    .input(mediaInputSchema)
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      await writeMedia(services.firestore, input.mediaId, (document) => {
        const media = requireOwnMedia(document, callerId);
        return media.deletedAt
          ? null
          : { ...media, deletedAt: Timestamp.fromDate(services.getCurrentTime()) };
      });
    }),
});
