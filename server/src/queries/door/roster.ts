import { sql, type InferResult } from 'kysely';
import type { Database } from '../../core/database';
import { isNewcomer } from './newcomers';

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely derives the row's type from this.
function selectRosterRows(db: Database) {
  return db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.sessionId')
    .innerJoin('users', 'users.id', 'bookings.userId')
    .select([
      'bookings.id',
      'bookings.userId',
      'bookings.sessionId',
      'bookings.status',
      'bookings.payMethod',
      'bookings.subscriptionId',
      'bookings.createdAt',
      'bookings.checkedInAt',
      'sessions.studioId',
      'sessions.title',
      'sessions.startsAt',
      'sessions.durationMin',
      'users.displayName',
      'users.avatarKey',
      isNewcomer(sql.ref('sessions.studioId'), sql.ref('sessions.startsAt')).as('isFirstTimer'),
    ]);
}

export type RosterRow = InferResult<ReturnType<typeof selectRosterRows>>[number];

export function listRosterRows(db: Database, sessionId: string): Promise<RosterRow[]> {
  return selectRosterRows(db)
    .where('bookings.sessionId', '=', sessionId)
    .where('bookings.status', '<>', sql.lit('cancelled'))
    .orderBy('bookings.serialNumber')
    .execute();
}

export function findRosterRow(db: Database, bookingId: string): Promise<RosterRow | undefined> {
  return selectRosterRows(db).where('bookings.id', '=', bookingId).executeTakeFirst();
}

export function findRosterRowByToken(db: Database, qrToken: string): Promise<RosterRow | undefined> {
  return selectRosterRows(db).where('bookings.qrToken', '=', qrToken).executeTakeFirst();
}
