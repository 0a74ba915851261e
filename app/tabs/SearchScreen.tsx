import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountResults } from '@/components/search/AccountResults';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useDebouncedValue } from '@/hooks/ui/useDebouncedValue';
import { SPACING } from '@/lib/theme/metrics';

export function SearchScreen(): ReactElement {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  return (
    <Screen isTab>
      <View style={styles.field}>
        <SearchField label="Name or handle" value={text} onChangeText={setText} />
      </View>
      <OfflineBanner detail="Search needs a connection" />
      {searchText === '' ? (
        <EmptyState
          icon="people-outline"
          title="Find people to follow"
          message="Become a fan to see their posts on your timeline."
        />
      ) : (
        <AccountResults text={searchText} onClear={() => setText('')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm } });
