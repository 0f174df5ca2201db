import { RADII_KM, WIDEST_RADIUS_KM } from '@eightcount/contract/schemas/discover';
import { level, type Level } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/buttons/Chip';
import { ChipsField } from '../../components/inputs/ChipsField';
import { DateTimeField } from '../../components/inputs/DateTimeField';
import { Field } from '../../components/inputs/Field';
import { StylesField } from '../../components/inputs/StylesField';
import { Sheet } from '../../components/layout/Sheet';
import { countFilters, NAMED_DAYS, NO_FILTERS, pickedDateOf, type Area, type Filters } from '../../core/sessionFilters';
import { toggled } from '../../core/toggled';
import { today } from '../../core/wallClock';
import { useFilters, useNearbyStudios } from '../../hooks/discover';
import { changeFilters, useDiscoverChoices } from '../../stores/discover';
import { PriceFilter } from './PriceFilter';
import { useDistance } from './useDistance';

function LevelFilter({ value }: { value: Level[] }): ReactNode {
  const { t } = useTranslation(['discover', 'common']);

  return (
    <Field label={t('filters.level')}>
      <View className="flex-row flex-wrap gap-x-2">
        {level.options.map((each) => (
          <Chip
            key={each}
            label={t(`common:level.${each}`)}
            isSelected={value.includes(each)}
            onPress={() => changeFilters({ levels: toggled(value, each) })}
          />
        ))}
      </View>
    </Field>
  );
}

/** Each choice applies at once, so closing the sheet loses none. */
export function FilterSheet({ area: { lat, lng, radiusKm }, onClose }: { area: Area; onClose(): void }): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const distance = useDistance();
  const filters = useFilters();
  const nearestStudio = useNearbyStudios({ lat, lng, radiusKm: WIDEST_RADIUS_KM, limit: 1 }).data?.items[0];

  function clear(): void {
    changeFilters(NO_FILTERS);
    onClose();
  }

  const footer = (
    <>
      <Button label={t('filters.show')} onPress={onClose} />
      <Button kind="link" label={t('filters.clear')} isDisabled={countFilters(filters) === 0} onPress={clear} />
    </>
  );

  return (
    <Sheet title={t('filters.title')} onClose={onClose} footer={footer}>
      <ChipsField
        label={t('filters.radius')}
        options={RADII_KM.map((value) => ({ value, label: distance(value) }))}
        value={radiusKm}
        onChange={(value) => useDiscoverChoices.setState({ radiusKm: value })}
      />
      <StylesField
        label={t('common:styles')}
        value={filters.styleIds}
        onChange={(styleIds) => changeFilters({ styleIds })}
      />
      <LevelFilter value={filters.levels} />
      <ChipsField<Filters['days']>
        label={t('filters.days')}
        options={[null, ...NAMED_DAYS].map((value) => ({ value, label: t(`days.${value ?? 'any'}`) }))}
        value={filters.days}
        onChange={(days) => changeFilters({ days })}
      />
      <DateTimeField
        mode="date"
        label={t('filters.date')}
        minDate={today()}
        value={pickedDateOf(filters)}
        onChange={(date) => changeFilters({ days: { date } })}
      />
      <PriceFilter value={filters.maxPriceCents} currency={nearestStudio?.currency} />
    </Sheet>
  );
}
