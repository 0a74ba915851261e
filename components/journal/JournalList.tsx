import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DayHeading } from './DayHeading';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalSkeleton } from './JournalSkeleton';
import { PendingTile } from './PendingTile';
import { DownloadSelectionBar } from '@/components/downloads/DownloadSelectionBar';
import { MediaRow } from '@/components/media/MediaRow';
import { MediaTile } from '@/components/media/MediaTile';
import { JournalSelectionBar } from '@/components/mediaEdits/JournalSelectionBar';
import type { ProfileTabProps } from '@/components/profile/ProfileTabProps';
import { PagedList } from '@/components/ui/PagedList';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import type { JournalCriteria } from '@/domain/journal/journalCriteria';
import { isPendingItem, useJournalItems, type JournalItem } from '@/hooks/journal/useJournalItems';
import { useMediaListQuery } from '@/hooks/media/useMediaQueries';
import { getMediaPages, useMediaWindow } from '@/hooks/media/useMediaWindow';
import { useMediaSelection } from '@/hooks/mediaEdits/useMediaSelection';
import { useSession } from '@/hooks/session/useSession';
import { createJournalRows } from '@/lib/journal/journalRows';
import type { Dimensions } from '@/lib/layout/dimensions';
import { findPageIndex, isLoadedMedia } from '@/lib/media/pageEviction';

/** The default waits for scrolling to settle, and pages would be evicted while they are in view. */
const VIEWABILITY_CONFIG = { minimumViewTime: 0 };

interface JournalListProps extends ProfileTabProps {
  albumId?: string;
  /** Lets a visitor select items, to save them. */
  isDownloadEnabled?: boolean;
  criteria?: JournalCriteria;
  /** Follows `header`, unless the whole journal is empty. */
  toolbar?: ReactElement;
  /** Shown when `criteria` match nothing. */
  noMatchView?: ReactElement;
  /** Replaces the journal's empty state. */
  emptyView?: ReactElement;
}

/** A journal or, with `albumId`, one album of it. Its owner can select items. */
export function JournalList({
  owner,
  albumId,
  isDownloadEnabled = false,
  criteria = {},
  toolbar,
  noMatchView,
  emptyView,
  viewAs,
  header,
  onRefresh,
}: JournalListProps): ReactElement {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const isOwner = useSession().accountId === owner.id && !viewAs;
  const filter = { ownerId: owner.id, albumId, viewAs, ...criteria };
  const hasCriteria = Object.values(criteria).some(Boolean);
  const mediaQuery = useMediaListQuery(filter);
  const selection = useMediaSelection(mediaQuery.items);
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  // A selection holds loaded items only.
  const entries = useMediaWindow({ filter, mediaQuery, visiblePageIndex, canEvict: !selection.isActive });
  const items = useJournalItems(entries, isOwner && !hasCriteria, albumId);
  const { hasNextPage } = mediaQuery.query;
  const rows = useMemo(() => createJournalRows(items, width, hasNextPage), [items, width, hasNextPage]);
  const canSelect = isOwner || isDownloadEnabled;
  const SelectionActions = isOwner ? JournalSelectionBar : DownloadSelectionBar;
  const canStartSelection = canSelect && !selection.isActive;

  /** A media row's key is the id of its first item. */
  function trackVisiblePage({ viewableItems }: { viewableItems: { key: string }[] }): void {
    for (const { key } of viewableItems) {
      const pageIndex = findPageIndex(getMediaPages(mediaQuery), key);
      if (pageIndex !== -1) return setVisiblePageIndex(pageIndex);
    }
  }

  function renderTile(item: JournalItem, size: Dimensions): ReactElement {
    if (isPendingItem(item)) return <PendingTile itemId={item.id} {...size} />;
    if (!isLoadedMedia(item)) return <SkeletonBlock {...size} />;
    const toggleItem = (): void => selection.toggleItem(item.id);
    const openViewer = (): void => navigation.navigate('Viewer', { owner, filter, mediaId: item.id });
    return (
      <MediaTile
        media={item}
        {...size}
        isSelected={selection.isActive ? selection.isSelected(item.id) : undefined}
        onPress={selection.isActive ? toggleItem : openViewer}
        onLongPress={canSelect ? toggleItem : undefined}
      />
    );
  }

  return (
    <>
      <PagedList
        pagedQuery={mediaQuery}
        rows={rows}
        header={
          <>
            {header}
            {(hasCriteria || rows.length > 0) && toolbar}
          </>
        }
        onRefresh={onRefresh}
        keyExtractor={(row) => row.key}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={trackVisiblePage}
        getItemType={(row) => row.type}
        renderItem={({ item: row, index }) =>
          row.type === 'day' ? (
            <DayHeading
              journalDate={row.journalDate}
              itemCount={row.itemCount}
              onSelect={canStartSelection && index === 0 ? selection.startSelection : undefined}
            />
          ) : (
            <MediaRow row={row.row} renderTile={renderTile} />
          )
        }
        loadingView={<JournalSkeleton />}
        emptyView={
          (hasCriteria && noMatchView) ||
          emptyView || <JournalEmptyState ownerName={owner.displayName} isOwner={isOwner} />
        }
      />
      {selection.isActive && <SelectionActions selection={selection} />}
    </>
  );
}
