import { creditAdjustment, type CreditAdjustment } from '@eightcount/contract/schemas/clients';
import { creditCount, type Pass } from '@eightcount/contract/schemas/plans';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormChips } from '../../components/forms/picked';
import { FormNumber, FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { PassCard } from '../../components/plans/PassCard';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useAdjustCredits, useClientPass } from '../../hooks/clients';
import type { ScreenProps } from '../../routes/params';

/** The number pad has no minus key, so the sign is picked. */
const adjustmentForm = creditAdjustment
  .omit({ delta: true })
  .extend({ sign: z.literal([1, -1]), credits: creditCount })
  .transform(({ sign, credits, ...rest }): CreditAdjustment => ({ ...rest, delta: sign * credits }));

function AdjustmentForm({ pass, onSaved }: { pass: Pass; onSaved(): void }): ReactNode {
  const { t } = useTranslation(['clients', 'plans', 'common']);
  const form = useSchemaForm(adjustmentForm, { id: randomUUID(), sign: 1, credits: 1, reason: '' });
  const adjust = useAdjustCredits(pass);
  const signs = [
    { value: 1, label: t('adjust.add') },
    { value: -1, label: t('adjust.take') },
  ];

  async function save(adjustment: CreditAdjustment): Promise<void> {
    await adjust.mutateAsync(adjustment);
    showToast({ title: t('adjust.done') });
    onSaved();
  }

  return (
    <FormScreen title={t('adjust.title')} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <PassCard pass={pass} />
      <FormChips control={form.control} name="sign" label={t('adjust.direction')} options={signs} />
      <FormNumber control={form.control} name="credits" label={t('plans:field.credits')} />
      <FormText control={form.control} name="reason" label={t('grant.reason')} hint={t('grant.reasonHint')} />
    </FormScreen>
  );
}

export function AdjustCreditsScreen({ navigation, route }: ScreenProps<'AdjustCredits'>): ReactNode {
  const { t } = useTranslation('clients');
  return (
    <LoadedScreen title={t('adjust.title')} from={useClientPass(route.params.studioId, route.params.passId)}>
      {(pass) => <AdjustmentForm pass={pass} onSaved={navigation.goBack} />}
    </LoadedScreen>
  );
}
