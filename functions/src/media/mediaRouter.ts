import { z } from 'zod';
import { listJournalDates } from './listJournalDates';
import { listMedia } from './listMedia';
import { getMediaCollection } from './mediaDocuments';
import { createMediaView } from './mediaViews';
import { readMediaWithOwner } from './readMediaWithOwner';
import { signFile } from './signFile';
import { idSchema } from '@/domain/identifiers';
import {
  journalCriteriaSchema,
  journalFilterSchema,
  journalMonthSchema,
} from '@/domain/journal/journalCriteria';
import { getMediaIdFromKey, STORAGE_KEY_PATTERN } from '@/domain/media/storageKeys';
import { cursorSchema } from '@/domain/pagination';
import { previewViewerSchema } from '@/domain/visibility/previewViewer';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createProfileReader } from '@/functions/src/access/createProfileReader';
import { createNotFoundError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

export const mediaRouter = createRouter({
  listMedia: memberProcedure
    .input(
      journalCriteriaSchema.extend({
        ownerId: idSchema,
        postId: idSchema.optional(),
        albumId: idSchema.optional(),
        viewAs: previewViewerSchema.optional(),
        cursor: cursorSchema,
      }),
    )
    .query(async ({ ctx, input }) => listMedia(await createProfileReader(ctx, input.viewAs), input)),

  listJournalDates: memberProcedure
    .input(
      journalFilterSchema.extend({
        ownerId: idSchema,
        month: journalMonthSchema,
        viewAs: previewViewerSchema.optional(),
      }),
    )
    .query(async ({ ctx, input }) => listJournalDates(await createProfileReader(ctx, input.viewAs), input)),

  getMedia: memberProcedure.input(z.object({ mediaId: idSchema })).query(async ({ ctx, input }) => {
    const result = await readMediaWithOwner(new AccessReader(ctx.services, ctx.callerId), input.mediaId);
    if (!result) throw createNotFoundError();
    return result;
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
});
