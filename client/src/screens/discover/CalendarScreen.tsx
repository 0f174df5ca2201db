import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/buttons/Chip';
import { ChipRow } from '../../components/buttons/ChipRow';
import { Segments } from '../../components/buttons/Segments';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { today } from '../../core/wallClock';
import { useHomeCity } from '../../hooks/places';
import { useCalendarChoices } from '../../stores/discover';
import { PlaceSheet } from '../places/PlaceSheet';
import { MonthView } from './MonthView';
import { StylesChip } from './StylesChip';
import { WeekView } from './WeekView';

const VIEWS = ['month', 'week'] as const;

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation('discover');
  const home = useHomeCity();
  const { city: chosenCity, styleIds, view } = useCalendarChoices();
  const [pickedDay, setPickedDay] = useState<string>();
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const city = chosenCity ?? home;
  const ChosenView = view === 'month' ? MonthView : WeekView;

  const viewSwitch = (
    <View className="w-40 pr-3">
      <Segments
        options={VIEWS.map((value) => ({ value, label: t(`calendar.${value}`) }))}
        value={view}
        onChange={(value) => useCalendarChoices.setState({ view: value })}
      />
    </View>
  );

  return (
    <Screen isTab title={t('calendar.title')} actions={city && viewSwitch} scrolls={false}>
      {city ? (
        <>
          <ChipRow>
            <Chip role="button" icon="map-marker-outline" label={city.name} onPress={() => setIsChoosingCity(true)} />
            <StylesChip value={styleIds} onChange={(value) => useCalendarChoices.setState({ styleIds: value })} />
          </ChipRow>
          <ChosenView
            city={{ lat: city.lat, lng: city.lng, styleIds: styleIds.join() || undefined }}
            day={pickedDay ?? today()}
            onDayChange={setPickedDay}
          />
        </>
      ) : (
        <EmptyState
          icon="calendar-search-outline"
          text={t('calendar.noCity')}
          action={{ label: t('calendar.chooseCity'), onPress: () => setIsChoosingCity(true) }}
        />
      )}
      {isChoosingCity && (
        <PlaceSheet
          onPick={(place) => useCalendarChoices.setState({ city: place })}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </Screen>
  );
}
