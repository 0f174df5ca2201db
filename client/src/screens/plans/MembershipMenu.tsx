import type { Subscription } from '@eightcount/contract/schemas/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow, LinkRow } from '../../components/menus/rows';
import { usePassWords } from '../../components/plans/usePassWords';
import { useFormat } from '../../core/format';
import { showToast } from '../../core/toast';
import { useCancelMembership, useUpdatePaymentMethod } from '../../hooks/purchases';
import { usePorts } from '../../providers/ports';

/** What can be done with a membership for as long as it renews. */
export function MembershipMenu({ pass }: { pass: Subscription }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'pass' });
  const format = useFormat();
  const words = usePassWords();
  const { dialogs } = usePorts();
  const cancel = useCancelMembership(() => showToast({ title: t('cancelled') }));
  const updateMethod = useUpdatePaymentMethod(() => showToast({ title: t('methodUpdated') }));
  if (pass.status === 'cancelling' || pass.status === 'ended') return null;

  async function askToCancel(): Promise<void> {
    const message =
      pass.status === 'past_due' ? t('cancelUnpaidMessage') : t('cancelMessage', { date: words.endDate(pass) });
    const question = { title: t('cancelTitle'), message, confirmLabel: t('cancel'), cancelLabel: t('keep') };
    if (await dialogs.confirm(question)) cancel.mutate(pass);
  }

  return (
    <MenuGroup>
      <InfoRow
        icon="autorenew"
        label={t('renewal', { price: format.money(pass.priceCents ?? 0, pass.currency) })}
        detail={pass.credits === null ? null : t('resets', { count: pass.credits })}
      />
      <LinkRow
        icon="credit-card-edit-outline"
        label={t('updateMethod')}
        onPress={() => !updateMethod.isPending && updateMethod.mutate(pass)}
      />
      <LinkRow icon="close-circle-outline" label={t('cancel')} isDestructive onPress={askToCancel} />
    </MenuGroup>
  );
}
