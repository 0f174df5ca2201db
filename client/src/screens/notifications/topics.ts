import type { NotificationTopic } from '@eightcount/contract/schemas/notifications';
import type { IconName } from '../../components/text/Icon';

export const TOPIC_ICONS: Record<NotificationTopic, IconName> = {
  reminders: 'alarm',
  waitlist: 'timer-sand',
  changes: 'calendar-alert-outline',
  passes: 'card-account-details-star-outline',
  videos: 'play-circle-outline',
  comments: 'comment-outline',
  teaching: 'human-male-board',
};
