import { z } from 'zod';
import { getFollowRequests, getFollows } from './followDocuments';
import { setFollow } from './setFollow';
import { idSchema } from '@/domain/identifiers';
import { cursorSchema } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { listRelatedAccounts } from '@/functions/src/accounts/listRelatedAccounts';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const accountProcedure = memberProcedure.input(z.object({ accountId: idSchema }));
/** The lists take no account id: each is visible to its owner only. */
const listProcedure = memberProcedure.input(z.object({ cursor: cursorSchema }));

export const followsRouter = createRouter({
  /** Leaves a request instead if the account approves its new followers. */
  followAccount: accountProcedure.mutation(({ ctx, input }) =>
    setFollow(ctx.services, { followerId: ctx.callerId, followeeId: input.accountId }, 'request'),
  ),

  /** Also withdraws a request. */
  unfollowAccount: accountProcedure.mutation(({ ctx, input }) =>
    setFollow(ctx.services, { followerId: ctx.callerId, followeeId: input.accountId }, 'end'),
  ),

  approveRequest: accountProcedure.mutation(({ ctx, input }) =>
    setFollow(ctx.services, { followerId: input.accountId, followeeId: ctx.callerId }, 'approve'),
  ),

  /** Also declines a request. */
  removeFollower: accountProcedure.mutation(({ ctx, input }) =>
    setFollow(ctx.services, { followerId: input.accountId, followeeId: ctx.callerId }, 'end'),
  ),

  /** Turning approval off approves nothing: waiting requests stay in the list. */
  setApprovalRequired: memberProcedure
    .input(z.object({ isRequired: z.boolean() }))
    .mutation(async ({ ctx: { services, callerId }, input }) => {
      await new AccessReader(services, callerId).requireOwnerAccess(callerId);
      await getAccounts(services.firestore)
        .doc(callerId)
        .update({ isFollowApprovalRequired: input.isRequired });
    }),

  listFollowers: listProcedure.query(({ ctx, input }) => {
    const query = getFollows(ctx.services.firestore).where('followeeId', '==', ctx.callerId);
    return listRelatedAccounts(ctx, query, ({ followerId }) => followerId, input.cursor);
  }),

  listFollowees: listProcedure.query(({ ctx, input }) => {
    const query = getFollows(ctx.services.firestore).where('followerId', '==', ctx.callerId);
    return listRelatedAccounts(ctx, query, ({ followeeId }) => followeeId, input.cursor);
  }),

  listRequests: listProcedure.query(({ ctx, input }) => {
    const query = getFollowRequests(ctx.services.firestore).where('followeeId', '==', ctx.callerId);
    return listRelatedAccounts(ctx, query, ({ followerId }) => followerId, input.cursor);
  }),
});
