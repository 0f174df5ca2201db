import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/buttons/Chip';
import { ChipRow } from '../../components/buttons/ChipRow';
import { countFilters, type Area } from '../../core/sessionFilters';
import { useFilters } from '../../hooks/discover';
import { changeFilters, useDiscoverChoices } from '../../stores/discover';
import { FilterSheet } from './FilterSheet';
import { useDistance } from './useDistance';

const QUICK_DAYS = ['today', 'tomorrow', 'weekend'] as const;

export function FilterBar({ area, onChoosePlace }: { area: Area; onChoosePlace(): void }): ReactNode {
  const { t } = useTranslation('discover');
  const distance = useDistance();
  const place = useDiscoverChoices((choices) => choices.place);
  const filters = useFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countFilters(filters);

  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon={place ? 'map-marker-outline' : 'crosshairs-gps'}
          label={`${place?.name ?? t('nearMe')} · ${distance(area.radiusKm)}`}
          onPress={onChoosePlace}
        />
        <Chip
          role="button"
          icon="tune-variant"
          label={count > 0 ? `${t('filters.title')} · ${count}` : t('filters.title')}
          isSelected={count > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        {QUICK_DAYS.map((days) => (
          <Chip
            key={days}
            label={t(`days.${days}`)}
            isSelected={filters.days === days}
            onPress={() => changeFilters({ days: filters.days === days ? null : days })}
          />
        ))}
      </ChipRow>
      {isSheetOpen && <FilterSheet area={area} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
