import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';

/** Returns those of the accounts that have loaded. */
export function useAccountSummaries(accountIds: string[]): AccountSummary[] {
  const options = useSession().trpc.accounts.listSummaries.queryOptions(
    { accountIds },
    { enabled: accountIds.length > 0, placeholderData: keepPreviousData },
  );
  return useQuery(options).data?.filter(({ id }) => accountIds.includes(id)) ?? [];
}

/** The accounts that a picker offers: the matches for `text`, or the member's followers while it is empty. */
export function useAccountChoicesQuery(text: string): PagedQuery<AccountSummary> {
  const { trpc } = useSession();
  const followersQuery = usePagedQuery(trpc.follows.listFollowers.infiniteQueryOptions({}, PAGE_OPTIONS));
  const searchQuery = usePagedQuery(
    trpc.search.findAccounts.infiniteQueryOptions(
      { text },
      { ...PAGE_OPTIONS, enabled: text !== '', meta: { isPersisted: false } },
    ),
  );
  return text === '' ? followersQuery : searchQuery;
}
