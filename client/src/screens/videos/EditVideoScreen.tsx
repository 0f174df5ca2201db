import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormStyles } from '../../components/forms/picked';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { showToast } from '../../core/toast';
import { videoDetails, type VideoDetails } from '../../core/videoDetails';
import { useUpdateVideo } from '../../hooks/videos';
import type { ScreenProps } from '../../routes/params';
import { CaptionField } from './fields/CaptionField';
import { LinkedSessionField } from './fields/LinkedSessionField';

export function EditVideoScreen({ route, navigation }: ScreenProps<'EditVideo'>): ReactNode {
  const { t } = useTranslation(['videos', 'common']);
  const { id, studioId, caption, styleIds, linkedSession } = route.params.video;
  const form = useSchemaForm(videoDetails, { caption, styleIds, linkedSession });
  const update = useUpdateVideo(id);

  async function save({ linkedSession: session, ...fields }: VideoDetails): Promise<void> {
    await update.mutateAsync({ ...fields, sessionId: session?.id ?? null });
    showToast({ title: t('common:saved') });
    navigation.goBack();
  }

  return (
    <FormScreen title={t('mine.edit')} form={form} submitLabel={t('common:save')} onSubmit={save}>
      <CaptionField control={form.control} />
      <FormStyles control={form.control} name="styleIds" label={t('common:styles')} />
      <LinkedSessionField control={form.control} studioId={studioId} />
    </FormScreen>
  );
}
