import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '@/services/interfaces/DateTimePicker';

export function BrowserDateTimePicker({
  label,
  mode,
  localTime,
  onChange,
}: DateTimePickerProps): ReactElement {
  const [date, time] = localTime.split('T');
  return (
    <input
      aria-label={label}
      type={mode}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={mode === 'date' ? date : time}
      onChange={({ target: { value } }) =>
        value && onChange(mode === 'date' ? `${value}T${time}` : `${date}T${value}`)
      }
      style={{ font: '17px Inter_400Regular', padding: 10, borderRadius: 8, border: '1px solid gray' }}
    />
  );
}
