import { useState, type ReactNode } from 'react';
import { useFormat } from '../../core/format';
import { today } from '../../core/wallClock';
import type { DateTimeDialogProps } from '../../ports/dialogs';
import { usePorts } from '../../providers/ports';
import type { FieldFrame } from './Field';
import { PickerField } from './PickerField';

export interface DateTimeFieldProps extends FieldFrame, Pick<DateTimeDialogProps, 'mode' | 'minDate' | 'maxDate'> {
  /** `2027-03-23` or `19:00`. */
  value: string | null | undefined;
  onChange(value: string): void;
}

const FULL_DATE = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

export function DateTimeField({ mode, value, minDate, maxDate, onChange, ...frame }: DateTimeFieldProps): ReactNode {
  const { DateTimeDialog } = usePorts().dialogs;
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';

  function pick(picked: string): void {
    setIsOpen(false);
    onChange(picked);
  }

  return (
    <>
      <PickerField
        {...frame}
        icon={isDate ? 'calendar-outline' : 'clock-outline'}
        shown={value && (isDate ? format.dateAs(value, FULL_DATE) : format.time(value))}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeDialog
          mode={mode}
          title={frame.label}
          value={value || (isDate ? (minDate ?? today()) : '18:00')}
          minDate={minDate}
          maxDate={maxDate}
          onPick={pick}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
