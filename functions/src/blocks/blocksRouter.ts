import { z } from 'zod';
import { getBlocks, type BlockPair } from './blockDocuments';
import { revokeIndividualGrants } from './revokeIndividualGrants';
import { writeBlock } from './writeBlock';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { idSchema } from '@/domain/identifiers';
import { ACCOUNT_PAGE_SIZE } from '@/domain/limits';
import { cursorSchema } from '@/domain/pagination';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import { ApiError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';
import { readPage } from '@/functions/src/firestore/readPage';
import { deleteBlockedCopies } from '@/functions/src/live/commentCopies';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

const accountInputSchema = z.object({ accountId: idSchema });

/** A block hides the avatar too, so the blocker sees only the name and handle. */
async function readBlockedAccount(
  { firestore }: ServerServices,
  accountId: string,
): Promise<AccountSummary | null> {
  const account = (await getAccounts(firestore).doc(accountId).get()).data();
  if (!account || account.deletedAt) return null;
  return { id: accountId, handle: account.handle, displayName: account.displayName, avatar: null };
}

/** An account that already blocks the caller can be blocked too, and a missing one gives the same response. */
async function blockAccount(services: ServerServices, block: BlockPair): Promise<void> {
  const { blockerId, blockedId } = block;
  if (blockerId === blockedId) {
    throw new ApiError({
      code: 'BAD_REQUEST',
      message: `blockedId ${blockedId} equals blockerId`,
      userMessage: 'You cannot block yourself.',
    });
  }
  if (!(await readBlockedAccount(services, blockedId))) return;
  await writeBlock(services, block, true);
  await deleteBlockedCopies(services.firestore, block);
  await services.taskScheduler.enqueueTask({ type: 'revokeIndividualGrants', ...block });
  await services.taskScheduler.enqueueTask({ type: 'syncTimeline', ownerId: blockerId, viewerId: blockedId });
  await services.taskScheduler.enqueueTask({ type: 'syncTimeline', ownerId: blockedId, viewerId: blockerId });
  for (const accountId of [blockerId, blockedId])
    await services.taskScheduler.enqueueTask({ type: 'indexAccount', accountId });
}

export const blocksRouter = createRouter({
  blockAccount: memberProcedure
    .input(accountInputSchema)
    .mutation(({ ctx, input }) =>
      blockAccount(ctx.services, { blockerId: ctx.callerId, blockedId: input.accountId }),
    ),

  unblockAccount: memberProcedure.input(accountInputSchema).mutation(async ({ ctx, input }) => {
    const block = { blockerId: ctx.callerId, blockedId: input.accountId };
    // The block's own task may not have run yet.
    await revokeIndividualGrants(ctx.services, block);
    await writeBlock(ctx.services, block, false);
  }),

  listBlockedAccounts: memberProcedure.input(z.object({ cursor: cursorSchema })).query(({ ctx, input }) =>
    readPage({
      query: getBlocks(ctx.services.firestore)
        .where('blockerId', '==', ctx.callerId)
        .orderBy('sortKey', 'desc'),
      cursor: input.cursor,
      pageSize: ACCOUNT_PAGE_SIZE,
      createItem: (snapshot) => readBlockedAccount(ctx.services, snapshot.data().blockedId),
    }),
  ),
});
