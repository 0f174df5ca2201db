import type { Page } from '@eightcount/contract/schemas/common';
import type { NamedCurrency } from '@eightcount/contract/schemas/studios';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import type { FieldFrame } from '../../components/inputs/Field';
import { PickerField } from '../../components/inputs/PickerField';
import { SearchBox } from '../../components/inputs/TextBox';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { ChoiceRow } from '../../components/menus/rows';
import { useCurrencies } from '../../hooks/studios';

const MAX_SHOWN = 30;

interface Props extends FieldFrame {
  value: string;
  onChange(code: string): void;
}

function CurrencySheet({ label, value, onChange, onClose }: Props & { onClose(): void }): ReactNode {
  const { t } = useTranslation('studios');
  const [typed, setTyped] = useState('');

  function pick(code: string): void {
    onClose();
    onChange(code);
  }

  function renderMatches({ items }: Page<NamedCurrency>): ReactNode {
    const matches = items.filter(({ code, name }) =>
      `${code} ${name}`.toLowerCase().includes(typed.trim().toLowerCase()),
    );
    if (matches.length === 0) return <EmptyState icon="cash-remove" text={t('form.noCurrency')} />;

    return (
      <MenuGroup note={matches.length > MAX_SHOWN ? t('form.moreCurrencies') : undefined}>
        {matches.slice(0, MAX_SHOWN).map(({ code, name }) => (
          <ChoiceRow key={code} label={name} detail={code} isChosen={code === value} onPress={() => pick(code)} />
        ))}
      </MenuGroup>
    );
  }

  return (
    <Sheet isTall title={label} onClose={onClose}>
      <SearchBox autoFocus label={t('form.findCurrency')} value={typed} onChangeText={setTyped} />
      <Loaded from={useCurrencies()}>{renderMatches}</Loaded>
    </Sheet>
  );
}

export function CurrencyField({ value, onChange, ...frame }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const name = useCurrencies().data?.items.find(({ code }) => code === value)?.name;

  return (
    <>
      <PickerField {...frame} shown={name ? `${name} (${value})` : value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <CurrencySheet label={frame.label} value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
