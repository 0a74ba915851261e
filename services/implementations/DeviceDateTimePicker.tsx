import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatAsUtc, parseAsUtc } from '@/domain/events/localTimes';
import type { DateTimePickerProps } from '@/services/interfaces/DateTimePicker';

/** The picker runs in UTC, which has no skipped hour, so the phone's own zone cannot shift what is entered. */
export function DeviceDateTimePicker({
  label,
  mode,
  localTime,
  colorScheme,
  onChange,
  onClose,
}: DateTimePickerProps): ReactElement {
  const isDialog = Platform.OS === 'android';
  const inlineDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={isDialog ? 'default' : inlineDisplay}
      themeVariant={colorScheme}
      timeZoneName="UTC"
      value={new Date(parseAsUtc(localTime))}
      onValueChange={(_, date) => {
        if (isDialog) onClose();
        onChange(formatAsUtc(date.getTime()));
      }}
      onDismiss={onClose}
    />
  );
}
