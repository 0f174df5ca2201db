import type { Plan } from '@eightcount/contract/schemas/plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { PlanCard } from '../../components/plans/PlanCard';
import { useStudioPlans } from '../../hooks/plans';
import { useBilling } from '../../hooks/purchases';
import type { ScreenProps } from '../../routes/params';
import { PlanList } from './PlanList';

export function StudioPlansScreen({ navigation, route }: ScreenProps<'StudioPlans'>): ReactNode {
  const { studioId } = route.params;
  const { t } = useTranslation('plans', { keyPrefix: 'manage' });
  const plans = useStudioPlans(studioId);
  const billing = useBilling();
  const openForm = (plan?: Plan): void => navigation.navigate('PlanForm', { studioId, plan });

  return (
    <Screen
      title={t('title')}
      onRefresh={plans.refetch}
      footer={<Button icon="plus" label={t('add')} onPress={openForm} />}
    >
      {!billing && <Notice tone="caution" text={t('unavailable')} />}
      <PlanList from={plans} emptyText={t('none')}>
        {(plan) => (
          <PlanCard
            key={plan.id}
            plan={plan}
            caution={billing && !plan.providerPriceId ? t('waitingForVendor') : null}
            onPress={() => openForm(plan)}
          />
        )}
      </PlanList>
    </Screen>
  );
}
