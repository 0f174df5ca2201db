import { useState, type ReactNode } from 'react';
import type { Option } from '../buttons/Segments';
import { Sheet } from '../layout/Sheet';
import { MenuGroup } from '../menus/MenuGroup';
import { ChoiceRow } from '../menus/rows';
import type { FieldFrame } from './Field';
import { PickerField } from './PickerField';

interface Props<Value> extends FieldFrame {
  options: (Option<Value> & { detail?: string })[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SelectField<Value>({ options, value, onChange, ...frame }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: Value): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <PickerField
        {...frame}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={frame.label} onClose={() => setIsOpen(false)}>
          <MenuGroup>
            {options.map((option) => (
              <ChoiceRow
                key={String(option.value)}
                label={option.label}
                detail={option.detail}
                isChosen={option.value === value}
                onPress={() => choose(option.value)}
              />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}
