import { freeCancellationDeadline } from '@eightcount/contract/rules/cancellation';
import type { Booking, NewBooking } from '@eightcount/contract/schemas/bookings';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Screen } from '../../components/layout/Screen';
import { SessionCard } from '../../components/sessions/SessionCard';
import { isPassing } from '../../core/failure';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { useCheckout } from '../../hooks/bookings';
import { useSession } from '../../hooks/sessions';
import { useBookingOfSession } from '../../hooks/tickets';
import type { ScreenProps } from '../../routes/params';
import { GrantOffers } from '../plans/GrantOffers';
import { HoldCountdown } from './HoldCountdown';
import { nextStep } from './nextStep';
import { OwnBookingNotice } from './OwnBookingNotice';
import { PaymentChoice } from './PaymentChoice';
import { useDeadlineText } from './useDeadlineText';
import { useWaysToPay, type WaysToPay } from './useWaysToPay';
import { WaitlistTerms } from './WaitlistTerms';

function DeadlineNotice({ session, hold }: { session: Session; hold: Booking | null }): ReactNode {
  const deadline = hold
    ? new Date(hold.freeCancellationUntil)
    : freeCancellationDeadline(session, new Date(session.startsAt));
  const { text, hasPassed } = useDeadlineText(session, deadline);
  return <Notice tone={hasPassed ? 'caution' : 'info'} text={text} />;
}

function requestFor(chosen: NonNullable<WaysToPay['chosen']>): NewBooking {
  return typeof chosen === 'string' ? { payMethod: chosen } : { payMethod: 'credit', subscriptionId: chosen.id };
}

function labelFor(chosen: NonNullable<WaysToPay['chosen']>): 'free' | 'card' | 'credit' | 'unlimited' {
  if (typeof chosen === 'string') return chosen;
  return chosen.creditsLeft === null ? 'unlimited' : 'credit';
}

interface Props {
  session: Session;
  videoId?: string;
  onBooked(booking: Booking): void;
}

function Checkout({ session, videoId, onBooked }: Props): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const now = useNow(30_000);
  const own = useBookingOfSession(session.id);
  const ways = useWaysToPay(session);
  const { mutate, variables: attempted, isPending, error } = useCheckout(session.id, videoId);
  const amount = useFormat().money(own?.priceCents ?? session.priceCents, session.currency);

  // The dancer's own hold may take the last spot, and the screen must not change while they pay.
  const attemptedStep = attempted === 'waitlist' ? 'join_waitlist' : 'book';
  const step = isPending ? attemptedStep : nextStep(session, own, now);
  const needsPayment = step === 'book' && session.priceCents > 0;

  function confirmButton(label: string, choice: NewBooking | 'waitlist'): ReactNode {
    return (
      <>
        <FailureNotice error={error} />
        <Button
          label={isPassing(error) ? t('common:retry') : label}
          isBusy={isPending}
          onPress={() => mutate(choice, { onSuccess: onBooked })}
        />
      </>
    );
  }

  function footer(): ReactNode {
    if (step === 'show_booking') return own && <OwnBookingNotice booking={own} onShow={() => onBooked(own)} />;
    if (step === 'join_waitlist') return confirmButton(t('action.joinWaitlist'), 'waitlist');
    if (step !== 'book') return <Notice text={t(`closed.${step}`)} />;
    return (
      ways.chosen && confirmButton(t(`checkout.confirm.${labelFor(ways.chosen)}`, { amount }), requestFor(ways.chosen))
    );
  }

  return (
    <Screen title={t(step === 'join_waitlist' ? 'waitlist.title' : 'checkout.title')} footer={footer()}>
      <SessionCard session={session} footer={own?.holdExpiresAt ? <HoldCountdown booking={own} /> : undefined} />
      {needsPayment && <DeadlineNotice session={session} hold={own} />}
      {needsPayment && <GrantOffers studioId={session.studioId} />}
      {needsPayment && <PaymentChoice session={session} ways={ways} amount={amount} />}
      {step === 'join_waitlist' && <WaitlistTerms isFree={session.priceCents === 0} />}
    </Screen>
  );
}

export function CheckoutScreen({ route, navigation }: ScreenProps<'Checkout'>): ReactNode {
  const { t } = useTranslation('bookings');
  const { sessionId, videoId } = route.params;

  function showTicket(booking: Booking): void {
    navigation.popTo('Tabs', { screen: 'Tickets' });
    navigation.navigate('Ticket', { bookingId: booking.id });
  }

  return (
    <LoadedScreen title={t('checkout.title')} from={useSession(sessionId)}>
      {(session) => <Checkout session={session} videoId={videoId} onBooked={showTicket} />}
    </LoadedScreen>
  );
}
