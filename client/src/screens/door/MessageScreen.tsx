import { attendeeMessage } from '@eightcount/contract/schemas/door';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useMessageAttendees, useRoster } from '../../hooks/door';
import type { ScreenProps } from '../../routes/params';
import { DoorSummary } from './DoorSummary';
import { attendeesIn } from './rosterLines';

export function MessageScreen({ route: { params }, navigation }: ScreenProps<'MessageAttendees'>): ReactNode {
  const { t } = useTranslation('door');
  const form = useSchemaForm(attendeeMessage, { text: '' });
  const roster = useRoster(params.sessionId).data;
  const send = useMessageAttendees(params.sessionId);

  return (
    <FormScreen
      title={t('message.title')}
      form={form}
      submitLabel={t('message.send')}
      onSubmit={async (message) => {
        const { recipients } = await send.mutateAsync(message);
        showToast({ title: t('message.sent', { count: recipients }) });
        navigation.goBack();
      }}
    >
      {roster && <DoorSummary roster={roster} />}
      <FormText
        control={form.control}
        name="text"
        label={t('message.text')}
        hint={roster && t('message.hint', { count: attendeesIn(roster.items).length })}
        multiline
      />
    </FormScreen>
  );
}
