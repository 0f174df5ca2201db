export type NotificationParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
};
