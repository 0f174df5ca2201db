import { monthOf } from '@eightcount/contract/rules/months';
import { CITY_RADIUS_KM, type CityInput } from '@eightcount/contract/schemas/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/feedback/Notice';
import { PagedList } from '../../components/layout/PagedList';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { useFormat } from '../../core/format';
import { useOnReturn } from '../../core/onReturn';
import { useMonthCounts, useNearbySessions } from '../../hooks/discover';
import { MonthGrid } from './MonthGrid';
import { SessionLink } from './SessionLink';

export interface CalendarViewProps {
  city: CityInput;
  day: string;
  onDayChange(day: string): void;
}

/** A month of counts, over the sessions of the chosen day. */
export function MonthView({ city, day, onDayChange }: CalendarViewProps): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const dayHeading = useDayHeading();
  const month = useMonthCounts(city, monthOf(day));
  const sessions = useNearbySessions({ ...city, radiusKm: CITY_RADIUS_KM, from: day, to: day });
  const busyDays = month.data?.items ?? [];
  const nextBusyDay = busyDays.find(({ date }) => date > day);

  const refresh = (): Promise<unknown> => Promise.all([month.refetch(), sessions.refetch()]);
  useOnReturn(refresh);

  const header = (
    <>
      <MonthGrid busyDays={busyDays} chosenDay={day} onChoose={onDayChange} />
      {month.isLoadingError && !sessions.isLoadingError && <FailureNotice error={month.error} />}
    </>
  );

  return (
    <PagedList
      from={sessions}
      onRefresh={refresh}
      header={header}
      groupOf={dayHeading}
      renderItem={(session) => <SessionLink session={session} showsDay={false} />}
      empty={{
        icon: 'calendar-blank-outline',
        text: t('calendar.emptyDay', { day: format.day(day) }),
        action: nextBusyDay && {
          label: t('calendar.goTo', { day: format.day(nextBusyDay.date) }),
          onPress: () => onDayChange(nextBusyDay.date),
        },
      }}
    />
  );
}
