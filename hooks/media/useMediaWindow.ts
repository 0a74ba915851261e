import { useIsFocused } from '@react-navigation/native';
import { useQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import type { MediaFilter } from './useMediaQueries';
import type { MediaView } from '@/domain/media/mediaViews';
import type { PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useSession } from '@/hooks/session/useSession';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import {
  evictDistantPages,
  findPageToRestore,
  listEntries,
  type MediaEntry,
  type MediaPage,
} from '@/lib/media/pageEviction';
import { isConnectionError } from '@/services/api/apiErrors';

const NO_PAGES: MediaPage[] = [];

interface MediaWindowOptions {
  filter: MediaFilter;
  mediaQuery: PagedQuery<MediaView>;
  visiblePageIndex: number;
  canEvict: boolean;
}

export function getMediaPages({ query }: PagedQuery<MediaView>): MediaPage[] {
  return query.data?.pages ?? NO_PAGES;
}

/**
 * Keeps the memory of a long media list flat: pages far from the visible one become stubs, and are loaded
 * again as they come near. Returns every item or stub, in order. Only the focused screen changes the pages.
 */
export function useMediaWindow({
  filter,
  mediaQuery,
  visiblePageIndex,
  canEvict,
}: MediaWindowOptions): MediaEntry[] {
  const { api, trpc, queryClient } = useSession();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const pages = getMediaPages(mediaQuery);
  const queryKey = trpc.media.listMedia.infiniteQueryKey(filter);

  function updatePages(getNext: (currentPages: MediaPage[]) => MediaPage[]): void {
    queryClient.setQueryData<InfiniteData<MediaPage>>(
      queryKey,
      (data) => data && { ...data, pages: getNext(data.pages) },
      { updatedAt: mediaQuery.query.dataUpdatedAt },
    );
  }

  const shouldEvict =
    canEvict && isFocused && !isOffline && evictDistantPages(pages, visiblePageIndex) !== pages;
  const evictPages = useEffectEvent(() =>
    updatePages((current) => evictDistantPages(current, visiblePageIndex)),
  );
  useEffect(() => {
    if (shouldEvict) evictPages();
  }, [shouldEvict, pages]);

  const restoreIndex = findPageToRestore(pages, visiblePageIndex);
  const cursor = restoreIndex === undefined ? undefined : pages[restoreIndex - 1]?.nextCursor;

  async function restorePage(): Promise<null> {
    const restored = await api.media.listMedia.query({ ...filter, cursor }).catch((error: unknown) => {
      if (isConnectionError(error)) throw error;
      return null;
    });
    // A page that now ends elsewhere would leave a gap. The list's own refetch repairs that, or shows the error.
    if (restored && restored.nextCursor === pages[restoreIndex ?? -1]?.nextCursor)
      updatePages((current) =>
        current.map((page, index) => (current[index - 1]?.nextCursor === cursor ? restored : page)),
      );
    else await mediaQuery.query.refetch();
    return null;
  }

  // A fetch of the list ends by replacing its pages, which would undo a restoration made meanwhile.
  useQuery({
    queryKey: ['restoreMediaPage', filter, cursor],
    queryFn: restorePage,
    enabled: isFocused && Boolean(cursor) && !mediaQuery.query.isFetching && !mediaQuery.query.isError,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return useMemo(() => pages.flatMap(listEntries), [pages]);
}
