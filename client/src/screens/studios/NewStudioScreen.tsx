import { DEFAULT_CANCEL_WINDOW_HOURS, studioFields, type NewStudio } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { useOpenStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { PlaceFields, ProfileFields, RegionFields, WindowField } from './fields';

export function NewStudioScreen({ navigation }: ScreenProps<'NewStudio'>): ReactNode {
  const { t } = useTranslation('studios');
  const open = useOpenStudio();
  const form = useSchemaForm(studioFields, {
    name: '',
    bio: '',
    address: '',
    timezone: '',
    currency: '',
    cancelWindowHours: DEFAULT_CANCEL_WINDOW_HOURS,
  });
  const hasCity = useWatch({ control: form.control, name: 'timezone' }) !== '';

  async function save(values: NewStudio): Promise<void> {
    const { id } = await open.mutateAsync(values);
    navigation.replace('Dashboard', { studioId: id });
  }

  return (
    <FormScreen title={t('new.title')} form={form} submitLabel={t('new.submit')} onSubmit={save}>
      <ProfileFields form={form} />
      <PlaceFields isNew form={form} />
      {hasCity && <RegionFields form={form} />}
      <WindowField form={form} />
    </FormScreen>
  );
}
