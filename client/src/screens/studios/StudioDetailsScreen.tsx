import { studioFields, type NewStudio, type Studio } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { FormScreen } from '../../components/layout/FormScreen';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { Picture } from '../../components/pictures/Picture';
import { Icon } from '../../components/text/Icon';
import { useConfirm } from '../../core/confirm';
import { useSchemaForm } from '../../core/form';
import { showFailure, showToast } from '../../core/toast';
import { useSetStudioPicture, useStudio, useUpdateStudio } from '../../hooks/studios';
import { usePorts } from '../../providers/ports';
import type { ScreenProps } from '../../routes/params';
import { StudioFields } from './StudioFields';

function StudioPicture({ studio: { id, pictureUrl } }: { studio: Studio }): ReactNode {
  const { t } = useTranslation('studios');
  const { library } = usePorts();
  const confirm = useConfirm();
  const setPicture = useSetStudioPicture(id);

  async function pick(): Promise<void> {
    const uri = await library.pickPicture().catch(showFailure);
    if (uri) setPicture.mutate(uri);
  }

  async function askToRemove(): Promise<void> {
    if (await confirm(t('details.removeQuestion', { returnObjects: true }))) setPicture.mutate(null);
  }

  return (
    <View className="gap-2">
      <View className="h-44 items-center justify-center overflow-hidden rounded-2xl bg-panel">
        <Icon name="image-outline" size={48} />
        {pictureUrl ? <Picture url={pictureUrl} /> : null}
      </View>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Button
            kind="outline"
            label={t(pictureUrl ? 'details.changePicture' : 'details.addPicture')}
            isBusy={setPicture.isPending}
            onPress={pick}
          />
        </View>
        {pictureUrl ? (
          <IconButton icon="trash-can-outline" label={t('details.removePicture')} onPress={askToRemove} />
        ) : null}
      </View>
    </View>
  );
}

function StudioDetailsForm({ studio }: { studio: Studio }): ReactNode {
  const { t } = useTranslation(['studios', 'common']);
  const navigation = useNavigation();
  const update = useUpdateStudio(studio.id);
  const form = useSchemaForm(studioFields, studio);

  async function save(values: NewStudio): Promise<void> {
    await update.mutateAsync(values);
    showToast({ title: t('common:saved') });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('details.title')} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <StudioPicture studio={studio} />
      <StudioFields form={form} />
    </FormScreen>
  );
}

export function StudioDetailsScreen({ route }: ScreenProps<'StudioDetails'>): ReactNode {
  const { t } = useTranslation('studios');
  return (
    <LoadedScreen title={t('details.title')} from={useStudio(route.params.studioId)}>
      {(studio) => <StudioDetailsForm studio={studio} />}
    </LoadedScreen>
  );
}
