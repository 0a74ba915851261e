import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CalendarGrid } from './CalendarGrid';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { JournalCriteria } from '@/domain/journal/journalCriteria';
import type { PreviewViewer } from '@/domain/visibility/previewViewer';
import { useJournalDatesQuery } from '@/hooks/journal/useJournalDatesQuery';
import { useTodayDate } from '@/hooks/journal/useTodayDate';
import type { Disclosure } from '@/hooks/ui/useDisclosure';
import { useIsOffline } from '@/hooks/ui/useIsOffline';
import { formatCount } from '@/lib/formatting/numbers';
import {
  formatMonth,
  formatMonthName,
  getLastDate,
  getLatestMonth,
  getMonthOfDate,
  shiftMonth,
} from '@/lib/journal/calendarMonths';
import { SPACING } from '@/lib/theme/metrics';

const MONTHS_PER_YEAR = 12;

interface CalendarProps {
  ownerId: string;
  viewAs?: PreviewViewer;
  criteria: JournalCriteria;
  /** Undefined returns to today. */
  onSelect: (startDate: string | undefined) => void;
}

function describeMonth(dates: string[] | undefined, isOffline: boolean, isFiltered: boolean): string {
  if (!dates) return isOffline ? 'You’re offline' : 'Loading…';
  const noun = isFiltered ? 'matching posts' : 'posts';
  return dates.length === 0 ? `No ${noun}` : `${formatCount(dates.length, 'day')} with ${noun}`;
}

function Calendar({ ownerId, viewAs, criteria, onSelect }: CalendarProps): ReactElement {
  const { startDate, kind, keyword } = criteria;
  const todayDate = useTodayDate();
  const isOffline = useIsOffline();
  const [month, setMonth] = useState(getMonthOfDate(startDate ?? todayDate));
  const datesQuery = useJournalDatesQuery({ ownerId, viewAs, month, kind, keyword });
  const latestMonth = getLatestMonth(todayDate);
  const isLatestMonth = month >= latestMonth;

  function moveMonth(monthCount: number): void {
    const nextMonth = shiftMonth(month, monthCount);
    setMonth(nextMonth > latestMonth ? latestMonth : nextMonth);
  }

  return (
    <>
      <View style={styles.monthRow}>
        <IconButton
          icon="play-back-outline"
          size="md"
          label="Previous year"
          onPress={() => moveMonth(-MONTHS_PER_YEAR)}
        />
        <IconButton icon="chevron-back" label="Previous month" onPress={() => moveMonth(-1)} />
        <View aria-live="polite" style={styles.wide}>
          <Text role="heading" variant="heading" isCentered>
            {formatMonth(month)}
          </Text>
          {!datesQuery.isError && (
            <Text variant="caption" color="textSecondary" isCentered>
              {describeMonth(datesQuery.data, isOffline, Boolean(kind || keyword))}
            </Text>
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isDisabled={isLatestMonth}
          onPress={() => moveMonth(1)}
        />
        <IconButton
          icon="play-forward-outline"
          size="md"
          label="Next year"
          isDisabled={isLatestMonth}
          onPress={() => moveMonth(MONTHS_PER_YEAR)}
        />
      </View>
      {datesQuery.isError && (
        <ErrorNotice error={datesQuery.error} onRetry={() => void datesQuery.refetch()} />
      )}
      <ScrollView>
        <CalendarGrid
          month={month}
          markedDates={datesQuery.data ?? []}
          todayDate={todayDate}
          selectedDate={startDate}
          onSelect={onSelect}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Today" variant="secondary" onPress={() => onSelect(undefined)} />
        <Button
          label={`Go to ${formatMonthName(month)}`}
          onPress={() => onSelect(getLastDate(month) < todayDate ? getLastDate(month) : undefined)}
          style={styles.wide}
        />
      </View>
    </>
  );
}

export function CalendarSheet({
  isOpen,
  onClose,
  onSelect,
  ...props
}: CalendarProps & Disclosure): ReactElement {
  function selectDate(startDate: string | undefined): void {
    onSelect(startDate);
    onClose();
  }
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <Calendar {...props} onSelect={selectDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  wide: { flex: 1 },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
