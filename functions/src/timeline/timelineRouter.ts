import { z } from 'zod';
import { listTimeline } from './listTimeline';
import { cursorSchema } from '@/domain/pagination';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

export const timelineRouter = createRouter({
  listPosts: memberProcedure
    .input(z.object({ cursor: cursorSchema }))
    .query(({ ctx, input }) => listTimeline(ctx.services, ctx.callerId, input.cursor)),
});
