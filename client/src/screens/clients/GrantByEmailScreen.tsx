import { newGrant, type NewGrant } from '@eightcount/contract/schemas/clients';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormEmail, FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useGrantToAddress } from '../../hooks/clients';
import type { ScreenProps } from '../../routes/params';
import { blankGrant, GrantFields } from './GrantFields';

export function GrantByEmailScreen({ navigation, route }: ScreenProps<'GrantByEmail'>): ReactNode {
  const { studioId } = route.params;
  const { t } = useTranslation('clients', { keyPrefix: 'grant' });
  const form = useSchemaForm(newGrant, { ...blankGrant(), clientName: '', email: '' });
  const grant = useGrantToAddress(studioId);

  async function save(values: NewGrant): Promise<void> {
    await grant.mutateAsync(values);
    showToast({ title: t('sent', { name: values.clientName }) });
    navigation.popTo('Clients', { studioId, view: 'waiting' });
  }

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')} onSubmit={save}>
      <FormText control={form.control} name="clientName" label={t('clientName')} autoCapitalize="words" />
      <FormEmail control={form.control} name="email" label={t('email')} hint={t('emailHint')} />
      <FormProvider {...form}>
        <GrantFields studioId={studioId} />
      </FormProvider>
    </FormScreen>
  );
}
