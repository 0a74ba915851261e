import type { ColorScheme } from '@/lib/theme/colors';

export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock reading without a zone, as "YYYY-MM-DDTHH:mm". */
  localTime: string;
  /** The app's scheme, which can differ from the system's. */
  colorScheme: ColorScheme;
  onChange: (localTime: string) => void;
  /** Called if the picker is a dialog and has closed. */
  onClose: () => void;
}
