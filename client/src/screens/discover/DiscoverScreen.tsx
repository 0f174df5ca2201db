import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { Screen } from '../../components/layout/Screen';
import { toQuery } from '../../core/sessionFilters';
import { today } from '../../core/wallClock';
import { useFilters, useOrigin } from '../../hooks/discover';
import { usePosition } from '../../hooks/position';
import { usePorts } from '../../providers/ports';
import { useDiscoverChoices } from '../../stores/discover';
import { PlaceSheet } from '../places/PlaceSheet';
import { FilterBar } from './FilterBar';
import { NearbyList } from './NearbyList';
import { NearbyMap } from './NearbyMap';
import { NoPosition } from './NoPosition';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation('discover');
  const { navigate } = useNavigation();
  const { maps } = usePorts();
  const { place, radiusKm } = useDiscoverChoices();
  const position = usePosition({ mayAsk: useIsFocused() && !place });
  const origin = useOrigin();
  const filters = useFilters();
  const [showsMap, setShowsMap] = useState(false);
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  const area = origin && { ...origin, radiusKm, ...toQuery(filters, today()) };

  function followPosition(): void {
    useDiscoverChoices.setState({ place: null });
    void position.refetch();
  }

  const actions = (
    <>
      <IconButton icon="magnify" label={t('search.title')} onPress={() => navigate('Search')} />
      {maps && area && (
        <IconButton
          icon={showsMap ? 'format-list-bulleted' : 'map-outline'}
          label={t(showsMap ? 'showList' : 'showMap')}
          onPress={() => setShowsMap(!showsMap)}
        />
      )}
    </>
  );

  return (
    <Screen isTab title={t('title')} actions={actions} scrolls={false}>
      {area ? (
        <>
          <FilterBar area={area} onChoosePlace={() => setIsChoosingPlace(true)} />
          {maps && showsMap ? <NearbyMap maps={maps} area={area} /> : <NearbyList area={area} />}
        </>
      ) : (
        <NoPosition
          reason={typeof position.data === 'string' && !position.isFetching ? position.data : 'locating'}
          onRetry={followPosition}
          onChoosePlace={() => setIsChoosingPlace(true)}
        />
      )}
      {isChoosingPlace && (
        <PlaceSheet
          onPick={(picked) => useDiscoverChoices.setState({ place: picked })}
          onUsePosition={origin ? followPosition : undefined}
          onClose={() => setIsChoosingPlace(false)}
        />
      )}
    </Screen>
  );
}
