import type { Booking } from '@eightcount/contract/schemas/bookings';
import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Segments } from '../../components/buttons/Segments';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { SessionCard } from '../../components/sessions/SessionCard';
import { useDayHeading } from '../../components/sessions/useDayHeading';
import { Icon } from '../../components/text/Icon';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { localStartOf } from '../../core/wallClock';
import type { PagedData } from '../../hooks/serverData';
import { usePastTickets, useUpcomingTickets } from '../../hooks/tickets';
import { BookingBadges } from './BookingBadges';
import { HoldCountdown } from './HoldCountdown';

function BookingCard({ booking, showsDay }: { booking: Booking; showsDay: boolean }): ReactNode {
  const navigation = useNavigation();

  const footer = booking.holdExpiresAt ? (
    <HoldCountdown booking={booking} />
  ) : (
    <View className="flex-row items-center justify-between gap-2">
      <BookingBadges booking={booking} />
      {booking.status === 'confirmed' && <Icon name="qrcode" />}
    </View>
  );

  return (
    <SessionCard
      session={booking.session}
      showsDay={showsDay}
      footer={footer}
      onPress={() => navigation.navigate('Ticket', { bookingId: booking.id })}
    />
  );
}

function Upcoming(): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const dayHeading = useDayHeading();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const tickets = useUpcomingTickets();

  // After days offline, some are over. They move down but stay, in case it is the phone's clock that is wrong.
  const isOver = ({ session }: Booking): boolean => addMinutes(session.startsAt, session.durationMin) <= now;
  const data = tickets.data && [...tickets.data.filter((each) => !isOver(each)), ...tickets.data.filter(isOver)];

  return (
    <PagedList
      from={{ ...tickets, data } as typeof tickets}
      groupOf={(booking) => (isOver(booking) ? t('list.over') : dayHeading(booking.session))}
      renderItem={(booking) => <BookingCard booking={booking} showsDay={isOver(booking)} />}
      empty={{
        icon: 'ticket-confirmation-outline',
        text: t('list.noUpcoming'),
        action: { label: t('common:findClass'), onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }) },
      }}
    />
  );
}

function Past({ tickets }: { tickets: PagedData<Booking> }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();

  return (
    <PagedList
      from={tickets}
      groupOf={({ session }) => format.dateAs(localStartOf(session), { month: 'long', year: 'numeric' })}
      renderItem={(booking) => <BookingCard booking={booking} showsDay />}
      empty={{ icon: 'history', text: t('list.noPast') }}
    />
  );
}

export function TicketsScreen(): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  // Loaded before it is asked for, so that it is there offline too.
  const past = usePastTickets();

  return (
    <Screen isTab title={t('list.title')} scrolls={false}>
      <View className="px-4 py-2">
        <Segments<typeof when>
          value={when}
          onChange={setWhen}
          options={[
            { value: 'upcoming', label: t('common:upcoming') },
            { value: 'past', label: t('common:past') },
          ]}
        />
      </View>
      {when === 'upcoming' ? <Upcoming /> : <Past tickets={past} />}
    </Screen>
  );
}
