import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { Screens } from '../params';
import type { NotificationParams } from '../params/notifications';

export const notificationScreens: Screens<NotificationParams> = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};
