import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';

const count = sql<number>`count(*)::int`.as('count');

export function listHeldPasses(
  db: Database,
  userId: string,
): Promise<(Row<'subscriptions'> & { studioName: string })[]> {
  return db
    .selectFrom('subscriptions')
    .innerJoin('studios', 'studios.id', 'subscriptions.studioId')
    .selectAll('subscriptions')
    .select('studios.name as studioName')
    .where('subscriptions.userId', '=', userId)
    .where('subscriptions.status', '<>', 'ended')
    .orderBy('subscriptions.periodEnd')
    .execute();
}

export async function countOwnVideos(db: Database, userId: string): Promise<number> {
  const videos = db.selectFrom('videos').select(count).where('creatorId', '=', userId).where('status', '<>', 'removed');
  return (await videos.executeTakeFirstOrThrow()).count;
}

export async function countComingAtOthersStudios(db: Database, teacherId: string, now: Date): Promise<number> {
  const sessions = db
    .selectFrom('sessions')
    .innerJoin('studios', 'studios.id', 'sessions.studioId')
    .select(count)
    .where('sessions.teacherId', '=', teacherId)
    .where('sessions.startsAt', '>', now)
    .where('sessions.status', '=', 'scheduled')
    .where('studios.ownerId', '<>', teacherId);
  return (await sessions.executeTakeFirstOrThrow()).count;
}
