import { Button } from '@eightcount/client/src/components/buttons/Button';
import { Sheet } from '@eightcount/client/src/components/layout/Sheet';
import type { DateTimeDialogProps, Dialogs } from '@eightcount/client/src/ports/dialogs';
import { useState, type ReactNode } from 'react';
import { ask } from './ask';

function DateTimeDialog({ mode, title, value, minDate, maxDate, onPick, onDismiss }: DateTimeDialogProps): ReactNode {
  const [picked, setPicked] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="OK" isDisabled={!picked} onPress={() => onPick(picked)} />}
    >
      <input
        type={mode}
        value={picked}
        min={minDate}
        max={maxDate}
        onChange={(event) => setPicked(event.target.value)}
        style={{ padding: 12, borderRadius: 12, fontSize: 18 }}
      />
    </Sheet>
  );
}

export const dialogs: Dialogs = {
  DateTimeDialog,
  confirm: ({ title, message, confirmLabel, cancelLabel }) =>
    ask(title, message, [
      [false, cancelLabel],
      [true, confirmLabel],
    ]),
};
