import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import { pagedBy, type Paging } from '../pagedBy';
import { idInPayload, isShownTo } from './shown';

/** Notifications with their reader, and with the present names of what they are about. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
function selectDetails(db: Database) {
  const studioId = sql<string>`coalesce(${idInPayload('studioId')}, sessions.studio_id, subscriptions.studio_id)`;
  return db
    .selectFrom('notifications')
    .innerJoin('users as readers', 'readers.id', 'notifications.userId')
    .leftJoin('users as authors', 'authors.id', 'notifications.authorId')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', idInPayload('sessionId')))
    .leftJoin('users as teachers', 'teachers.id', 'sessions.teacherId')
    .leftJoin('bookings', (join) => join.on('bookings.id', '=', idInPayload('bookingId')))
    .leftJoin('subscriptions', (join) => join.on('subscriptions.id', '=', idInPayload('subscriptionId')))
    .leftJoin('studios', (join) => join.on('studios.id', '=', studioId))
    .selectAll('notifications')
    .select([
      'readers.email',
      'readers.language',
      'authors.displayName as authorName',
      'sessions.title as sessionTitle',
      'sessions.startsAt',
      'teachers.displayName as teacherName',
      'bookings.status as bookingStatus',
      'bookings.payMethod',
      'subscriptions.name as passName',
      'studios.name as studioName',
      'studios.currency',
      sql<string>`coalesce(studios.timezone, readers.timezone)`.as('timezone'),
    ]);
}

export type NotificationDetails = InferResult<ReturnType<typeof selectDetails>>[number];

export function findNotificationDetails(db: Database, id: string): Promise<NotificationDetails | undefined> {
  return selectDetails(db)
    .where('notifications.id', '=', id)
    .where(isShownTo(sql.ref('readers.id')))
    .executeTakeFirst();
}

/** Newest first. */
export function listNotificationDetails(db: Database, userId: string, paging: Paging): Promise<NotificationDetails[]> {
  return selectDetails(db)
    .where('notifications.userId', '=', userId)
    .where(isShownTo(userId))
    .$call(pagedBy('notifications.createdAt', 'notifications.id', 'desc', paging))
    .execute();
}
