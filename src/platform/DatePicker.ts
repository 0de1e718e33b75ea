import type { ComponentType } from 'react';

export interface DatePickerProps {
  mode: 'date' | 'datetime';
  /** The field's name. */
  title: string;
  initialValue: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Shows the system's date picker for as long as it is mounted. Dates are in the device's time zone. */
export type DatePicker = ComponentType<DatePickerProps>;
