import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useEditSession, useSession } from '../../hooks/sessions';
import { useStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { OfferFields, RoomField, SubjectFields, TeacherField, TimeFields } from './fields';
import { ScopeField } from './ScopeField';
import { changedFields, fieldsOf, sessionForm, type SessionValues } from './sessionForm';
import { SessionHeading } from './SessionHeading';

function EditSessionForm({ navigation, route, session }: ScreenProps<'EditSession'> & { session: Session }): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const { part } = route.params;
  const studioData = useStudio(session.studioId);
  const edit = useEditSession(session.id);
  const [before] = useState(() => fieldsOf(session));
  const isWeekly = session.repeatRuleId !== null;
  const form = useSchemaForm(sessionForm, { ...before, repeatsWeekly: isWeekly, scope: 'this', note: '' });
  const { control } = form;

  async function save({ scope, note, ...after }: SessionValues): Promise<void> {
    // The teacher is sent even if unchanged, so that a substitute can be kept for the rest of the series.
    const fields = part === 'teacher' ? { teacherId: after.teacherId } : changedFields(before, after);
    await edit.mutateAsync({ ...fields, scope, note });
    showToast({ title: t('common:saved'), detail: after.title });
    navigation.goBack();
  }

  function renderFields(studio: Studio): ReactNode {
    if (part === 'teacher') return <TeacherField control={control} studio={studio} />;
    return part === 'time' ? (
      <>
        <TimeFields control={control} studio={studio} />
        <RoomField control={control} studio={studio} />
      </>
    ) : (
      <>
        <SubjectFields control={control} />
        <OfferFields control={control} studio={studio} />
      </>
    );
  }

  return (
    <FormScreen title={t(`edit.${part}`)} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <SessionHeading session={session} />
      {isWeekly && <ScopeField control={control} name="scope" hint={t(`edit.followingHint.${part}`)} />}
      <Loaded from={studioData}>{renderFields}</Loaded>
      {part !== 'details' && (
        <FormText control={control} name="note" label={t('form.note')} hint={t('edit.announced')} multiline />
      )}
    </FormScreen>
  );
}

export function EditSessionScreen(props: ScreenProps<'EditSession'>): ReactNode {
  const { t } = useTranslation('sessions');
  const { sessionId, part } = props.route.params;
  return (
    <LoadedScreen title={t(`edit.${part}`)} from={useSession(sessionId)}>
      {(session) => <EditSessionForm {...props} session={session} />}
    </LoadedScreen>
  );
}
