import type { ReactElement } from 'react';
import { SearchResultCard } from './SearchResultCard';
import { SearchSkeleton } from './SearchSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAccountSearchQuery } from '@/hooks/search/useSearch';
import { hasSearchFilters, type SearchOptions } from '@/lib/search/searchOptions';

interface AccountResultsProps {
  text: string;
  options: SearchOptions;
  onClear: () => void;
}

export function AccountResults({ text, options, onClear }: AccountResultsProps): ReactElement {
  const searchQuery = useAccountSearchQuery(text, options);
  const isSuggesting = text === '' && !hasSearchFilters(options);
  return (
    <PagedList
      // A new search starts at the top.
      key={JSON.stringify([text, options])}
      pagedQuery={searchQuery}
      rows={searchQuery.items}
      keyExtractor={(result) => result.id}
      renderItem={({ item }) => <SearchResultCard result={item} />}
      header={isSuggesting ? <SectionHeading title="Accounts to discover" /> : undefined}
      loadingView={<SearchSkeleton />}
      emptyView={
        isSuggesting ? (
          <EmptyState
            icon="people-outline"
            title="You’re the first here"
            message="Accounts appear here as members join."
          />
        ) : (
          <EmptyState
            icon="search-outline"
            title="No accounts match"
            message="Check the spelling, or try fewer filters."
            action={{ label: 'Clear filters', onPress: onClear }}
          />
        )
      }
    />
  );
}
