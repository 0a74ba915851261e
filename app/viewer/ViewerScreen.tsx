import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { DarkSurface } from '@/components/ui/DarkSurface';
import { MediaPager } from '@/components/viewer/MediaPager';
import { ViewerFallback } from '@/components/viewer/ViewerFallback';
import { useMediaListQuery } from '@/hooks/media/useMediaQueries';
import { isUnavailableError } from '@/services/api/apiErrors';

/** The next page loads when this few items are left. */
const PRELOAD_DISTANCE = 5;

export function ViewerScreen({ navigation, route }: MemberScreenProps<'Viewer'>): ReactElement {
  const { owner, filter, mediaId, previewMedia } = route.params;
  const { query, items: loadedItems, loadNextPage } = useMediaListQuery(filter);
  const items = query.data || isUnavailableError(query.error) ? loadedItems : (previewMedia ?? loadedItems);

  // The id follows the item when the list changes. The index takes over when the item is gone.
  const [selection, setSelection] = useState({
    mediaId,
    index: Math.max(
      items.findIndex(({ id }) => id === mediaId),
      0,
    ),
  });
  const foundIndex = items.findIndex(({ id }) => id === selection.mediaId);
  const index = foundIndex === -1 ? Math.min(selection.index, items.length - 1) : foundIndex;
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
      {media ? (
        <MediaPager
          items={items}
          index={index}
          media={media}
          owner={owner}
          hasMoreItems={query.hasNextPage}
          onIndexChange={(nextIndex) =>
            setSelection({ mediaId: items[nextIndex]?.id ?? '', index: nextIndex })
          }
          onClose={() => navigation.goBack()}
        />
      ) : (
        <ViewerFallback query={query} />
      )}
    </DarkSurface>
  );
}
