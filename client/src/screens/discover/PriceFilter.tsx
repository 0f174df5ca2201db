import { parseMoney } from '@eightcount/contract/rules/money';
import { cents } from '@eightcount/contract/schemas/common';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../components/inputs/ChipsField';
import { Field } from '../../components/inputs/Field';
import { TextBox } from '../../components/inputs/TextBox';
import { useFormat } from '../../core/format';
import { changeFilters } from '../../stores/discover';

/** Without a studio nearby there is no `currency`, and no amount to ask for. */
export function PriceFilter({ value, currency }: { value: number | null; currency?: string }): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const format = useFormat();
  const [typed, setTyped] = useState<string | null>(null);

  function change(maxPriceCents: number | null, text: string | null = null): void {
    setTyped(text);
    changeFilters({ maxPriceCents });
  }

  function renderAmount(unit: string): ReactNode {
    const write = (amount: number): string => format.typedAmount(amount, unit);
    const error = typed && value === null ? t('common:invalid.amount', { example: write(1500) }) : undefined;
    return (
      <Field label={t('filters.maxPrice')} error={error}>
        <TextBox
          label={t('filters.maxPrice')}
          unit={unit}
          keyboardType="decimal-pad"
          value={typed ?? (value ? write(value) : '')}
          onChangeText={(text) => change(cents.safeParse(parseMoney(text, unit)).data ?? null, text)}
        />
      </Field>
    );
  }

  return (
    <>
      <ChipsField
        label={t('filters.price')}
        options={[
          { value: null, label: t('filters.anyPrice') },
          { value: 0, label: t('common:free') },
        ]}
        value={value}
        onChange={change}
      />
      {currency ? renderAmount(currency) : null}
    </>
  );
}
