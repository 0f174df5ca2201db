import { daysOf } from '@eightcount/contract/rules/passes';
import { planDays, planFields, planKind, type NewPlan, type Plan } from '@eightcount/contract/schemas/plans';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FormMoney, FormNumber, FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { FormCredits, FormKind, USUAL_CREDITS } from '../../components/plans/passFields';
import { useConfirm } from '../../core/confirm';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useRetirePlan, useSavePlan } from '../../hooks/plans';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';

const NEW_PLAN = { kind: 'pack', name: '', credits: USUAL_CREDITS, days: 30 } as const;

/** One box holds the days, whichever kind is chosen. */
const planForm = planFields
  .extend({ kind: planKind, days: planDays })
  .transform(({ kind, days, ...fields }): NewPlan =>
    kind === 'pack' ? { ...fields, kind, validDays: days } : { ...fields, kind, periodDays: days },
  );

function RetireRow({ plan, onRetired }: { plan: Plan; onRetired(): void }): ReactNode {
  const { t } = useTranslation('plans', { keyPrefix: 'manage' });
  const confirm = useConfirm();
  const retire = useRetirePlan(() => {
    showToast({ title: t('retired') });
    onRetired();
  });

  async function ask(): Promise<void> {
    const title = t('retireTitle', { name: plan.name });
    if (await confirm({ title, message: t('retireMessage'), confirmLabel: t('retireConfirm') })) retire.mutate(plan);
  }

  return <LinkRow icon="archive-arrow-down-outline" label={t('retire')} isDestructive onPress={ask} />;
}

function PlanForm({ studioId, currency, plan }: { studioId: string; currency: string; plan?: Plan }): ReactNode {
  const { t } = useTranslation(['plans', 'common']);
  const navigation = useNavigation();
  const form = useSchemaForm(planForm, plan ? { ...plan, days: daysOf(plan) } : NEW_PLAN);
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' });
  const savePlan = useSavePlan(studioId, plan?.id);

  async function save(values: NewPlan): Promise<void> {
    await savePlan.mutateAsync(values);
    showToast({ title: t('common:saved') });
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(plan ? 'manage.editTitle' : 'manage.add')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={save}
    >
      {plan ? (
        <Notice text={t('manage.editNote')} />
      ) : (
        <FormKind control={control} name="kind" hint={t(`field.${kind}Hint`)} />
      )}
      <FormText control={control} name="name" label={t('field.name')} />
      <FormMoney control={control} name="priceCents" label={t('field.price')} currency={currency} />
      <FormNumber
        control={control}
        name="days"
        label={t(kind === 'pack' ? 'field.validDays' : 'field.periodDays')}
        unit={t('field.days')}
      />
      <FormCredits control={control} name="credits" />
      <MenuGroup>{plan && <RetireRow plan={plan} onRetired={navigation.goBack} />}</MenuGroup>
    </FormScreen>
  );
}

export function PlanFormScreen({ route }: ScreenProps<'PlanForm'>): ReactNode {
  const { studioId, plan } = route.params;
  const { t } = useTranslation('plans');
  return (
    <LoadedScreen title={t('manage.title')} from={useStudio(studioId)}>
      {({ currency }) => <PlanForm studioId={studioId} currency={currency} plan={plan} />}
    </LoadedScreen>
  );
}
