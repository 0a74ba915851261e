import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { createCalendarWeeks, formatFullDate } from '@/lib/journal/calendarMonths';
import { RADII, SIZES, SPACING } from '@/lib/theme/metrics';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const DOT_SIZE = 4;
/** Seven columns cannot wrap, so their text grows less than other text. */
const MAX_FONT_SCALE = 1.3;

interface CalendarGridProps {
  month: string;
  markedDates: string[];
  todayDate: string;
  selectedDate?: string;
  onSelect: (date: string) => void;
}

function DayCell({
  date,
  markedDates,
  todayDate,
  selectedDate,
  onSelect,
}: CalendarGridProps & { date: string }): ReactElement {
  const styles = useStyles();
  const dayNumber = Number(date.slice(-2));
  const circleStyle = [styles.circle, date === todayDate && styles.todayCircle];
  if (!markedDates.includes(date)) {
    return (
      <View style={styles.cell}>
        <View style={circleStyle}>
          <Text color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {dayNumber}
          </Text>
        </View>
      </View>
    );
  }
  const isSelected = date === selectedDate;
  return (
    <Touchable aria-label={formatFullDate(date)} onPress={() => onSelect(date)} style={styles.cell}>
      <View style={[circleStyle, isSelected ? styles.selectedCircle : styles.markedCircle]}>
        <Text
          weight="semibold"
          color={isSelected ? 'textOnAccent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {dayNumber}
        </Text>
        <View style={styles.dot} />
      </View>
    </Touchable>
  );
}

/** One month. Only the marked days are buttons. */
export function CalendarGrid(props: CalendarGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_LABELS.map((label) => (
          <Text
            key={label}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.weekday}
          >
            {label}
          </Text>
        ))}
      </View>
      {createCalendarWeeks(props.month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell key={date} {...props} date={date} />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: SPACING.sm },
  cell: { flex: 1, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: SIZES.touchTarget - SPACING.xs,
    height: SIZES.touchTarget - SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  todayCircle: { borderColor: colors.accent },
  markedCircle: { backgroundColor: colors.accentSurface },
  selectedCircle: { backgroundColor: colors.accent },
  dot: {
    position: 'absolute',
    bottom: DOT_SIZE - 1,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
