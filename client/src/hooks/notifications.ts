import { linkPath } from '@eightcount/contract/links';
import type { Notification, NotificationSettings, NotificationTopic } from '@eightcount/contract/schemas/notifications';
import { useLinkTo } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { notificationService } from '../services/notifications';
import { keyOf, useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

export function useUnreadCount(): number {
  return useData(notificationService.unread, {}).data?.count ?? 0;
}

export function useNotifications(): PagedData<Notification> {
  return usePagedData(notificationService.list, { query: {} });
}

export function useMarkAllRead(): Change {
  return useChange(() => notificationService.markAllRead());
}

/** Gives a function that opens a notification's screen, whether or not the server hears that it was read. */
export function useOpenNotification(): (id: string, link: string) => void {
  const linkTo = useLinkTo();
  const markRead = useChange((id: string) => notificationService.markRead({ params: { id } }), {
    showsOwnFailure: true,
  });

  return (id, link) => {
    markRead.mutate(id);
    try {
      linkTo(link);
    } catch {
      // A newer server may link to a screen that this version lacks.
      linkTo(linkPath('Notifications'));
    }
  };
}

export function useNotificationSettings(): Data<NotificationSettings> {
  return useData(notificationService.settings, {});
}

export function useSetTopicMuted(topic: NotificationTopic): Change<boolean, NotificationSettings> {
  const client = useQueryClient();
  return useChange((isMuted) => notificationService.setTopic({ params: { topic }, body: { isMuted } }), {
    onSuccess: (settings) => client.setQueryData(keyOf(notificationService.settings, {}), settings),
  });
}
