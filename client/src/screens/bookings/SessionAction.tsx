import type { Session } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { useNow } from '../../core/timers';
import { useBookingOfSession } from '../../hooks/tickets';
import { HoldCountdown } from './HoldCountdown';
import { nextStep } from './nextStep';
import { OwnBookingNotice } from './OwnBookingNotice';

/** The footer of a session's screen: book, join the waitlist, or go to the booking that the user has. */
export function SessionAction({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation('bookings');
  const navigation = useNavigation();
  const own = useBookingOfSession(session.id);
  const step = nextStep(session, own, useNow(30_000));
  const openCheckout = (): void => navigation.navigate('Checkout', { sessionId: session.id });

  if (own && step === 'show_booking') {
    const showTicket = (): void => navigation.navigate('Ticket', { bookingId: own.id }, { pop: true });
    return <OwnBookingNotice booking={own} onShow={showTicket} />;
  }
  if (own) {
    return (
      <>
        <HoldCountdown booking={own} />
        <Button label={t(own.isOffer ? 'action.takeOffer' : 'action.finishPaying')} onPress={openCheckout} />
      </>
    );
  }
  if (step === 'session_cancelled' || step === 'session_started') return <Notice text={t(`closed.${step}`)} />;
  return <Button label={t(step === 'book' ? 'action.book' : 'action.joinWaitlist')} onPress={openCheckout} />;
}
