import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/session/useServices';
import { useColorScheme } from '@/hooks/ui/useTheme';
import { formatClockTime, formatLocalDate } from '@/lib/events/eventLabels';
import { SPACING } from '@/lib/theme/metrics';
import type { DateTimePickerProps } from '@/services/interfaces/DateTimePicker';

interface DateTimeFieldProps {
  label: string;
  localTime: string;
  onChange: (localTime: string) => void;
  errorMessage?: string;
}

export function DateTimeField({
  label,
  localTime,
  onChange,
  errorMessage,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const colorScheme = useColorScheme();
  const [openMode, setOpenMode] = useState<DateTimePickerProps['mode'] | null>(null);
  const valueTexts = { date: formatLocalDate(localTime, 'EEE d MMM yyyy'), time: formatClockTime(localTime) };
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="callout" weight="semibold" aria-hidden style={styles.label}>
          {label}
        </Text>
        {(['date', 'time'] as const).map((mode) => (
          <Chip
            key={mode}
            label={valueTexts[mode]}
            accessibilityLabel={`${label} ${mode}, ${valueTexts[mode]}`}
            isHighlighted={mode === openMode}
            onPress={() => setOpenMode(mode === openMode ? null : mode)}
          />
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          label={`${label} ${openMode}`}
          mode={openMode}
          localTime={localTime}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setOpenMode(null)}
        />
      )}
      {errorMessage !== undefined && (
        <Text variant="footnote" color="danger" aria-live="polite">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  label: { flexGrow: 1 },
});
