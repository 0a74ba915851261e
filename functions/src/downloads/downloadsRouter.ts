import { z } from 'zod';
import { prepareDownload } from './prepareDownload';
import { idSchema } from '@/domain/identifiers';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

export const downloadsRouter = createRouter({
  /** The app repeats the call while the status is `preparing`. `shouldRetry` restarts a failed rendering. */
  prepareDownload: memberProcedure
    .input(z.object({ mediaId: idSchema, shouldRetry: z.boolean().default(false) }))
    .mutation(({ ctx, input }) => prepareDownload(new AccessReader(ctx.services, ctx.callerId), input)),
});
