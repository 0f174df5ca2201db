import { newClientPass, type NewClientPass } from '@eightcount/contract/schemas/clients';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/layout/FormScreen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useClient, useGrantToClient } from '../../hooks/clients';
import type { ScreenProps } from '../../routes/params';
import { blankGrant, GrantFields } from './GrantFields';

export function GrantToClientScreen({ navigation, route }: ScreenProps<'GrantToClient'>): ReactNode {
  const { studioId, userId } = route.params;
  const { t } = useTranslation('clients', { keyPrefix: 'grant' });
  const form = useSchemaForm(newClientPass, blankGrant());
  const client = useClient(studioId, userId).data;
  const grant = useGrantToClient(studioId, userId);

  async function save(pass: NewClientPass): Promise<void> {
    await grant.mutateAsync(pass);
    showToast({ title: t('granted') });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('title')} form={form} submitLabel={t('submit')} onSubmit={save}>
      <MenuGroup>
        {client && (
          <InfoRow leading={<Avatar name={client.displayName} url={client.avatarUrl} />} label={client.displayName} />
        )}
      </MenuGroup>
      <FormProvider {...form}>
        <GrantFields studioId={studioId} />
      </FormProvider>
    </FormScreen>
  );
}
