import type { Database } from '../../core/database';

/** `canCheckIn` is null for someone who doesn't teach there. */
export function getDoorRights(
  db: Database,
  studioId: string,
  userId: string,
): Promise<{ ownerId: string; canCheckIn: boolean | null }> {
  return db
    .selectFrom('studios')
    .leftJoin('studioTeachers', (join) =>
      join.onRef('studioTeachers.studioId', '=', 'studios.id').on('studioTeachers.teacherId', '=', userId),
    )
    .select(['studios.ownerId', 'studioTeachers.canCheckIn'])
    .where('studios.id', '=', studioId)
    .executeTakeFirstOrThrow();
}
