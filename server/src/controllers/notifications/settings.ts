import type { NotificationSettings, NotificationTopic } from '@eightcount/contract/schemas/notifications';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { lockSignIn, replaceDevice } from '../../queries/notifications/devices';
import { deleteMute, insertMute, listMutes } from '../../queries/notifications/mutes';

export async function getNotificationSettings({ db }: Context, userId: string): Promise<NotificationSettings> {
  return { mutedTopics: (await listMutes(db, [userId])).map((mute) => mute.topic) };
}

export async function setTopicMuted(
  context: Context,
  userId: string,
  topic: NotificationTopic,
  isMuted: boolean,
): Promise<NotificationSettings> {
  if (isMuted) await insertMute(context.db, { userId, topic });
  else await deleteMute(context.db, { userId, topic });
  return getNotificationSettings(context, userId);
}

export function registerDevice(context: Context, tokenId: string, deviceToken: string): Promise<void> {
  return inTransaction(context, async ({ db }) => {
    if (!(await lockSignIn(db, tokenId))) throw new Refusal('signed_out');
    await replaceDevice(db, { tokenId, deviceToken });
  });
}
