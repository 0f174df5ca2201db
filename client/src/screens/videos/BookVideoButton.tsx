import type { Video } from '@eightcount/contract/schemas/videos';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useFormat } from '../../core/format';
import { useNow } from '../../core/timers';
import { localStartOf } from '../../core/wallClock';
import { useKeptBookingOf } from '../../hooks/tickets';

/** One tap to the checkout of the class that a video offers, or to its ticket. Without an offer it takes no room. */
export function BookVideoButton({ video }: { video: Pick<Video, 'id' | 'offer'> }): ReactNode {
  const { t } = useTranslation(['videos', 'bookings', 'common']);
  const { navigate } = useNavigation();
  const format = useFormat();
  const own = useKeptBookingOf(video.offer?.session.id);
  const now = useNow(60_000);
  // A saved video, or a feed that was left open, outlasts its class.
  if (!video.offer || new Date(video.offer.session.startsAt) <= now) return null;

  const { kind, session } = video.offer;
  const spots = session.spotsLeft === 0 ? t('common:full') : t('common:spotsLeft', { count: session.spotsLeft });
  const facts = `${format.dayAndTime(localStartOf(session))} · ${spots}`;
  const ownTime = format.ownTime(session);
  const ticket = own?.qrToken ? own : null;
  const price = ticket ? null : format.price(session.priceCents, session.currency);
  const label = ticket ? t('bookings:action.showTicket') : t(`offer.${kind}`);

  function open(): void {
    if (ticket) navigate('Ticket', { bookingId: ticket.id });
    else navigate('Checkout', { sessionId: session.id, videoId: video.id });
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={[session.title, facts, price].filter(Boolean).join(', ')}
      onPress={open}
      className="mx-4 mb-3 min-h-14 flex-row items-center gap-1 rounded-xl bg-accent py-1.5 pl-4 pr-2 active:bg-accent-pressed"
    >
      <View className="flex-1">
        <View className="flex-row justify-between gap-2">
          <Text variant="strong" color="on-accent" className="shrink">
            {label}
          </Text>
          <Text variant="strong" color="on-accent">
            {price}
          </Text>
        </View>
        <Text variant="detail" color="on-accent">
          {facts}
        </Text>
        {ownTime ? (
          <Text variant="detail" color="on-accent">
            {ownTime}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color="on-accent" />
    </Pressable>
  );
}
