import { mondayOf } from '@eightcount/contract/rules/localDates';
import type { CalendarEntry } from '@eightcount/contract/schemas/discover';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { WeekGrid } from '../../components/calendar/WeekGrid';
import { WeekPlaceholder } from '../../components/calendar/WeekPlaceholder';
import { useOnReturn } from '../../core/onReturn';
import { localStartOf, today } from '../../core/wallClock';
import { useWeekEntries } from '../../hooks/discover';
import type { CalendarViewProps } from './MonthView';

export function WeekView({ city, day, onDayChange }: CalendarViewProps): ReactNode {
  const { t } = useTranslation('discover');
  const { navigate } = useNavigation();
  const week = useWeekEntries(city, mondayOf(day));
  const entries = week.data?.items ?? [];
  useOnReturn(week.refetch);

  function openCrowd(crowd: CalendarEntry[]): void {
    const starts = crowd.map(localStartOf);
    navigate('CalendarSlot', { ...city, from: starts[0], to: starts.at(-1) });
  }

  return (
    <View className="flex-1 justify-center">
      <WeekGrid
        sessions={entries}
        monday={mondayOf(day)}
        opensAt={day}
        utcOffsetMin={entries[0]?.utcOffsetMin}
        onWeekChange={(monday) => onDayChange(monday === mondayOf(today()) ? today() : monday)}
        onSessionPress={({ id }) => navigate('Session', { sessionId: id })}
        onCrowdPress={openCrowd}
      />
      {entries.length === 0 && <WeekPlaceholder from={week} emptyText={t('calendar.emptyWeek')} />}
    </View>
  );
}
