import { Timestamp } from 'firebase-admin/firestore';
import { getAccounts, getDeletedAccountRef } from '@/functions/src/accounts/accountDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Hides the account and refuses its tokens at once. A task removes its data, and the daily job repeats one that is lost. */
export async function startAccountDeletion(services: ServerServices, accountId: string): Promise<void> {
  const { firestore } = services;
  const accountRef = getAccounts(firestore).doc(accountId);
  const deletedAt = Timestamp.fromDate(services.getCurrentTime());
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(accountRef)).exists) transaction.update(accountRef, { deletedAt });
    transaction.set(getDeletedAccountRef(firestore, accountId), { deletedAt });
  });
  await services.taskScheduler.enqueueTask({ type: 'purgeAccount', accountId });
}
