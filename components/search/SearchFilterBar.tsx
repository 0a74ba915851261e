import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SearchFilterSheet } from './SearchFilterSheet';
import { Chip } from '@/components/ui/Chip';
import { ACCOUNT_TYPES } from '@/domain/accounts/accountSchemas';
import { useDisclosure } from '@/hooks/ui/useDisclosure';
import { ACCOUNT_TYPE_LABELS } from '@/lib/accounts/accountLabels';
import { getAreaLabel, SEARCH_ORDER_LABELS, type SearchOptions } from '@/lib/search/searchOptions';
import { SPACING } from '@/lib/theme/metrics';

/** The active filters as chips, followed by the account types until one is chosen. */
export function SearchFilterBar({
  options,
  onChange,
}: {
  options: SearchOptions;
  onChange: (options: SearchOptions) => void;
}): ReactElement {
  const sheet = useDisclosure();
  const { accountType, keywords, order } = options;
  const areaLabel = getAreaLabel(options);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip icon="options-outline" label="Filters" onPress={sheet.onOpen} />
        {accountType && (
          <Chip
            isHighlighted
            label={ACCOUNT_TYPE_LABELS[accountType]}
            accessibilityLabel={`Remove ${ACCOUNT_TYPE_LABELS[accountType]}`}
            trailingIcon="close"
            onPress={() => onChange({ ...options, accountType: null })}
          />
        )}
        {areaLabel !== null && (
          <Chip isHighlighted icon="location-outline" label={areaLabel} onPress={sheet.onOpen} />
        )}
        {keywords.trim() !== '' && (
          <Chip isHighlighted icon="pricetag-outline" label={keywords.trim()} onPress={sheet.onOpen} />
        )}
        {order !== 'relevance' && (
          <Chip
            isHighlighted
            icon="swap-vertical"
            label={SEARCH_ORDER_LABELS[order]}
            onPress={sheet.onOpen}
          />
        )}
        {!accountType &&
          ACCOUNT_TYPES.map((type) => (
            <Chip
              key={type}
              label={ACCOUNT_TYPE_LABELS[type]}
              onPress={() => onChange({ ...options, accountType: type })}
            />
          ))}
      </ScrollView>
      <SearchFilterSheet {...sheet} options={options} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
