import { roomFields, type RoomFields } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '../../components/forms/typed';
import { FormScreen } from '../../components/layout/FormScreen';
import { useSchemaForm } from '../../core/form';
import { useSaveRoom } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';

export function RoomScreen({ navigation, route }: ScreenProps<'Room'>): ReactNode {
  const { t } = useTranslation(['studios', 'common']);
  const { studioId, room } = route.params;
  const saveRoom = useSaveRoom(studioId, room?.id);
  const form = useSchemaForm(roomFields, { name: room?.name ?? '' });

  async function save(values: RoomFields): Promise<void> {
    await saveRoom.mutateAsync(values);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(room ? 'rooms.rename' : 'rooms.add')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={save}
    >
      <FormText control={form.control} name="name" label={t('rooms.name')} autoFocus />
    </FormScreen>
  );
}
