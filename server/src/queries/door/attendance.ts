import type { Attendance } from '@eightcount/contract/schemas/door';
import { sql } from 'kysely';
import type { Database } from '../../core/database';

interface AttendanceChange {
  status: Attendance;
  staffId: string | null;
  at: Date;
}

/** Changes the bookings and writes their history in one statement. */
export async function applyAttendance(
  db: Database,
  bookingIds: string[],
  { status, staffId, at }: AttendanceChange,
): Promise<void> {
  await sql`
    with changed as (
      update bookings set status = ${status}, checked_in_at = ${status === 'attended' ? at : null}
      where id = any(${bookingIds})
      returning id, status
    )
    insert into attendance_changes (booking_id, status, staff_id, created_at)
    select id, status, ${staffId}::uuid, ${at}::timestamptz from changed
  `.execute(db);
}

/** The sessions that ended by then and are not yet completed, oldest first. */
export async function listUnclosedSessionIds(db: Database, endedBy: Date): Promise<string[]> {
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('status', '=', sql.lit('scheduled'))
    .where('endsAt', '<=', endedBy)
    .orderBy('endsAt')
    .execute();
  return rows.map((row) => row.id);
}

export async function markCompleted(db: Database, sessionId: string): Promise<void> {
  await db.updateTable('sessions').set({ status: 'completed' }).where('id', '=', sessionId).execute();
}
