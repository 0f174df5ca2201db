import type { Booking, BookingStatus } from '@eightcount/contract/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type BadgeTone } from '../../components/text/Badge';

const TONES: Record<BookingStatus, BadgeTone> = {
  confirmed: 'done',
  attended: 'done',
  pending_payment: 'caution',
  waitlisted: 'caution',
  no_show: 'neutral',
  cancelled: 'cancelled',
};

export function BookingBadges({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation(['bookings', 'common']);
  const { status, isOffer, waitlistPlace, cancellation, refund, session } = booking;
  const label =
    cancellation?.reason === 'by_studio'
      ? t('status.cancelledByStudio')
      : t(`status.${isOffer ? 'offer' : status}`, { place: waitlistPlace });

  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      <Badge tone={TONES[status]} label={label} />
      {refund && <Badge tone={refund.status === 'paid' ? 'neutral' : 'caution'} label={t(`refund.${refund.status}`)} />}
      {session.isMoved && status === 'confirmed' && <Badge tone="moved" label={t('common:moved')} />}
    </View>
  );
}
