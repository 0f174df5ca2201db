import { cancellationTerms, fullReturnOf, type CancellationTerms } from '@eightcount/contract/rules/cancellation';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Section } from '../../components/layout/Section';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { showToast } from '../../core/toast';
import { useCancelBooking } from '../../hooks/bookings';
import { usePorts } from '../../providers/ports';
import { useDeadlineText } from './useDeadlineText';

function termsAt(now: Date, { status, freeCancellationUntil, session }: Booking): CancellationTerms {
  const deadline = new Date(freeCancellationUntil);
  return cancellationTerms({ status, deadline, startsAt: new Date(session.startsAt) }, now);
}

function whatIsGivenUp({ status }: Booking): 'place' | 'hold' | 'ticket' {
  if (status === 'waitlisted') return 'place';
  return status === 'pending_payment' ? 'hold' : 'ticket';
}

/** Cancels an active booking, after a warning that says exactly what comes back. */
export function CancelBooking({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { dialogs } = usePorts();
  const amount = useFormat().money(booking.priceCents, booking.session.currency);
  const deadline = useDeadlineText(booking.session, new Date(booking.freeCancellationUntil));
  const terms = termsAt(useNow(10_000), booking);
  const cancel = useCancelBooking(booking.id);
  const kind = whatIsGivenUp(booking);
  const atStake = fullReturnOf(booking);

  async function askThenCancel(): Promise<void> {
    const isLate = termsAt(new Date(), booking) !== 'free';
    const losesPayment = isLate && atStake !== 'nothing';
    const isSure = await dialogs.confirm({
      title: t(losesPayment ? 'cancel.lateQuestion' : `cancel.${kind}.question`),
      message:
        atStake === 'nothing'
          ? t(`cancel.${kind}.warning`)
          : t(`cancel.${isLate ? 'late' : 'free'}.${atStake}`, { amount }),
      confirmLabel: t(losesPayment ? 'cancel.anyway' : `cancel.${kind}.action`),
      cancelLabel: t('cancel.keep'),
    });
    if (!isSure) return;

    cancel.mutate({ onlyIfFree: !isLate }, { onSuccess: () => showToast({ title: t(`cancel.${kind}.done`) }) });
  }

  if (terms === 'ticket_used' || terms === 'session_started') return null;
  return (
    <Section note={atStake === 'nothing' ? undefined : deadline.text}>
      <Button kind="outline" label={t(`cancel.${kind}.action`)} isBusy={cancel.isPending} onPress={askThenCancel} />
    </Section>
  );
}
