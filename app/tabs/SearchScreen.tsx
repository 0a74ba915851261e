import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountResults } from '@/components/search/AccountResults';
import { SearchFilterBar } from '@/components/search/SearchFilterBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { DEFAULT_SEARCH_OPTIONS } from '@/lib/search/searchOptions';
import { SPACING } from '@/lib/theme/metrics';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const [options, setOptions] = useState(DEFAULT_SEARCH_OPTIONS);
  const searchText = useDebouncedValue(text.trim());

  function clearSearch(): void {
    setText('');
    setOptions(DEFAULT_SEARCH_OPTIONS);
  }

  return (
    <Screen isTab>
      <View style={styles.field}>
        <SearchField label="Name, handle or keyword" value={text} onChangeText={setText} />
      </View>
      <SearchFilterBar options={options} onChange={setOptions} />
      <OfflineBanner detail="Search needs a connection" />
      <AccountResults text={searchText} options={options} onClear={clearSearch} />
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } });
