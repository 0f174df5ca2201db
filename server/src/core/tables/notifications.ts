import type {
  NotificationKind,
  NotificationPayload,
  NotificationTopic,
} from '@eightcount/contract/schemas/notifications';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    userId: string;
    authorId: string | null;
    kind: NotificationKind;
    payload: NotificationPayload;
    readAt: Date | null;
    createdAt: Date;
  };
  mutedTopics: { userId: string; topic: NotificationTopic };
  pushDevices: { deviceToken: string; tokenId: string };
}
