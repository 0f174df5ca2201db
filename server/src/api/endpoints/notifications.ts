import { notificationRoutes } from '@eightcount/contract/routes/notifications';
import { countOwnUnread, listOwnNotifications, markRead } from '../../controllers/notifications/inbox';
import { getNotificationSettings, registerDevice, setTopicMuted } from '../../controllers/notifications/settings';
import { endpoint } from '../endpoint';

export const notificationEndpoints = [
  endpoint(notificationRoutes.list, (context, { userId, query }) => listOwnNotifications(context, userId, query)),
  endpoint(notificationRoutes.unread, (context, { userId }) => countOwnUnread(context, userId)),
  endpoint(notificationRoutes.markRead, (context, { userId, params }) => markRead(context, userId, params.id)),
  endpoint(notificationRoutes.markAllRead, (context, { userId }) => markRead(context, userId)),
  endpoint(notificationRoutes.settings, (context, { userId }) => getNotificationSettings(context, userId)),
  endpoint(notificationRoutes.setTopic, (context, { userId, params, body }) =>
    setTopicMuted(context, userId, params.topic, body.isMuted),
  ),
  endpoint(notificationRoutes.registerDevice, (context, { tokenId, body }) =>
    registerDevice(context, tokenId, body.deviceToken),
  ),
];
