import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { useFormat } from '../../core/format';
import { wallClock } from '../../core/wallClock';
import { useMarkAllRead, useNotifications, useOpenNotification, useUnreadCount } from '../../hooks/notifications';
import type { ScreenProps } from '../../routes/params';
import { NotificationCard } from './NotificationCard';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useTranslation(['notifications', 'common']);
  const format = useFormat();
  const notifications = useNotifications();
  const unread = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const open = useOpenNotification();

  const actions = (
    <>
      {unread > 0 && <IconButton icon="check-all" label={t('markAllRead')} onPress={markAllRead.mutate} />}
      <IconButton
        icon="cog-outline"
        label={t('settings.open')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions} scrolls={false}>
      <PagedList
        from={notifications}
        groupOf={({ createdAt }) => format.dayHeading(wallClock(createdAt))}
        renderItem={(each) => <NotificationCard notification={each} onPress={() => open(each.id, each.link)} />}
        empty={{
          icon: 'bell-outline',
          text: t('empty'),
          action: { label: t('common:findClass'), onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }) },
        }}
      />
    </Screen>
  );
}
