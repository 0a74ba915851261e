export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  /** A wall-clock reading without a zone, as "YYYY-MM-DDTHH:mm". */
  localTime: string;
  onChange: (localTime: string) => void;
  /** Called if the picker is a dialog and has closed. */
  onClose: () => void;
}
