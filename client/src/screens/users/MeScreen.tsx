import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { Badge } from '../../components/text/Badge';
import { Icon } from '../../components/text/Icon';
import { Text } from '../../components/text/Text';
import { useOfferedGrants } from '../../hooks/clients';
import { useUnreadCount } from '../../hooks/notifications';
import { useOpenInvitations, useOwnedStudios } from '../../hooks/studios';
import { useMe } from '../../hooks/users';

/** How many things wait behind a row. */
function Waiting({ count = 0 }: { count?: number }): ReactNode {
  return count > 0 && <Badge tone="accent" label={count > 99 ? '99+' : String(count)} />;
}

export function MeScreen(): ReactNode {
  const { t } = useTranslation('users');
  const { navigate } = useNavigation();
  const me = useMe();
  const studios = useOwnedStudios().data?.items ?? [];
  const unread = useUnreadCount();
  const grants = useOfferedGrants().data?.items;
  const invitations = useOpenInvitations();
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

      <MenuGroup title={t('me.dancing')}>
        <LinkRow icon="chart-bar" label={t('me.progress')} onPress={() => navigate('Progress')} />
        <LinkRow
          icon="card-account-details-star-outline"
          label={t('me.subscriptions')}
          trailing={<Waiting count={grants?.length} />}
          onPress={() => navigate('Subscriptions')}
        />
        <LinkRow icon="bookmark-outline" label={t('me.saved')} onPress={() => navigate('Saved')} />
        <LinkRow icon="account-heart-outline" label={t('me.following')} onPress={() => navigate('Following')} />
        <LinkRow
          icon="bell-outline"
          label={t('me.notifications')}
          trailing={<Waiting count={unread} />}
          onPress={() => navigate('Notifications')}
        />
      </MenuGroup>

      <MenuGroup title={t('me.teachingGroup')}>
        <LinkRow
          icon="human-male-board"
          label={t(isTeacher ? 'me.teaching' : 'me.becomeTeacher')}
          trailing={<Waiting count={invitations.length} />}
          onPress={() => navigate('Teaching')}
        />
        {(isTeacher || studios.length > 0) && (
          <LinkRow icon="movie-open-outline" label={t('me.myVideos')} onPress={() => navigate('MyVideos')} />
        )}
      </MenuGroup>

      <MenuGroup title={t('me.dashboard')}>
        {studios.map((studio) => (
          <LinkRow
            key={studio.id}
            leading={<Avatar name={studio.name} url={studio.pictureUrl} size={32} />}
            label={studio.name}
            onPress={() => navigate('Dashboard', { studioId: studio.id })}
          />
        ))}
        <LinkRow icon="storefront-plus-outline" label={t('me.openStudio')} onPress={() => navigate('NewStudio')} />
      </MenuGroup>

      <MenuGroup title={t('me.app')}>
        {me.isModerator && (
          <LinkRow icon="shield-check-outline" label={t('me.reviewQueue')} onPress={() => navigate('ReviewQueue')} />
        )}
        <LinkRow icon="cog-outline" label={t('me.settings')} onPress={() => navigate('Settings')} />
      </MenuGroup>
    </Screen>
  );
}
