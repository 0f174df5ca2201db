import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import { isSessionIn, type Span } from './span';

export interface BookingLine extends Pick<Row<'bookings'>, 'status' | 'payMethod' | 'checkedInAt' | 'createdAt'> {
  title: string;
  startsAt: Date;
  roomName: string | null;
  teacherName: string | null;
  passName: string | null;
  /** Both are null for a deleted account. */
  clientId: string | null;
  clientName: string | null;
}

/** The bookings that stand, and those cancelled too late for a return. By session, then in the order they were made. */
export function listBookingLines(db: Database, span: Span, limit: number): Promise<BookingLine[]> {
  return db
    .selectFrom('sessions')
    .innerJoin('bookings', 'bookings.sessionId', 'sessions.id')
    .leftJoin('users', (join) => join.onRef('users.id', '=', 'bookings.userId').on('users.deletedAt', 'is', null))
    .leftJoin('users as teachers', (join) =>
      join.onRef('teachers.id', '=', 'sessions.teacherId').on('teachers.deletedAt', 'is', null),
    )
    .leftJoin('rooms', 'rooms.id', 'sessions.roomId')
    .leftJoin('subscriptions', 'subscriptions.id', 'bookings.subscriptionId')
    .select(['bookings.status', 'bookings.payMethod', 'bookings.checkedInAt', 'bookings.createdAt'])
    .select(['sessions.title', 'sessions.startsAt', 'rooms.name as roomName', 'teachers.displayName as teacherName'])
    .select(['subscriptions.name as passName', 'users.id as clientId', 'users.displayName as clientName'])
    .where(isSessionIn(span))
    .where((eb) => eb.or([eb('bookings.status', '<>', 'cancelled'), eb('bookings.isLateCancellation', '=', true)]))
    .orderBy('sessions.startsAt')
    .orderBy('sessions.id')
    .orderBy('bookings.serialNumber')
    .limit(limit)
    .execute();
}
