import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { DarkSurface } from '@/components/ui/DarkSurface';
import { MediaPager } from '@/components/viewer/MediaPager';
import { ViewerFallback } from '@/components/viewer/ViewerFallback';
import { useMediaListQuery } from '@/hooks/media/useMediaQueries';
import { getMediaPages, useMediaWindow } from '@/hooks/media/useMediaWindow';
import { findPageIndex, isLoadedMedia } from '@/lib/media/pageEviction';
import { isUnavailableError } from '@/services/api/apiErrors';

/** The next page loads when this few items are left. */
const PRELOAD_DISTANCE = 5;

export function ViewerScreen({ navigation, route }: MemberScreenProps<'Viewer'>): ReactElement {
  const { owner, filter, mediaId, previewMedia } = route.params;
  const mediaQuery = useMediaListQuery(filter);
  const { query, loadNextPage } = mediaQuery;
  const [selectedId, setSelectedId] = useState(mediaId);
  const visiblePageIndex = findPageIndex(getMediaPages(mediaQuery), selectedId);
  const entries = useMediaWindow({ filter, mediaQuery, visiblePageIndex, canEvict: false });
  const items = query.data || isUnavailableError(query.error) ? entries : (previewMedia ?? entries);

  // The id follows the item when the list changes. The index takes over when the item is gone.
  const foundIndex = items.findIndex(({ id }) => id === selectedId);
  const [selectedIndex, setSelectedIndex] = useState(Math.max(foundIndex, 0));
  const index = foundIndex === -1 ? Math.min(selectedIndex, items.length - 1) : foundIndex;
  const media = items[index];

  const isNearEnd = items.length - index <= PRELOAD_DISTANCE;
  const preloadPage = useEffectEvent(loadNextPage);
  useEffect(() => {
    if (isNearEnd) preloadPage();
  }, [isNearEnd, items]);

  const isListEmpty = query.isSuccess && items.length === 0;
  useEffect(() => {
    if (isListEmpty) navigation.goBack();
  }, [isListEmpty, navigation]);

  return (
    <DarkSurface>
      {media && isLoadedMedia(media) ? (
        <MediaPager
          items={items}
          index={index}
          media={media}
          owner={owner}
          hasMoreItems={query.hasNextPage}
          onIndexChange={(nextIndex) => {
            setSelectedId(items[nextIndex]?.id ?? '');
            setSelectedIndex(nextIndex);
          }}
          onClose={() => navigation.goBack()}
        />
      ) : (
        <ViewerFallback query={query} />
      )}
    </DarkSurface>
  );
}
