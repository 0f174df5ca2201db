import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { daysOf } from '@eightcount/contract/rules/passes';
import type { NewClientPass } from '@eightcount/contract/schemas/clients';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTime } from '../../components/forms/picked';
import { FormText } from '../../components/forms/typed';
import { ChipsField } from '../../components/inputs/ChipsField';
import { FormCredits, FormKind, USUAL_CREDITS } from '../../components/plans/passFields';
import { AS_IF_TYPED } from '../../core/form';
import { today } from '../../core/wallClock';
import { useStudioPlans } from '../../hooks/plans';

const USUAL_DAYS = 30;

/** Its id keeps a second try, after a lost reply, from granting twice. */
export function blankGrant(): NewClientPass {
  return {
    id: randomUUID(),
    kind: 'pack',
    name: '',
    credits: USUAL_CREDITS,
    endsOn: addLocalDays(today(), USUAL_DAYS),
    reason: '',
  };
}

/** What is granted, for either of the forms that say to whom. */
export function GrantFields({ studioId }: { studioId: string }): ReactNode {
  const { t } = useTranslation('clients', { keyPrefix: 'grant' });
  const { control, setValue } = useFormContext<NewClientPass>();
  const name = useWatch({ control, name: 'name' });
  const plans = useStudioPlans(studioId).data?.items ?? [];

  function fillInFrom(planId: string): void {
    const plan = plans.find((each) => each.id === planId);
    if (!plan) return;
    setValue('kind', plan.kind, AS_IF_TYPED);
    setValue('name', plan.name, AS_IF_TYPED);
    setValue('credits', plan.credits, AS_IF_TYPED);
    setValue('endsOn', addLocalDays(today(), daysOf(plan)), AS_IF_TYPED);
  }

  return (
    <>
      {plans.length > 0 && (
        <ChipsField
          label={t('fromPlan')}
          options={plans.map((plan) => ({ value: plan.id, label: plan.name }))}
          value={plans.find((plan) => plan.name === name)?.id}
          onChange={fillInFrom}
        />
      )}
      <FormText control={control} name="name" label={t('name')} />
      <FormKind control={control} name="kind" hint={t('kindHint')} />
      <FormCredits control={control} name="credits" />
      <FormDateTime control={control} name="endsOn" label={t('endsOn')} mode="date" minDate={today()} />
      <FormText control={control} name="reason" label={t('reason')} hint={t('reasonHint')} />
    </>
  );
}
