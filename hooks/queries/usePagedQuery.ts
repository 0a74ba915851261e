import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Page } from '@/domain/pagination';

/** Pass to `infiniteQueryOptions` for any procedure that returns a `Page`. */
export const PAGE_OPTIONS = { getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor };

export interface PagedQuery<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;
  items: Item[];
  loadNextPage: () => void;
  /** Drops all pages but the first, and refetches that. */
  refreshPages: () => Promise<unknown>;
}

export function usePagedQuery<Item, QueryError, Key extends QueryKey, PageParam>(
  options: UseInfiniteQueryOptions<
    Page<Item>,
    QueryError,
    InfiniteData<Page<Item>, PageParam>,
    Key,
    PageParam
  >,
): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(options);
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  return {
    query,
    items,
    loadNextPage: () => {
      // A refetch that is under way is cancelled, or the list would end here until the next scroll.
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    refreshPages: () => {
      queryClient.setQueryData<InfiniteData<unknown>>(
        options.queryKey as QueryKey,
        (data) => data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
      );
      return query.refetch();
    },
  };
}

/** Returns an updater for `setQueriesData` that maps the items of every page. */
export function mapPageItems<Item>(
  mapItems: (items: Item[]) => Item[],
): (data: InfiniteData<Page<Item>> | undefined) => InfiniteData<Page<Item>> | undefined {
  return (data) =>
    data && { ...data, pages: data.pages.map((page) => ({ ...page, items: mapItems(page.items) })) };
}
