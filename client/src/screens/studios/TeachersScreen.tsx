import type { Page } from '@eightcount/contract/schemas/common';
import type { StudioTeacher } from '@eightcount/contract/schemas/studios';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Loaded } from '../../components/feedback/Loaded';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { Icon } from '../../components/text/Icon';
import { useStudioTeachers } from '../../hooks/studios';
import type { ScreenProps } from '../../routes/params';
import { TeacherSheet } from './TeacherSheet';

export function TeachersScreen({ navigation, route }: ScreenProps<'Teachers'>): ReactNode {
  const { t } = useTranslation('studios');
  const { studioId } = route.params;
  const teachers = useStudioTeachers(studioId);
  const [openId, setOpenId] = useState<string>();
  const opened = teachers.data?.items.find(({ id }) => id === openId);

  function renderRow({ id, teacher, email, canCheckIn }: StudioTeacher): ReactNode {
    return (
      <LinkRow
        key={id}
        label={teacher?.displayName ?? email ?? ''}
        detail={canCheckIn ? t('teachers.checkIn') : null}
        leading={
          teacher ? (
            <Avatar name={teacher.displayName} url={teacher.avatarUrl} size={40} />
          ) : (
            <View className="w-10 items-center">
              <Icon name="email-outline" />
            </View>
          )
        }
        onPress={() => setOpenId(id)}
      />
    );
  }

  function renderGroups({ items }: Page<StudioTeacher>): ReactNode {
    if (items.length === 0) return <EmptyState icon="human-male-board" text={t('teachers.empty')} />;
    return (
      <>
        <MenuGroup title={t('teachers.active.title')}>
          {items.filter(({ status }) => status === 'active').map(renderRow)}
        </MenuGroup>
        <MenuGroup title={t('teachers.invited.title')} note={t('teachers.invited.note')}>
          {items.filter(({ status }) => status === 'invited').map(renderRow)}
        </MenuGroup>
      </>
    );
  }

  return (
    <Screen
      title={t('teachers.title')}
      onRefresh={teachers.refetch}
      footer={
        <Button
          icon="email-plus-outline"
          label={t('invite.title')}
          onPress={() => navigation.navigate('InviteTeacher', { studioId })}
        />
      }
    >
      <Loaded from={teachers}>{renderGroups}</Loaded>
      {opened && <TeacherSheet studioId={studioId} member={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
