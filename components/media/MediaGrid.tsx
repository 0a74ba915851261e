import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { MediaRow } from './MediaRow';
import { JournalSkeleton } from '@/components/journal/JournalSkeleton';
import { PagedList } from '@/components/ui/PagedList';
import type { MediaView } from '@/domain/media/mediaViews';
import type { PagedQuery } from '@/hooks/queries/usePagedQuery';
import type { Dimensions } from '@/lib/layout/dimensions';
import { createJustifiedRows } from '@/lib/layout/justifiedRows';

interface MediaGridProps<Item> {
  pagedQuery: PagedQuery<Item>;
  renderTile: (item: Item, size: Dimensions) => ReactElement;
  header?: ReactElement;
  emptyView: ReactElement;
}

/** Justified rows across the window, without day headings. */
export function MediaGrid<Item extends MediaView>({
  pagedQuery,
  renderTile,
  ...listProps
}: MediaGridProps<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const rows = useMemo(() => createJustifiedRows(pagedQuery.items, width), [pagedQuery.items, width]);
  return (
    <PagedList
      {...listProps}
      pagedQuery={pagedQuery}
      rows={rows}
      keyExtractor={(row) => `${row.tiles[0]?.item.id}`}
      renderItem={({ item: row }) => <MediaRow row={row} renderTile={renderTile} />}
      loadingView={<JournalSkeleton />}
    />
  );
}
