import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { City } from '@/domain/cities/cities';
import type { SearchResult } from '@/domain/search/searchSchemas';
import { PAGE_OPTIONS, usePagedQuery, type PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useServices } from '@/hooks/session/useServices';
import { useSession } from '@/hooks/session/useSession';
import { createSearchFilters, type SearchOptions } from '@/lib/search/searchOptions';
import type { CoordinatesResult } from '@/services/interfaces/LocationService';

export function useAccountSearchQuery(text: string, options: SearchOptions): PagedQuery<SearchResult> {
  const { trpc } = useSession();
  const pagedQuery = usePagedQuery(
    trpc.search.findAccounts.infiniteQueryOptions(
      { ...createSearchFilters(text, options), shouldIncludeMedia: true },
      { ...PAGE_OPTIONS, meta: { isPersisted: false } },
    ),
  );
  // An account that loses a follower between two pages can be on both.
  const items = useMemo(
    () => [...new Map(pagedQuery.items.map((result) => [result.id, result])).values()],
    [pagedQuery.items],
  );
  return { ...pagedQuery, items };
}

export function useCitySuggestionsQuery(text: string): UseQueryResult<City[], unknown> {
  const options = useSession().trpc.search.suggestCities.queryOptions({ text });
  return useQuery({
    ...options,
    enabled: text !== '',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

export function useCoordinatesMutation(): UseMutationResult<CoordinatesResult, Error, void> {
  const { locationService } = useServices();
  return useMutation({ mutationFn: () => locationService.getCoordinates() });
}
