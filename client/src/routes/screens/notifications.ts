import type { Screens } from '../params';
import type { NotificationParams } from '../params/notifications';

export const notificationScreens: Partial<Screens<NotificationParams>> = {};
