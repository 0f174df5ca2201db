import { sessionCancellation, type Session, type SessionCancellation } from '@eightcount/contract/schemas/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useCancelSession, useCancellationImpact, useSession } from '../../hooks/sessions';
import type { ScreenProps } from '../../routes/params';
import { ImpactSummary } from './ImpactSummary';
import { ScopeField } from './ScopeField';
import { SessionHeading } from './SessionHeading';
import { useConfirmImpact } from './useConfirmImpact';

function CancelSessionForm({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const navigation = useNavigation();
  // From a date that is cancelled already, only the rest of its series is left to cancel.
  const isScheduled = session.status === 'scheduled';
  const form = useSchemaForm(sessionCancellation, { scope: isScheduled ? 'this' : 'following', note: '' });
  const { control } = form;
  const impact = useCancellationImpact(session.id, useWatch({ control, name: 'scope' }));
  const confirm = useConfirmImpact(impact);
  const cancel = useCancelSession(session.id);

  async function save(values: SessionCancellation): Promise<void> {
    if (!(await confirm())) return;
    await cancel.mutateAsync(values);
    showToast({ title: t('common:cancelled'), detail: session.title });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('cancel.title')} form={form} submitLabel={t('cancel.submit')} onSubmit={save}>
      <SessionHeading session={session} />
      {isScheduled && session.repeatRuleId !== null && (
        <ScopeField control={control} name="scope" hint={t('cancel.followingHint')} />
      )}
      <ImpactSummary from={impact} currency={session.currency} />
      <FormText control={control} name="note" label={t('form.note')} hint={t('cancel.noteHint')} multiline />
    </FormScreen>
  );
}

export function CancelSessionScreen({ route }: ScreenProps<'CancelSession'>): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <LoadedScreen title={t('cancel.title')} from={useSession(route.params.sessionId)}>
      {(session) => <CancelSessionForm session={session} />}
    </LoadedScreen>
  );
}
