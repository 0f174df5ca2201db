import type { Plan } from '@eightcount/contract/schemas/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { Sheet } from '../../components/layout/Sheet';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { PlanCard } from '../../components/plans/PlanCard';
import { useFormat } from '../../core/format';
import { useBuyPlan } from '../../hooks/purchases';
import { useStudio } from '../../hooks/studios';

interface Props {
  plan: Plan;
  onClose(): void;
  onBought(): void;
}

export function PurchaseSheet({ plan, onClose, onBought }: Props): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'buy' });
  const price = useFormat().money(plan.priceCents, plan.currency);
  const studio = useStudio(plan.studioId).data;
  const hasCredits = plan.credits !== null;
  const buy = useBuyPlan((outcome) => outcome === 'bought' && onBought());

  const footer = (
    <>
      <FailureNotice error={buy.error} />
      {buy.data === 'refunded' && <Notice tone="error" text={t('refunded')} />}
      <Button label={t('pay', { price })} isBusy={buy.isPending} onPress={() => buy.mutate(plan)} />
    </>
  );

  return (
    <Sheet title={t('confirmTitle')} onClose={() => !buy.isPending && onClose()} footer={footer}>
      <PlanCard plan={plan} />
      <MenuGroup>
        {studio && (
          <InfoRow
            icon="storefront-outline"
            label={t('onlyAt', { studio: studio.name })}
            detail={t(hasCredits ? 'oneCredit' : 'noCredits')}
          />
        )}
        <InfoRow
          icon={plan.kind === 'membership' ? 'autorenew' : 'calendar-check-outline'}
          label={t(plan.kind)}
          detail={t(`${plan.kind}Detail`)}
        />
        {hasCredits && <InfoRow icon="timer-sand" label={t('noCarryOver')} detail={t('noCarryOverDetail')} />}
      </MenuGroup>
    </Sheet>
  );
}
