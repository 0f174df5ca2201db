import { RADII_KM } from '@eightcount/contract/schemas/discover';
import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '../../components/feedback/EmptyState';
import { countFilters, NO_FILTERS } from '../../core/sessionFilters';
import { useFilters } from '../../hooks/discover';
import { changeFilters, useDiscoverChoices } from '../../stores/discover';
import { useDistance } from './useDistance';

/** What an empty result says. It offers the next radius and, at the widest, to drop the filters. */
export function useNothingNearby(radiusKm: number): EmptyStateProps {
  const { t } = useTranslation('discover');
  const distance = useDistance();
  const isFiltered = countFilters(useFilters()) > 0;
  const wider = RADII_KM.find((each) => each > radiusKm);
  const icon = 'map-search-outline';
  const text = t(isFiltered ? 'empty.filtered' : 'empty.unfiltered', { radius: distance(radiusKm) });

  if (wider) {
    const label = t('empty.widen', { radius: distance(wider) });
    return { icon, text, action: { label, onPress: () => useDiscoverChoices.setState({ radiusKm: wider }) } };
  }
  if (isFiltered)
    return { icon, text, action: { label: t('filters.clear'), onPress: () => changeFilters(NO_FILTERS) } };
  return { icon, text: `${text} ${t('empty.tryElsewhere')}` };
}
