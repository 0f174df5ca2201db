import { useState, type ReactNode } from 'react';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow, LinkRow } from '../../components/menus/rows';
import type { IconName } from '../../components/text/Icon';

interface Props<Value extends string> {
  icon: IconName;
  label: string;
  /** Each value with its name, in the order in which they are offered. */
  names: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

/** Shows what is chosen, and opens the options in a sheet. */
export function PreferenceRow<Value extends string>({ icon, label, names, value, onChange }: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: Value): void {
    setIsOpen(false);
    onChange(chosen);
  }

  return (
    <>
      <LinkRow icon={icon} label={label} detail={names[value]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <MenuGroup>
            {(Object.keys(names) as Value[]).map((each) => (
              <ChoiceRow key={each} label={names[each]} isChosen={each === value} onPress={() => choose(each)} />
            ))}
          </MenuGroup>
        </Sheet>
      )}
    </>
  );
}
