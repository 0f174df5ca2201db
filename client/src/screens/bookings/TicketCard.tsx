import type { Booking } from '@eightcount/contract/schemas/bookings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Line } from 'react-native-svg';
import { SessionTime } from '../../components/sessions/SessionTime';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useMe } from '../../hooks/users';
import { useTheme } from '../../providers/theme';
import { BookingBadges } from './BookingBadges';
import { HoldCountdown } from './HoldCountdown';

function Perforation(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="flex-row items-center gap-2">
      <View className="-ml-3 h-6 w-6 rounded-full bg-canvas" />
      <View className="flex-1">
        <Svg width="100%" height={2}>
          <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.line} strokeWidth={2} strokeDasharray="6 6" />
        </Svg>
      </View>
      <View className="-mr-3 h-6 w-6 rounded-full bg-canvas" />
    </View>
  );
}

/** Black on white in both themes, with the margin that scanners need. */
function CheckInCode({ token }: { token: string }): ReactNode {
  const { t } = useTranslation('bookings');
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={t('ticket.code')} className="self-center rounded-2xl bg-white p-7">
      <QRCode value={token} size={192} color={colors.black} backgroundColor={colors.white} />
    </View>
  );
}

function Caption({ title, detail }: { title: string; detail?: string }): ReactNode {
  return (
    <View className="gap-0.5">
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      {detail ? (
        <Text variant="detail" className="text-center">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

function Stub({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings');
  const { displayName } = useMe();
  const { status, qrToken, waitlistPlace, cancellation } = booking;

  if (qrToken && status !== 'no_show') {
    return (
      <>
        <CheckInCode token={qrToken} />
        <Caption title={displayName} detail={t(status === 'attended' ? 'ticket.checkedIn' : 'ticket.showAtDoor')} />
      </>
    );
  }
  if (status === 'waitlisted') {
    return (
      <>
        <View
          aria-hidden
          className="min-h-20 min-w-20 items-center justify-center self-center rounded-full bg-panel p-3"
        >
          <Text variant="display">{waitlistPlace}</Text>
        </View>
        <Caption title={t('waitlist.yourPlace', { place: waitlistPlace })} detail={t('waitlist.weTellYou')} />
      </>
    );
  }
  if (status === 'pending_payment') {
    return (
      <>
        <HoldCountdown booking={booking} />
        <Text variant="detail">{t(booking.isOffer ? 'hold.offerNote' : 'hold.cardNote')}</Text>
      </>
    );
  }
  return (
    <View className="items-center gap-2">
      <Icon name="calendar-remove-outline" size={40} color="ink-faint" />
      <Caption title={cancellation ? t(`cancelled.${cancellation.reason}`) : t('ticket.missed')} />
    </View>
  );
}

/** Drawn like a paper ticket: the session above the tear, and below it the code or whatever stands in its place. */
export function TicketCard({ booking }: { booking: Booking }): ReactNode {
  const { session } = booking;

  return (
    <View className="overflow-hidden rounded-3xl bg-card">
      <View className="gap-1 px-4 pb-1 pt-4">
        <BookingBadges booking={booking} />
        <Text variant="heading" className="pt-1">
          {session.title}
        </Text>
        <SessionTime session={session} variant="strong" />
        <Text variant="detail">
          {[session.studio.name, session.roomName, session.teacher?.displayName].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Perforation />
      <View className="gap-3 px-4 pb-5 pt-2">
        <Stub booking={booking} />
      </View>
    </View>
  );
}
