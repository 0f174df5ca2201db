import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { anyOf } from '../anyOf';

type Mute = Row<'mutedTopics'>;

export function listMutes(db: Database, userIds: string[]): Promise<Mute[]> {
  return db.selectFrom('mutedTopics').selectAll().where('userId', '=', anyOf(userIds)).execute();
}

export async function insertMute(db: Database, mute: Mute): Promise<void> {
  await db
    .insertInto('mutedTopics')
    .values(mute)
    .onConflict((on) => on.doNothing())
    .execute();
}

export async function deleteMute(db: Database, { userId, topic }: Mute): Promise<void> {
  await db.deleteFrom('mutedTopics').where('userId', '=', userId).where('topic', '=', topic).execute();
}
