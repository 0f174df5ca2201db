import { newInvitation } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormEmail } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useInviteTeacher, useStudioTeachers } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';

export function InviteTeacherScreen({ navigation, route }: ScreenProps<'InviteTeacher'>): ReactNode {
  const { t } = useTranslation('studios');
  const { studioId } = route.params;
  const known = useStudioTeachers(studioId).data?.items ?? [];
  const invite = useInviteTeacher(studioId);
  const form = useSchemaForm(newInvitation, { email: '' });

  async function save({ email }: { email: string }): Promise<void> {
    const invitation = await invite.mutateAsync({ email });
    const isRepeat = known.some(({ id }) => id === invitation.id);
    showToast({
      type: isRepeat ? 'info' : 'success',
      title: t(isRepeat ? 'invite.repeat' : 'invite.sent'),
      detail: email,
    });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('invite.title')} form={form} submitLabel={t('invite.submit')} onSubmit={save}>
      <FormEmail control={form.control} name="email" label={t('invite.email')} hint={t('invite.hint')} autoFocus />
    </FormScreen>
  );
}
