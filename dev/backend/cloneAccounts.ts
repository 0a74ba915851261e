import { Timestamp } from 'firebase-admin/firestore';
import type { InProcessBackend } from './InProcessBackend';
import type { Member } from './members';
import { getAccounts, type AccountDocument } from '@/functions/src/accounts/accountDocuments';
import {
  createProfileTerms,
  getSearchEntries,
  getSearchEntryId,
} from '@/functions/src/search/searchDocuments';

const ACCOUNTS_PER_BATCH = 250;

/** Writes indexed copies of an account, without logins, far faster than the API could. Each id is its handle. */
export async function cloneAccounts(
  { services: { firestore } }: InProcessBackend,
  template: Member,
  changes: (Partial<AccountDocument> & { handle: string })[],
): Promise<void> {
  const templateAccount = (await getAccounts(firestore).doc(template.id).get()).data();
  if (!templateAccount) throw new Error(`account ${template.id} does not exist`);
  for (let start = 0; start < changes.length; start += ACCOUNTS_PER_BATCH) {
    const batch = firestore.batch();
    for (const change of changes.slice(start, start + ACCOUNTS_PER_BATCH)) {
      const accountId = change.handle;
      const searchEntryId = getSearchEntryId(accountId, change.followerCount ?? 0);
      const account = {
        ...templateAccount,
        displayName: change.handle,
        followerCount: 0,
        createdAt: Timestamp.now(),
        ...change,
        searchEntryId,
      };
      batch.set(getAccounts(firestore).doc(accountId), account);
      batch.set(getSearchEntries(firestore).doc(searchEntryId), {
        accountId,
        cityId: account.city?.id ?? null,
        terms: Object.fromEntries(createProfileTerms(account).map((term) => [term, true])),
      });
    }
    await batch.commit();
  }
}
