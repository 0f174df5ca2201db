import type { ComponentType } from 'react';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `2027-03-23` or `19:00`, in no zone. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onPick(value: string): void;
  onDismiss(): void;
}

export interface Dialogs {
  /** Asks before something is destroyed. */
  confirm(question: Question): Promise<boolean>;
  /** Open for as long as it is mounted. */
  DateTimeDialog: ComponentType<DateTimeDialogProps>;
}
