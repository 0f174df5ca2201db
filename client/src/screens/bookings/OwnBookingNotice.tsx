import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';

/** Stands in for the Book button, for someone who has a ticket or is on the waitlist. */
export function OwnBookingNotice({ booking, onShow }: { booking: Booking; onShow(): void }): ReactNode {
  const { t } = useTranslation('bookings');
  const isWaiting = booking.status === 'waitlisted';

  return (
    <>
      {isWaiting && <Notice text={t('waitlist.yourPlace', { place: booking.waitlistPlace })} />}
      {booking.status === 'confirmed' && <Notice tone="done" text={t('action.booked')} />}
      <Button
        icon={isWaiting ? 'account-clock-outline' : 'qrcode'}
        label={t(isWaiting ? 'action.showPlace' : 'action.showTicket')}
        onPress={onShow}
      />
    </>
  );
}
