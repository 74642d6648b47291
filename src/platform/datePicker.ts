/** The picker is presented while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
