import type { Booking } from '@eightcount/contract/schemas/bookings';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { openDirections } from '../../core/directions';
import { useTicket } from '../../hooks/tickets';
import type { ScreenProps } from '../../routes/params';
import { CancelBooking } from './CancelBooking';
import { PaymentFacts } from './PaymentFacts';
import { TicketCard } from './TicketCard';
import { useAddToCalendar } from './useAddToCalendar';
import { WaitlistTerms } from './WaitlistTerms';

function Ticket({ booking, refresh }: { booking: Booking; refresh(): Promise<unknown> }): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const navigation = useNavigation();
  const addToCalendar = useAddToCalendar();
  const { status, sessionId, session } = booking;

  const payButton = status === 'pending_payment' && (
    <Button
      label={t(booking.isOffer ? 'action.takeOffer' : 'action.finishPaying')}
      onPress={() => navigation.navigate('Checkout', { sessionId })}
    />
  );

  return (
    <Screen
      title={t(status === 'waitlisted' ? 'waitlist.title' : 'ticket.title')}
      footer={payButton}
      onRefresh={refresh}
    >
      <TicketCard booking={booking} />
      <PaymentFacts booking={booking} />
      {status === 'waitlisted' && <WaitlistTerms isFree={booking.priceCents === 0} />}
      <MenuGroup>
        {status !== 'cancelled' && (
          <LinkRow
            icon="map-marker-outline"
            label={t('common:directions')}
            detail={session.studio.address}
            onPress={() => openDirections(session.studio)}
          />
        )}
        {status === 'confirmed' && (
          <LinkRow icon="calendar-plus" label={t('calendar.add')} onPress={() => addToCalendar(session)} />
        )}
        <LinkRow
          icon="information-outline"
          label={t('ticket.details')}
          onPress={() => navigation.navigate('Session', { sessionId })}
        />
      </MenuGroup>
      {status !== 'cancelled' && <CancelBooking booking={booking} />}
    </Screen>
  );
}

export function TicketScreen({ route }: ScreenProps<'Ticket'>): ReactNode {
  const { t } = useTranslation('bookings');
  const ticket = useTicket(route.params.bookingId);

  return (
    <LoadedScreen title={t('ticket.title')} from={ticket}>
      {(booking) => <Ticket booking={booking} refresh={ticket.refetch} />}
    </LoadedScreen>
  );
}
