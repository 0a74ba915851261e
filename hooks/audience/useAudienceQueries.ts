import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import type { Audience, MediaPrivacy } from '@/domain/visibility/audience';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';

const SAMPLE_ACCOUNT_COUNT = 3;

/** Returns those of the accounts that have loaded. */
export function useAccountSummaries(accountIds: string[]): AccountSummary[] {
  const options = useSession().trpc.accounts.listSummaries.queryOptions(
    { accountIds },
    { enabled: accountIds.length > 0, placeholderData: keepPreviousData },
  );
  return useQuery(options).data?.filter(({ id }) => accountIds.includes(id)) ?? [];
}

/** Returns a few of the audience's individuals, or of the members of its first circle. */
export function useSampleAccounts(audience: Audience<MediaPrivacy> | null | undefined): AccountSummary[] {
  const circleId = audience?.circleIds[0];
  const options = useSession().trpc.circles.listMemberIds.queryOptions(circleId ? { circleId } : skipToken, {
    meta: { isPersisted: false },
  });
  const accountIds = useQuery(options).data ?? audience?.accountIds ?? [];
  return useAccountSummaries(accountIds.slice(0, SAMPLE_ACCOUNT_COUNT));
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
