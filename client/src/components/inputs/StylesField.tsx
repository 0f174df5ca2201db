import type { StyleId } from '@eightcount/contract/schemas/styles';
import { useState, type ReactNode } from 'react';
import { useFormat } from '../../core/format';
import type { FieldFrame } from './Field';
import { PickerField } from './PickerField';
import { StylePickerSheet } from './StylePicker';

export function StylesField({
  value,
  onChange,
  ...frame
}: FieldFrame & { value: StyleId[]; onChange(value: StyleId[]): void }): ReactNode {
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField {...frame} shown={value.map(format.style).join(', ')} onPress={() => setIsOpen(true)} />
      {isOpen && <StylePickerSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
