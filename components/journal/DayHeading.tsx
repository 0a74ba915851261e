import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTodayDate } from '@/hooks/journal/useTodayDate';
import { formatDayHeading } from '@/lib/formatting/dates';
import { formatNumber, joinDetails } from '@/lib/formatting/numbers';
import { SPACING } from '@/lib/theme/metrics';

export function DayHeading({
  journalDate,
  itemCount,
  onSelect,
}: {
  journalDate: string;
  itemCount: number | null;
  /** Adds the control that starts a multi-selection. */
  onSelect?: () => void;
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
      {onSelect && (
        <Touchable hitSlop={SPACING.md} onPress={() => onSelect()} style={styles.selectButton}>
          <Text variant="callout" weight="semibold" color="accentText">
            Select
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selectButton: { marginLeft: 'auto' },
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
