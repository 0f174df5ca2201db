import type { DateRange } from '@eightcount/contract/schemas/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { SelectField } from '../../components/inputs/SelectField';
import { useFormat } from '../../core/format';
import { periodNamed, PERIODS, type Period, type PeriodName } from './periods';

const NAMES: Period['name'][] = [...(Object.keys(PERIODS) as PeriodName[]), 'custom'];

interface Props {
  period: Period;
  today: string;
  onChange(period: Period): void;
}

export function PeriodPicker({ period: { name, range }, today, onChange }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { from, to } = range;
  const setRange = (changed: DateRange): void => onChange({ name: 'custom', range: changed });

  return (
    <View className="gap-3">
      <SelectField
        label={t('period.label')}
        hint={name === 'custom' ? undefined : `${format.date(from)} – ${format.date(to)}`}
        options={NAMES.map((value) => ({ value, label: t(`period.${value}`) }))}
        value={name}
        onChange={(chosen) => (chosen === 'custom' ? setRange(range) : onChange(periodNamed(chosen, today)))}
      />
      {name === 'custom' && (
        <>
          <DateTimeField
            mode="date"
            label={t('period.from')}
            value={from}
            onChange={(day) => setRange({ from: day, to: day > to ? day : to })}
          />
          <DateTimeField
            mode="date"
            label={t('period.to')}
            value={to}
            minDate={from}
            onChange={(day) => setRange({ from, to: day })}
          />
        </>
      )}
    </View>
  );
}
