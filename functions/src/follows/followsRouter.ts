import { z } from 'zod';
import { setFollow } from './setFollow';
import { idSchema } from '@/domain/identifiers';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const accountInputSchema = z.object({ accountId: idSchema });

export const followsRouter = createRouter({
  followAccount: memberProcedure
    .input(accountInputSchema)
    .mutation(({ ctx, input }) =>
      setFollow(ctx.services, { followerId: ctx.callerId, followeeId: input.accountId, isFollowing: true }),
    ),

  unfollowAccount: memberProcedure
    .input(accountInputSchema)
    .mutation(({ ctx, input }) =>
      setFollow(ctx.services, { followerId: ctx.callerId, followeeId: input.accountId, isFollowing: false }),
    ),
});
