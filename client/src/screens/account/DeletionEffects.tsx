import type { DeletionPreview } from '@eightcount/contract/schemas/account';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { useFormat } from '../../core/format';
import { localStartOf } from '../../core/wallClock';

const lines = (...parts: (string | false)[]): string => parts.filter(Boolean).join('\n');

export function DeletionEffects({
  studios,
  bookings,
  passes,
  taughtSessionCount,
  videoCount,
}: DeletionPreview): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const format = useFormat();

  return (
    <>
      <MenuGroup title={t('studios', { count: studios.length })} note={t('studiosNote')}>
        {studios.map(({ id, name, sessionCount, refundCents, currency }) => (
          <InfoRow
            key={id}
            icon="storefront-remove-outline"
            label={name}
            detail={lines(
              sessionCount > 0 && t('sessionsCancelled', { count: sessionCount }),
              refundCents > 0 && t('refundedToDancers', { amount: format.money(refundCents, currency) }),
            )}
          />
        ))}
      </MenuGroup>

      <MenuGroup title={t('bookings')}>
        {bookings.map(({ id, title, refundCents, currency, ...start }) => (
          <InfoRow
            key={id}
            icon="ticket-confirmation-outline"
            label={title}
            detail={lines(
              format.dayAndTime(localStartOf(start)),
              refundCents > 0 && t('refunded', { amount: format.money(refundCents, currency) }),
            )}
          />
        ))}
      </MenuGroup>

      <MenuGroup title={t('passes')} note={t('passesNote')}>
        {passes.map(({ id, name, studioName, creditsLeft, renews }) => (
          <InfoRow
            key={id}
            icon="card-account-details-star-outline"
            label={name}
            detail={lines(
              studioName,
              creditsLeft ? t('creditsLost', { count: creditsLeft }) : false,
              renews && t('renewalStops'),
            )}
          />
        ))}
      </MenuGroup>

      <MenuGroup title={t('removed')} note={t('kept')}>
        <InfoRow icon="account-outline" label={t('profile')} detail={t('profileDetail')} />
        <InfoRow icon="chart-bar" label={t('activity')} detail={t('activityDetail')} />
        {videoCount > 0 && <InfoRow icon="movie-open-outline" label={t('videos', { count: videoCount })} />}
        {taughtSessionCount > 0 && (
          <InfoRow
            icon="human-male-board"
            label={t('teaching')}
            detail={t('teachingDetail', { count: taughtSessionCount })}
          />
        )}
      </MenuGroup>
    </>
  );
}
