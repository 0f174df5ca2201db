import type { Impact } from '@eightcount/contract/schemas/sessions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, type Loadable } from '../../components/feedback/Loaded';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { useFormat } from '../../core/format';

/** What a cancellation would do, before it is done. */
export function ImpactSummary({ from, currency }: { from: Loadable<Impact>; currency: string }): ReactNode {
  const { t } = useTranslation('sessions');
  const format = useFormat();

  return (
    <Loaded from={from}>
      {({ sessions, people, refunds, refundCents, credits }) => (
        <MenuGroup title={t('impact.title')}>
          <InfoRow icon="calendar-remove-outline" label={t('impact.sessions', { count: sessions })} />
          {sessions > 0 && <InfoRow icon="bell-outline" label={t('impact.people', { count: people })} />}
          {refunds > 0 && (
            <InfoRow
              icon="cash-refund"
              label={t('impact.refunds', { count: refunds })}
              detail={t('impact.total', { amount: format.money(refundCents, currency) })}
            />
          )}
          {credits > 0 && <InfoRow icon="ticket-outline" label={t('impact.credits', { count: credits })} />}
        </MenuGroup>
      )}
    </Loaded>
  );
}
