import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DayHeading } from './DayHeading';
import { JournalSkeleton } from './JournalSkeleton';
import { PendingTile } from './PendingTile';
import { MediaRow } from '@/components/media/MediaRow';
import { MediaTile } from '@/components/media/MediaTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { isPendingItem, useJournalItems, type JournalItem } from '@/hooks/journal/useJournalItems';
import { useMediaListQuery } from '@/hooks/media/useMediaQueries';
import { useSession } from '@/hooks/session/useSession';
import { createJournalRows } from '@/lib/journal/journalRows';
import type { Dimensions } from '@/lib/layout/justifiedRows';

interface JournalListProps {
  owner: AccountSummary;
  header: ReactElement;
  onRefresh: () => void;
}

export function JournalList({ owner, header, onRefresh }: JournalListProps): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isOwner = useSession().accountId === owner.id;
  const filter = { ownerId: owner.id };
  const mediaQuery = useMediaListQuery(filter);
  const items = useJournalItems(mediaQuery.items, isOwner);
  const { hasNextPage } = mediaQuery.query;
  const rows = useMemo(() => createJournalRows(items, width, hasNextPage), [items, width, hasNextPage]);

  function renderTile(item: JournalItem, size: Dimensions): ReactElement {
    if (isPendingItem(item)) return <PendingTile item={item} {...size} />;
    return (
      <MediaTile
        media={item}
        {...size}
        onPress={() => navigation.navigate('Viewer', { owner, filter, mediaId: item.id })}
      />
    );
  }

  return (
    <PagedList
      pagedQuery={mediaQuery}
      rows={rows}
      header={header}
      onRefresh={onRefresh}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'day' ? (
          <DayHeading journalDate={row.journalDate} itemCount={row.itemCount} />
        ) : (
          <MediaRow row={row.row} renderTile={renderTile} />
        )
      }
      loadingView={<JournalSkeleton />}
      emptyView={
        isOwner ? (
          <EmptyState
            icon="images-outline"
            title="Start your journal"
            message="What you post is kept here by day, uncropped."
            action={{ label: 'Post photos', icon: 'add', onPress: () => navigation.navigate('Compose') }}
          />
        ) : (
          <EmptyState
            icon="images-outline"
            title="Nothing to see yet"
            message={`Posts that ${owner.displayName} shares with you appear here.`}
          />
        )
      }
    />
  );
}
