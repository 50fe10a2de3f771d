export interface DateTimePickerProps {
  title: string;
  initialDate: Date;
  /** The zone in which the date and time are shown and entered. */
  timeZone: string;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
}
