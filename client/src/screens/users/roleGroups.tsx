import type { Studio } from '@eightcount/contract/schemas/studios';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/feedback/Loaded';
import { MenuGroup } from '../../components/menus/MenuGroup';
import { LinkRow } from '../../components/menus/rows';
import { Avatar } from '../../components/pictures/Avatar';
import { Badge } from '../../components/text/Badge';
import { useOfferedGrants } from '../../hooks/clients';
import { useUnreadCount } from '../../hooks/notifications';
import { useOpenInvitations, useOwnedStudios } from '../../hooks/studios';
import { useMe } from '../../hooks/users';

/** How many things wait behind a row. */
function Waiting({ count = 0 }: { count?: number }): ReactNode {
  return count > 0 && <Badge tone="accent" label={count > 99 ? '99+' : String(count)} />;
}

export function DancerGroup(): ReactNode {
  const { t } = useTranslation('users');
  const { navigate } = useNavigation();
  const unread = useUnreadCount();
  const grants = useOfferedGrants().data?.items;

  return (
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
  );
}

export function TeacherGroup(): ReactNode {
  const { t } = useTranslation('users');
  const { navigate } = useNavigation();
  const invitations = useOpenInvitations();
  const studios = useOwnedStudios().data?.items ?? [];
  const isTeacher = useMe().roles.includes('teacher');

  return (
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
  );
}

export function OwnerGroup(): ReactNode {
  const { t } = useTranslation('users');
  const { navigate } = useNavigation();
  const owned = useOwnedStudios();
  const isOwner = useMe().roles.includes('owner');

  const renderMenu = (studios: Studio[]): ReactNode => (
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
  );

  // To an owner, a list that hasn't loaded must not look like having no studio.
  if (isOwner) return <Loaded from={owned}>{({ items }) => renderMenu(items)}</Loaded>;
  return renderMenu(owned.data?.items ?? []);
}
