import { OFFER_HOLD_MIN } from '@eightcount/contract/rules/spots';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { useTakesCards } from '../../hooks/bookings';

/** What will happen when a spot frees up. */
export function WaitlistTerms({ isFree }: { isFree: boolean }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'waitlist' });
  const takesCards = useTakesCards();

  return (
    <MenuGroup title={t('whenFree')} note={t('leavingIsFree')}>
      {isFree && <InfoRow icon="ticket-confirmation-outline" label={t('freeSession')} detail={t('freeSessionNote')} />}
      {!isFree && <InfoRow icon="wallet-membership" label={t('withPass')} detail={t('withPassNote')} />}
      {!isFree && (
        <InfoRow
          icon="timer-sand"
          label={t('withoutPass')}
          detail={takesCards ? t('withoutPassNote', { minutes: OFFER_HOLD_MIN }) : t('withoutCardsNote')}
        />
      )}
    </MenuGroup>
  );
}
