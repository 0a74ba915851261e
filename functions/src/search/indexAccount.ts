import { FieldValue } from 'firebase-admin/firestore';
import {
  createKeywordTerms,
  createProfileTerms,
  getKeywordCountsRef,
  getKnownCitiesRef,
  getSearchEntries,
  getSearchEntryId,
} from './searchDocuments';
import { MAX_INDEXED_MEDIA_KEYWORDS } from '@/domain/limits';
import { getAccounts } from '@/functions/src/accounts/accountDocuments';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';
import type { TaskHandlers } from '@/functions/src/tasks/TaskHandlers';

function listMostUsedWords(counts: Record<string, number>): string[] {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_INDEXED_MEDIA_KEYWORDS)
    .map(([word]) => word);
}

/** Replaces an account's search entry. Call it after a change to the profile, the follower count or public keywords. */
export async function indexAccount({ firestore }: ServerServices, accountId: string): Promise<void> {
  const accountRef = getAccounts(firestore).doc(accountId);
  await firestore.runTransaction(async (transaction) => {
    const account = (await transaction.get(accountRef)).data();
    if (!account) return;
    // Read without a lock, so that uploads do not wait. Whatever adds a keyword indexes the account again.
    const counts = (await getKeywordCountsRef(firestore, accountId).get()).data()?.counts ?? {};
    const searchEntryId =
      account.isHiddenFromSearch || account.deletedAt
        ? null
        : getSearchEntryId(accountId, account.followerCount);

    if (account.searchEntryId !== searchEntryId) {
      if (account.searchEntryId) transaction.delete(getSearchEntries(firestore).doc(account.searchEntryId));
      transaction.update(accountRef, { searchEntryId });
    }
    if (!searchEntryId) return;
    const terms = [...createProfileTerms(account), ...createKeywordTerms(listMostUsedWords(counts))];
    transaction.set(getSearchEntries(firestore).doc(searchEntryId), {
      accountId,
      cityId: account.city?.id ?? null,
      terms: Object.fromEntries(terms.map((term) => [term, true])),
    });
  });
}

export async function addKnownCity({ firestore }: ServerServices, cityId: string): Promise<void> {
  const ref = getKnownCitiesRef(firestore);
  if ((await ref.get()).data()?.cityIds.includes(cityId)) return;
  await ref.set({ cityIds: FieldValue.arrayUnion(cityId) }, { merge: true });
}

export interface SearchTask {
  type: 'indexAccount';
  accountId: string;
}

export const searchTaskHandlers: TaskHandlers<SearchTask> = {
  indexAccount: (services, { accountId }) => indexAccount(services, accountId),
};
