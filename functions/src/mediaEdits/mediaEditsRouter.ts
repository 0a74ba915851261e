import { z } from 'zod';
import {
  DELETED_CURSOR_PATTERN,
  deleteMedia,
  listDeletedMedia,
  purgeDeletedMedia,
  restoreMedia,
} from './deletedMedia';
import { updateMedia } from './updateMedia';
import { mediaChangesSchema, mediaSelectionSchema } from '@/domain/media/mediaChanges';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const selectionProcedure = memberProcedure.input(mediaSelectionSchema);

export const mediaEditsRouter = createRouter({
  updateSelection: selectionProcedure
    .input(z.object({ changes: mediaChangesSchema, isWideningConfirmed: z.boolean().default(false) }))
    .mutation(({ ctx, input }) => updateMedia(ctx.services, ctx.callerId, input)),

  deleteSelection: selectionProcedure.mutation(({ ctx, input }) =>
    deleteMedia(ctx.services, ctx.callerId, input.mediaIds),
  ),

  restoreSelection: selectionProcedure.mutation(({ ctx, input }) =>
    restoreMedia(ctx.services, ctx.callerId, input.mediaIds),
  ),

  purgeSelection: selectionProcedure.mutation(({ ctx, input }) =>
    purgeDeletedMedia(ctx.services, ctx.callerId, input.mediaIds),
  ),

  listDeletedMedia: memberProcedure
    .input(z.object({ cursor: z.string().regex(DELETED_CURSOR_PATTERN).nullish() }))
    .query(({ ctx, input }) => listDeletedMedia(ctx.services, ctx.callerId, input.cursor)),
});
