import type { Database } from '../../core/database';

/** A teacher counts as staff only while they still belong to the studio. */
export function findSessionStaff(
  db: Database,
  sessionId: string,
): Promise<{ ownerId: string; teacherId: string | null } | undefined> {
  return db
    .selectFrom('sessions')
    .innerJoin('studios', 'studios.id', 'sessions.studioId')
    .leftJoin('studioTeachers', (join) =>
      join
        .onRef('studioTeachers.studioId', '=', 'studios.id')
        .onRef('studioTeachers.teacherId', '=', 'sessions.teacherId'),
    )
    .select(['studios.ownerId', 'studioTeachers.teacherId'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
}
