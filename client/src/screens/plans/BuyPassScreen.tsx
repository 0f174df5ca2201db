import { blocksPurchaseOf } from '@eightcount/contract/rules/passes';
import type { Plan } from '@eightcount/contract/schemas/plans';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { PlanCard } from '../../components/plans/PlanCard';
import { showToast } from '../../core/toast';
import { useStudioPlans, useSubscriptions } from '../../hooks/plans';
import { useBilling, usePlansOnSale } from '../../hooks/purchases';
import type { ScreenProps } from '../../routes/params';
import { PlanList } from './PlanList';
import { PurchaseSheet } from './PurchaseSheet';

export function BuyPassScreen({ navigation, route }: ScreenProps<'BuyPass'>): ReactNode {
  const { studioId, planId } = route.params;
  const { t } = useTranslation('plans', { keyPrefix: 'buy' });
  const billing = useBilling();
  const plans = useStudioPlans(studioId);
  const held = useSubscriptions(studioId).data?.items;
  const onSale = usePlansOnSale();
  const [chosenId, setChosenId] = useState(planId);

  function finish({ name }: Plan): void {
    setChosenId(undefined);
    showToast({ title: t('bought', { name }) });
    navigation.goBack();
  }

  function obstacleTo(plan: Plan): string | null {
    if (held?.some((pass) => blocksPurchaseOf(pass, plan.id))) return t('held');
    if (onSale.data && !(plan.providerPriceId && onSale.data.includes(plan.id))) return t('notOnSale');
    return null;
  }

  const canBuy = (plan: Plan): boolean => billing !== null && obstacleTo(plan) === null;
  const chosen = plans.data?.items.find((plan) => plan.id === chosenId && canBuy(plan));

  return (
    <Screen title={t('title')} onRefresh={() => Promise.all([plans.refetch(), billing && onSale.refetch()])}>
      {!billing && <Notice tone="caution" text={t('unavailable')} />}
      {plans.data && <FailureNotice error={onSale.error} />}
      <PlanList from={plans} emptyText={t('none')}>
        {(plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            caution={obstacleTo(plan)}
            onPress={canBuy(plan) ? () => setChosenId(plan.id) : undefined}
          />
        )}
      </PlanList>
      {chosen && <PurchaseSheet plan={chosen} onClose={() => setChosenId(undefined)} onBought={() => finish(chosen)} />}
    </Screen>
  );
}
