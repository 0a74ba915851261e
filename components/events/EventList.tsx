import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EventCard } from './EventCard';
import { PagedList } from '@/components/ui/PagedList';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import type { EventSummary } from '@/domain/events/eventViews';
import type { PagedQuery } from '@/hooks/queries/usePagedQuery';
import { RADII, SPACING } from '@/lib/theme/metrics';

interface EventListProps {
  pagedQuery: PagedQuery<EventSummary>;
  header?: ReactElement;
  emptyView: ReactElement;
  onRefresh?: () => void;
}

function EventSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View style={styles.skeleton}>
        <SkeletonBlock height={230} radius={RADII.card} />
        <SkeletonBlock height={110} radius={RADII.card} />
      </View>
    </Skeleton>
  );
}

export function EventList({ header, ...listProps }: EventListProps): ReactElement {
  return (
    <PagedList
      {...listProps}
      rows={listProps.pagedQuery.items}
      header={<View style={styles.header}>{header}</View>}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <EventCard key={item.id} event={item} />}
      loadingView={<EventSkeleton />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.lg },
  skeleton: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
});
