import type { ReactElement } from 'react';
import type { MemberScreenProps } from '@/app/navigation/routes';
import { DarkSurface } from '@/components/ui/DarkSurface';
import { MediaPager } from '@/components/viewer/MediaPager';
import { ViewerFallback } from '@/components/viewer/ViewerFallback';
import { useMediaQuery } from '@/hooks/media/useMediaQueries';

/** The viewer for one item, as a link opens it. */
export function MediaScreen({ navigation, route }: MemberScreenProps<'Media'>): ReactElement {
  const mediaQuery = useMediaQuery(route.params.mediaId);
  const { data } = mediaQuery;
  return (
    <DarkSurface>
      {data ? (
        <MediaPager
          {...data}
          items={[data.media]}
          index={0}
          hasMoreItems={false}
          onClose={() => navigation.goBack()}
        />
      ) : (
        <ViewerFallback query={mediaQuery} />
      )}
    </DarkSurface>
  );
}
