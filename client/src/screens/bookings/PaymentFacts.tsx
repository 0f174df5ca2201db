import { fullReturnOf } from '@eightcount/contract/rules/cancellation';
import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { useFormat } from '../../core/format';

/** What was paid for a booking, and what has come back. */
export function PaymentFacts({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const { qrToken, payMethod, tookCredit, priceCents, cancellation, refund, session } = booking;
  const isTicket = qrToken !== null;
  const amount = format.money(priceCents, session.currency);
  const forfeited = cancellation?.isLate ? fullReturnOf(booking) : 'nothing';

  return (
    <MenuGroup>
      {isTicket && payMethod === 'card' && <InfoRow icon="credit-card-outline" label={t('paid.card', { amount })} />}
      {isTicket && payMethod === 'credit' && (
        <InfoRow icon="wallet-membership" label={t(tookCredit ? 'paid.credit' : 'paid.unlimited')} />
      )}
      {cancellation?.returned === 'credit' && <InfoRow icon="backup-restore" label={t('paid.creditReturned')} />}
      {forfeited !== 'nothing' && (
        <InfoRow icon="clock-alert-outline" label={t('paid.late')} detail={t(`paid.kept.${forfeited}`, { amount })} />
      )}
      {refund && (
        <InfoRow
          icon="cash-refund"
          label={t(`refund.${refund.status}Amount`, { amount: format.money(refund.amountCents, session.currency) })}
          detail={t(isTicket && refund.status !== 'failed' ? 'refund.extraNote' : `refund.${refund.status}Note`)}
        />
      )}
    </MenuGroup>
  );
}
