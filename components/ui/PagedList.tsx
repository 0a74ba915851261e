import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { ErrorNotice } from './Notice';
import { QueryFallback } from './QueryBoundary';
import type { PagedQuery } from '@/hooks/queries/usePagedQuery';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { useColors } from '@/hooks/ui/useTheme';
import { SPACING } from '@/lib/theme/metrics';

interface PagedListProps<Row> extends Pick<
  FlashListProps<Row>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData' | 'onViewableItemsChanged' | 'viewabilityConfig'
> {
  pagedQuery: PagedQuery<unknown>;
  rows: Row[];
  header?: ReactElement;
  loadingView: ReactElement;
  emptyView: ReactElement;
  /** Runs with a pull to refresh, for whatever `header` shows. */
  onRefresh?: () => void;
}

/** A recycling list over a paged query, with pull to refresh and all of its states. */
export function PagedList<Row>({
  pagedQuery,
  rows,
  header,
  loadingView,
  emptyView,
  onRefresh,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { query, loadNextPage, refreshPages } = pagedQuery;
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef as never);

  function handleRefresh(): void {
    // A refresh drops the later pages, which could not be loaded again offline.
    if (isOffline) return void query.refetch();
    setIsRefreshing(true);
    onRefresh?.();
    void refreshPages().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
    />
  );

  if (rows.length === 0) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        // A hardware keyboard can then scroll a state that has no control.
        tabIndex={0}
        contentContainerStyle={styles.placeholder}
      >
        {header}
        {query.data ? emptyView : <QueryFallback query={query} loadingView={loadingView} />}
      </ScrollView>
    );
  }

  const errorNotice = query.isError && !query.isFetching && (
    <View style={styles.note}>
      <ErrorNotice error={query.error} onRetry={query.isFetchNextPageError ? loadNextPage : handleRefresh} />
    </View>
  );
  return (
    <FlashList
      {...listProps}
      ref={listRef}
      data={rows}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // New rows at the top must be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        <>
          {header}
          {!query.isFetchNextPageError && errorNotice}
        </>
      }
      ListFooterComponent={
        <>
          {query.isFetchNextPageError && errorNotice}
          {query.isFetchingNextPage && !isOffline && (
            <ActivityIndicator aria-label="Loading more" color={colors.accent} style={styles.note} />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1 },
  note: { padding: SPACING.lg },
});
