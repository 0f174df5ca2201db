import { CITY_RADIUS_KM } from '@eightcount/contract/schemas/discover';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { useNearbySessions } from '../../hooks/discover';
import type { ScreenProps } from '../../routes/params';
import { SessionLink } from './SessionLink';

/** The sessions behind a block of the week that shows only their number. */
export function CalendarSlotScreen({ route }: ScreenProps<'CalendarSlot'>): ReactNode {
  const { t } = useTranslation('discover');
  const dayHeading = useDayHeading();
  const sessions = useNearbySessions({ ...route.params, radiusKm: CITY_RADIUS_KM });

  return (
    <Screen title={t('sessions')} scrolls={false}>
      <PagedList
        from={sessions}
        groupOf={dayHeading}
        renderItem={(session) => <SessionLink session={session} showsDay={false} />}
        empty={{ icon: 'calendar-blank-outline', text: t('calendar.emptySlot') }}
      />
    </Screen>
  );
}
