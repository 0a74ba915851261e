import type { SearchResult } from '@/domain/search/searchSchemas';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';

export function useAccountSearchQuery(text: string): PagedQuery<SearchResult> {
  const { trpc } = useSession();
  return usePagedQuery(
    trpc.search.findAccounts.infiniteQueryOptions(
      { text },
      { ...PAGE_OPTIONS, meta: { isPersisted: false } },
    ),
  );
}
