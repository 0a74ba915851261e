import { Timestamp } from 'firebase-admin/firestore';
import { getAccounts, getDeletedAccountRef } from '@/functions/src/accounts/accountDocuments';
import { ApiError } from '@/functions/src/api/errors';
import { createRouter, memberProcedure } from '@/functions/src/api/trpc';

const MAX_SIGN_IN_AGE_MS = 5 * 60 * 1000;

export const accountDeletionRouter = createRouter({
  /** Hides the account and refuses its tokens at once. A task removes its data, and the daily job repeats one that is lost. */
  deleteAccount: memberProcedure.mutation(async ({ ctx: { services, callerId, signedInAtMs = 0 } }) => {
    const { firestore } = services;
    const now = services.getCurrentTime();
    if (now.getTime() - signedInAtMs > MAX_SIGN_IN_AGE_MS) {
      throw new ApiError({
        code: 'FORBIDDEN',
        message: `signedInAtMs ${signedInAtMs} is more than MAX_SIGN_IN_AGE_MS (${MAX_SIGN_IN_AGE_MS}) ago`,
        userMessage: 'Enter your password again to delete your account.',
      });
    }
    const accountRef = getAccounts(firestore).doc(callerId);
    const deletedAt = Timestamp.fromDate(now);
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(accountRef)).exists) transaction.update(accountRef, { deletedAt });
      transaction.set(getDeletedAccountRef(firestore, callerId), { deletedAt });
    });
    await services.taskScheduler.enqueueTask({ type: 'purgeAccount', accountId: callerId });
  }),
});
