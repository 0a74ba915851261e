import { z } from 'zod';
import { requestRerender } from './rerenderMedia';
import { requireOwnMedia, writeMedia } from './writeMedia';
import { idSchema } from '@/domain/identifiers';
import { watermarkTextSchema } from '@/domain/media/watermark';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const itemSchema = z.object({ mediaId: idSchema });

/** What the owner can change about how a posted item is shown. */
export const renditionsRouter = createRouter({
  /** Null removes the watermark. */
  setWatermark: memberProcedure
    .input(itemSchema.extend({ watermarkText: watermarkTextSchema.nullable() }))
    .mutation(({ ctx, input: { mediaId, watermarkText } }) =>
      requestRerender(ctx.services, ctx.callerId, mediaId, { watermarkText }),
    ),

  /** Renders from the original, then deletes the edited file. */
  revertToOriginal: memberProcedure
    .input(itemSchema)
    .mutation(({ ctx, input }) =>
      requestRerender(ctx.services, ctx.callerId, input.mediaId, { editedByteCount: null }),
    ),

  retryRendering: memberProcedure
    .input(itemSchema)
    .mutation(({ ctx, input }) => requestRerender(ctx.services, ctx.callerId, input.mediaId, {})),

  setDetailsHidden: memberProcedure
    .input(itemSchema.extend({ isDetailsHidden: z.boolean() }))
    .mutation(async ({ ctx, input: { mediaId, isDetailsHidden } }) => {
      await writeMedia(ctx.services.firestore, mediaId, (media) => ({
        ...requireOwnMedia(media, ctx.callerId),
        isDetailsHidden,
      }));
    }),
});
