import type { Query } from 'firebase-admin/firestore';
import { createProfileView } from './accountViews';
import type { ProfileView } from '@/domain/accounts/accountViews';
import { ACCOUNT_PAGE_SIZE } from '@/domain/limits';
import type { Page } from '@/domain/pagination';
import { AccessReader } from '@/functions/src/access/AccessReader';
import { readPage } from '@/functions/src/firestore/readPage';
import type { ServerServices } from '@/functions/src/services/interfaces/ServerServices';

/** Pages the accounts that the documents of `query` name, newest first, without those hidden from the caller. */
export function listRelatedAccounts<Document extends { sortKey: string }>(
  { services, callerId }: { services: ServerServices; callerId: string },
  query: Query<Document>,
  getAccountId: (document: Document) => string,
  cursor?: string | null,
): Promise<Page<ProfileView>> {
  const reader = new AccessReader(services, callerId);
  return readPage({
    query: query.orderBy('sortKey', 'desc'),
    cursor,
    pageSize: ACCOUNT_PAGE_SIZE,
    createItem: async (snapshot) => {
      const access = await reader.readOwnerAccess(getAccountId(snapshot.data()));
      return access && createProfileView(services, access);
    },
  });
}
