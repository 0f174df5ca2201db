import type { Booking } from '@eightcount/contract/schemas/bookings';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useNow } from '../../core/timers';
import { playTime } from '../../core/videoFacts';

function Countdown({ until, isOffer }: { until: string; isOffer: boolean }): ReactNode {
  const { t } = useTranslation('bookings');
  const secondsLeft = Math.max(0, differenceInSeconds(until, useNow(1000)));
  const text = t(secondsLeft === 0 ? 'hold.over' : isOffer ? 'hold.offer' : 'hold.card');

  return (
    <View
      accessible
      role="timer"
      aria-label={`${text} ${t('hold.minutesLeft', { count: Math.ceil(secondsLeft / 60) })}`}
      className="flex-row items-center gap-2.5 rounded-xl bg-caution p-3"
    >
      <Icon name="timer-sand" size={20} color="black" />
      <Text variant="label" color="black" className="flex-1">
        {text}
      </Text>
      <Text variant="heading" color="black" style={{ fontVariant: ['tabular-nums'] }}>
        {playTime(secondsLeft)}
      </Text>
    </View>
  );
}

/** Shows nothing unless a spot is being held. */
export function HoldCountdown({ booking }: { booking: Booking | null }): ReactNode {
  return booking?.holdExpiresAt ? <Countdown until={booking.holdExpiresAt} isOffer={booking.isOffer} /> : null;
}
