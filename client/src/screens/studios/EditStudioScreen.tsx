import { studioFields, type NewStudio, type Studio } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { useStudio, useUpdateStudio } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { PlaceFields, ProfileFields, RegionFields, WindowField } from './fields';

const PARTS = { profile: ProfileFields, place: PlaceFields, window: WindowField, region: RegionFields };

function EditStudioForm({ navigation, route, studio }: ScreenProps<'EditStudio'> & { studio: Studio }): ReactNode {
  const { t } = useTranslation(['studios', 'common']);
  const { part } = route.params;
  const update = useUpdateStudio(studio.id);
  const form = useSchemaForm(studioFields, studio);
  const Fields = PARTS[part];

  async function save(values: NewStudio): Promise<void> {
    await update.mutateAsync(values);
    showToast({ title: t('common:saved') });
    navigation.goBack();
  }

  return (
    <FormScreen title={t(`details.${part}`)} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <Fields form={form} />
    </FormScreen>
  );
}

export function EditStudioScreen(props: ScreenProps<'EditStudio'>): ReactNode {
  const { t } = useTranslation('studios');
  const { studioId, part } = props.route.params;
  return (
    <LoadedScreen title={t(`details.${part}`)} from={useStudio(studioId)}>
      {(studio) => <EditStudioForm {...props} studio={studio} />}
    </LoadedScreen>
  );
}
