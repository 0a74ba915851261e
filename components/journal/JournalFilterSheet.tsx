import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChipField } from '@/components/ui/ChipField';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { JournalCriteria } from '@/domain/journal/journalCriteria';
import { MAX_KEYWORD_LENGTH } from '@/domain/limits';
import { mediaKindSchema } from '@/domain/media/mediaSchemas';
import type { Disclosure } from '@/hooks/ui/useDisclosure';
import { MEDIA_KIND_TITLES } from '@/lib/media/mediaKindLabels';
import { SPACING } from '@/lib/theme/metrics';

const KIND_OPTIONS = [
  { value: null, label: 'All' },
  ...mediaKindSchema.options.map((value) => ({ value, label: `${MEDIA_KIND_TITLES[value]}s` })),
];

interface FilterProps {
  criteria: JournalCriteria;
  onApply: (changes: JournalCriteria) => void;
}

function FilterForm({ criteria, onApply }: FilterProps): ReactElement {
  const [kind, setKind] = useState(criteria.kind ?? null);
  const [keyword, setKeyword] = useState(criteria.keyword ?? '');
  const applyFilters = (): void => onApply({ kind: kind ?? undefined, keyword: keyword.trim() || undefined });
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        <ChipField label="Show" options={KIND_OPTIONS} value={kind} onChange={setKind} />
        <TextField
          label="Keyword"
          placeholder="portrait"
          value={keyword}
          onChangeText={setKeyword}
          onSubmitEditing={applyFilters}
          maxLength={MAX_KEYWORD_LENGTH}
          autoCapitalize="none"
          enterKeyHint="search"
        />
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          label="Clear all"
          variant="secondary"
          onPress={() => onApply({ kind: undefined, keyword: undefined })}
        />
        <Button label="Show posts" onPress={applyFilters} style={styles.submitButton} />
      </View>
    </>
  );
}

export function JournalFilterSheet({
  isOpen,
  onClose,
  criteria,
  onApply,
}: FilterProps & Disclosure): ReactElement {
  function applyChanges(changes: JournalCriteria): void {
    onApply(changes);
    onClose();
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Filter journal">
      <FilterForm criteria={criteria} onApply={applyChanges} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingBottom: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  submitButton: { flex: 1 },
});
