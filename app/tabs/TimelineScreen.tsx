import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LiveRow } from '@/components/live/LiveRow';
import { TimelineActions } from '@/components/timeline/TimelineActions';
import { TimelineCard } from '@/components/timeline/TimelineCard';
import { TimelineSkeleton } from '@/components/timeline/TimelineSkeleton';
import { UnavailableShareCard } from '@/components/timeline/UnavailableShareCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/ScreenHeader';
import { Wordmark } from '@/components/ui/Wordmark';
import { UploadBanner } from '@/components/uploads/UploadBanner';
import { useInvalidateBroadcasts } from '@/hooks/live/useBroadcastMutations';
import { useTimelineQuery } from '@/hooks/timeline/useTimelineQuery';

export function TimelineScreen(): ReactElement {
  const navigation = useNavigation();
  const timelineQuery = useTimelineQuery();
  return (
    <Screen isTab>
      <TopBar hasDivider title={<Wordmark />} actions={<TimelineActions />} />
      <UploadBanner />
      <PagedList
        pagedQuery={timelineQuery}
        rows={timelineQuery.items}
        header={<LiveRow />}
        onRefresh={useInvalidateBroadcasts()}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) =>
          item.owner ? <TimelineCard post={item} /> : <UnavailableShareCard share={item} />
        }
        loadingView={<TimelineSkeleton />}
        emptyView={
          <EmptyState
            icon="images-outline"
            title="Follow accounts to fill your timeline"
            message="Their posts appear here, newest first."
            action={{
              label: 'Search',
              icon: 'search',
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
            }}
          />
        }
      />
    </Screen>
  );
}
