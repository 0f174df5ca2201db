import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useMe } from '../../hooks/users';
import { DancerGroup, OwnerGroup, TeacherGroup } from './roleGroups';

export function MeScreen(): ReactNode {
  const { t } = useTranslation('users');
  const { navigate } = useNavigation();
  const me = useMe();
  const isOwner = me.roles.includes('owner');
  const isTeacher = me.roles.includes('teacher');

  return (
    <Screen isTab title={t('me.title')}>
      <Card
        label={t('me.editProfile')}
        onPress={() => navigate('EditProfile')}
        className="flex-row items-center gap-4 p-4"
      >
        <Avatar name={me.displayName} url={me.avatarUrl} size={64} />
        <View className="flex-1">
          <Text variant="heading">{me.displayName}</Text>
          <Text variant="detail" numberOfLines={1}>
            {me.city || me.email}
          </Text>
        </View>
        <Icon name="pencil-outline" color="ink-faint" />
      </Card>

      {/* Work comes first for those who have some here, since they open it with a queue waiting. */}
      {isOwner && <OwnerGroup />}
      {isTeacher && <TeacherGroup />}
      <DancerGroup />
      {!isTeacher && <TeacherGroup />}
      {!isOwner && <OwnerGroup />}

      <MenuGroup title={t('me.app')}>
        {me.isModerator && (
          <LinkRow icon="shield-check-outline" label={t('me.reviewQueue')} onPress={() => navigate('ReviewQueue')} />
        )}
        <LinkRow icon="cog-outline" label={t('me.settings')} onPress={() => navigate('Settings')} />
      </MenuGroup>
    </Screen>
  );
}
