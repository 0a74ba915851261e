import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from './Avatar';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { AccountSummary } from '@/domain/accounts/accountViews';
import { useAccountChoicesQuery } from '@/hooks/audience/useAudienceQueries';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { SIZES } from '@/lib/theme/metrics';

interface AccountPickerProps {
  role?: 'checkbox' | 'radio';
  selectedIds: string[];
  onToggle: (account: AccountSummary, isSelected: boolean) => void;
  /** Shown above the list. */
  header?: ReactElement;
}

/** The content of a tall sheet: the member's fans, and a search over all accounts. */
export function AccountPicker({
  role = 'checkbox',
  selectedIds,
  onToggle,
  header,
}: AccountPickerProps): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const choicesQuery = useAccountChoicesQuery(searchText);
  return (
    <>
      <SearchField label="Search all members" value={text} onChangeText={setText} />
      <View style={styles.list}>
        <PagedList
          pagedQuery={choicesQuery}
          rows={choicesQuery.items}
          header={header}
          extraData={selectedIds}
          keyExtractor={(account) => account.id}
          renderItem={({ item: account }) => (
            <ChoiceRow
              role={role}
              picture={<Avatar account={account} size={SIZES.touchTarget} />}
              label={account.displayName}
              detail={`@${account.handle}`}
              isChecked={selectedIds.includes(account.id)}
              onPress={() => onToggle(account, !selectedIds.includes(account.id))}
            />
          )}
          loadingView={<ListSkeleton />}
          emptyView={
            <EmptyState
              icon="search-outline"
              title={searchText === '' ? 'Find someone' : 'No accounts match'}
              message="Search by name or handle. They don’t need to be your fan."
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
