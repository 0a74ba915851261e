import { randomUUID } from 'node:crypto';
import { TRPCError } from '@trpc/server';
import { z } from 'zod';
import { listLiveBroadcasts, listUnsavedBroadcasts, readBroadcastView } from './broadcastViews';
import { authorizeStream, createStreamAccess, streamRequestSchema } from './streamAccess';
import {
  createBroadcast,
  endBroadcast,
  recordHeartbeat,
  startBroadcast,
  updateBroadcast,
} from './writeBroadcasts';
import { idSchema } from '@/domain/identifiers';
import { newBroadcastSchema } from '@/domain/live/broadcasts';
import { watermarkTextSchema } from '@/domain/media/watermark';
import { audienceSchema } from '@/domain/visibility/audience';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { ApiError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure, publicProcedure } from '@/functions/src/api/trpc';
import { checkCommentLimit, countRequest } from '@/functions/src/rateLimits/countRequest';

const broadcastInputSchema = z.object({ broadcastId: idSchema });
const broadcastProcedure = memberProcedure.input(broadcastInputSchema);

export const liveRouter = createRouter({
  listLiveBroadcasts: memberProcedure.query(({ ctx }) =>
    listLiveBroadcasts(new AccessReader(ctx.services, ctx.callerId)),
  ),

  listUnsavedBroadcasts: memberProcedure.query(({ ctx }) =>
    listUnsavedBroadcasts(new AccessReader(ctx.services, ctx.callerId)),
  ),

  getBroadcast: broadcastProcedure.query(({ ctx, input }) =>
    readBroadcastView(new AccessReader(ctx.services, ctx.callerId), input.broadcastId),
  ),

  createBroadcast: memberProcedure
    .input(newBroadcastSchema)
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      await countRequest(services, callerId, 'broadcast');
      return { broadcastId: await createBroadcast(services, callerId, input) };
    }),

  startBroadcast: broadcastProcedure.mutation(({ ctx, input }) =>
    startBroadcast(ctx.services, { ...input, ownerId: ctx.callerId }),
  ),

  endBroadcast: broadcastProcedure.mutation(({ ctx, input }) =>
    endBroadcast(ctx.services, { ...input, ownerId: ctx.callerId }),
  ),

  sendHeartbeat: broadcastProcedure
    .input(z.object({ isConnected: z.boolean() }))
    .mutation(({ ctx, input }) =>
      recordHeartbeat(ctx.services, ctx.callerId, input.broadcastId, input.isConnected),
    ),

  createStreamAccess: broadcastProcedure.mutation(({ ctx, input }) =>
    createStreamAccess(ctx.services, ctx.callerId, input.broadcastId),
  ),

  /** A refusal by the rules gives no reason, so the app then asks whether it was the rate limit. */
  checkCommentLimit: memberProcedure.query(({ ctx }) => checkCommentLimit(ctx.services, ctx.callerId)),

  /** The media server's authorisation hook. */
  authorizeStream: publicProcedure.input(streamRequestSchema).mutation(async ({ ctx, input }) => {
    if (!(await authorizeStream(ctx.services, input)))
      throw new TRPCError({
        code: 'UNAUTHORIZED',
        message: `the token does not allow action "${input.action}"`,
      });
  }),

  /** Without `audience`, the post gets the broadcast's. A repeated call restarts a save that has not finished. */
  saveRecording: broadcastProcedure
    .input(
      z.object({
        audience: audienceSchema.optional(),
        watermarkText: watermarkTextSchema.nullable().default(null),
      }),
    )
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      const { broadcastId } = input;
      const broadcast = await updateBroadcast(
        services,
        { broadcastId, ownerId: callerId },
        ({ state, recordingState, audience }, nowMs) =>
          state === 'ended' && recordingState === 'unsaved'
            ? {
                recordingState: 'saving',
                saveRequest: {
                  postId: randomUUID(),
                  audience: input.audience ?? audience,
                  watermarkText: input.watermarkText,
                  requestedAtMs: nowMs,
                },
              }
            : null,
      );
      if (!broadcast.saveRequest) {
        throw new ApiError({
          code: 'PRECONDITION_FAILED',
          message: `state is "${broadcast.state}" and recordingState is "${broadcast.recordingState}", expected "ended" and "unsaved"`,
          userMessage: 'There is no finished recording to save.',
        });
      }
      await services.taskScheduler.enqueueTask({ type: 'saveRecording', broadcastId });
    }),

  discardRecording: broadcastProcedure.mutation(async ({ ctx: { services, callerId }, input }) => {
    const broadcast = await updateBroadcast(
      services,
      { ...input, ownerId: callerId },
      ({ state, recordingState }) =>
        state === 'ended' && recordingState === 'unsaved' ? { recordingState: 'discarded' } : null,
    );
    if (broadcast.recordingState === 'discarded')
      await services.taskScheduler.enqueueTask({ ...input, type: 'deleteRecording' });
  }),
});
