import type { Room } from '@eightcount/contract/schemas/studios';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { InfoRow } from '../../components/menus/rows';
import { useConfirm } from '../../core/confirm';
import { useRemoveRoom, useRooms } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';

export function RoomsScreen({ navigation, route }: ScreenProps<'Rooms'>): ReactNode {
  const { t } = useTranslation('studios');
  const confirm = useConfirm();
  const { studioId } = route.params;
  const rooms = useRooms(studioId);
  const remove = useRemoveRoom(studioId);

  async function askToRemove({ id, name }: Room): Promise<void> {
    if (await confirm(t('rooms.removeQuestion', { returnObjects: true, name }))) remove.mutate(id);
  }

  function renderRoom(room: Room): ReactNode {
    const { id, name } = room;
    const actions = (
      <View className="-mr-3 flex-row">
        <IconButton
          icon="pencil-outline"
          label={t('rooms.renameOne', { name })}
          onPress={() => navigation.navigate('Room', { studioId, room })}
        />
        <IconButton icon="trash-can-outline" label={t('rooms.removeOne', { name })} onPress={() => askToRemove(room)} />
      </View>
    );
    return <InfoRow key={id} icon="door" label={name} trailing={actions} />;
  }

  return (
    <Screen
      title={t('rooms.title')}
      onRefresh={rooms.refetch}
      footer={<Button icon="plus" label={t('rooms.add')} onPress={() => navigation.navigate('Room', { studioId })} />}
    >
      <Loaded from={rooms}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="door" text={t('rooms.empty')} />
          ) : (
            <MenuGroup note={t('rooms.note')}>{items.map(renderRoom)}</MenuGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
