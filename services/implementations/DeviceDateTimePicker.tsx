import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatAsUtc, parseAsUtc } from '@/domain/events/localTimes';
import type { DateTimePickerProps } from '@/services/interfaces/DateTimePicker';

/** UTC has no skipped hour, so the phone's own zone cannot shift what is entered. */
const TIME_ZONE_NAME = 'UTC';

function InlinePicker({ label, mode, localTime, colorScheme, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      timeZoneName={TIME_ZONE_NAME}
      value={new Date(parseAsUtc(localTime))}
      onValueChange={(_, date) => onChange(formatAsUtc(date.getTime()))}
    />
  );
}

/** The library's component would reset the open dialog's selection on each render, so the dialog is opened once. */
function DialogPicker({ mode, localTime, onChange, onClose }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      timeZoneName: TIME_ZONE_NAME,
      value: new Date(parseAsUtc(localTime)),
      onValueChange: (_, date) => {
        onClose();
        onChange(formatAsUtc(date.getTime()));
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export function DeviceDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <DialogPicker {...props} /> : <InlinePicker {...props} />;
}
