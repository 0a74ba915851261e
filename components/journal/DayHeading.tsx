import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTodayDate } from '@/hooks/journal/useJournalItems';
import { formatDayHeading } from '@/lib/formatting/dates';
import { formatNumber, joinDetails } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';

export function DayHeading({
  journalDate,
  itemCount,
}: {
  journalDate: string;
  itemCount: number | null;
}): ReactElement {
  const { title, subtitle } = formatDayHeading(journalDate, useTodayDate());
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinDetails(subtitle, itemCount !== null && formatNumber(itemCount))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
