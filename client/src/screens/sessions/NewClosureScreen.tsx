import { newClosure, type NewClosure } from '@eightcount/contract/schemas/sessions';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateTime } from '../../components/forms/picked';
import { FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useSchemaForm } from '../../core/form';
import { today } from '../../core/wallClock';
import { useCloseForDays, useClosureImpact } from '../../hooks/sessions';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { ImpactSummary } from './ImpactSummary';
import { useConfirmImpact } from './useConfirmImpact';

function NewClosureForm({ studio }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const form = useSchemaForm(newClosure, { firstDay: '', lastDay: '', note: '' });
  const { control } = form;
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] });
  const days = firstDay && lastDay ? { firstDay, lastDay } : null;
  const impact = useClosureImpact(studio.id, days);
  const confirm = useConfirmImpact(impact);
  const close = useCloseForDays(studio.id);
  const earliest = today(studio.utcOffsetMin);

  async function save(values: NewClosure): Promise<void> {
    if (!(await confirm())) return;
    await close.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen title={t('closures.add')} form={form} submitLabel={t('closures.submit')} onSubmit={save}>
      <FormDateTime control={control} name="firstDay" mode="date" label={t('closures.firstDay')} minDate={earliest} />
      <FormDateTime
        control={control}
        name="lastDay"
        mode="date"
        label={t('closures.lastDay')}
        hint={t('closures.explanation')}
        minDate={firstDay || earliest}
      />
      {days && <ImpactSummary from={impact} currency={studio.currency} />}
      <FormText control={control} name="note" label={t('form.note')} hint={t('cancel.noteHint')} multiline />
    </FormScreen>
  );
}

export function NewClosureScreen({ route }: ScreenProps<'NewClosure'>): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <LoadedScreen title={t('closures.add')} from={useStudio(route.params.studioId)}>
      {(studio) => <NewClosureForm studio={studio} />}
    </LoadedScreen>
  );
}
