import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import type { JournalCriteria } from '@/domain/journal/journalCriteria';
import { formatShortDate } from '@/lib/journal/calendarMonths';
import { MEDIA_KIND_TITLES } from '@/lib/media/mediaKindLabels';
import { SPACING } from '@/lib/theme/metrics';

interface JournalToolbarProps {
  criteria: JournalCriteria;
  onChange: (changes: JournalCriteria) => void;
  onOpenCalendar: () => void;
  onOpenFilters: () => void;
}

export function JournalToolbar({
  criteria: { startDate, kind, keyword },
  onChange,
  onOpenCalendar,
  onOpenFilters,
}: JournalToolbarProps): ReactElement {
  const renderFilterChip = (label: string, changes: JournalCriteria): ReactElement => (
    <Chip
      isHighlighted
      label={label}
      accessibilityLabel={`Remove filter ${label}`}
      trailingIcon="close"
      onPress={() => onChange(changes)}
    />
  );
  return (
    <View style={styles.toolbar}>
      <ChipGroup>
        <Chip
          icon="calendar-outline"
          label={startDate ? formatShortDate(startDate) : 'Calendar'}
          isHighlighted={Boolean(startDate)}
          onPress={onOpenCalendar}
        />
        {startDate && (
          <Chip icon="arrow-up" label="Back to today" onPress={() => onChange({ startDate: undefined })} />
        )}
        <Chip icon="options-outline" label="Filter" onPress={onOpenFilters} />
        {kind && renderFilterChip(`${MEDIA_KIND_TITLES[kind]}s`, { kind: undefined })}
        {keyword && renderFilterChip(keyword, { keyword: undefined })}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
