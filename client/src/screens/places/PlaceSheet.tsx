import type { Place } from '@eightcount/contract/schemas/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { SearchBox } from '../../components/inputs/TextBox';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { usePlaceSuggestions } from '../../hooks/places';

interface Props {
  onPick(place: Place): void;
  /** Offers the phone's position too. */
  onUsePosition?: () => void;
  onClose(): void;
}

export function PlaceSheet({ onPick, onUsePosition, onClose }: Props): ReactNode {
  const { t } = useTranslation('places');
  const [typed, setTyped] = useState('');
  const suggestions = usePlaceSuggestions(typed);

  function pick(place: Place): void {
    onClose();
    onPick(place);
  }

  function pickPosition(): void {
    onClose();
    onUsePosition?.();
  }

  function renderPlaces({ items }: { items: Place[] }): ReactNode {
    if (items.length === 0) return <EmptyState icon="map-search-outline" text={t('none')} />;
    return (
      <MenuGroup note={t('credit')}>
        {items.map((place) => (
          <LinkRow
            key={place.id}
            icon="map-marker-outline"
            label={[place.postcode, place.name].filter(Boolean).join(' ')}
            detail={[place.region, place.countryName].filter(Boolean).join(', ')}
            onPress={() => pick(place)}
          />
        ))}
      </MenuGroup>
    );
  }

  return (
    <Sheet title={t('title')} onClose={onClose} isTall>
      <SearchBox label={t('search')} value={typed} onChangeText={setTyped} autoFocus />
      {typed.trim() === '' ? (
        <EmptyState
          icon="map-marker-outline"
          text={t('prompt')}
          action={onUsePosition && { icon: 'crosshairs-gps', label: t('usePosition'), onPress: pickPosition }}
        />
      ) : (
        <Loaded from={suggestions}>{renderPlaces}</Loaded>
      )}
    </Sheet>
  );
}
