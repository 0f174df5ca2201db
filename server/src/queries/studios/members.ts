import type { Database } from '../../core/database';

export async function hasTeacher(db: Database, studioId: string, teacherId: string): Promise<boolean> {
  const row = await db
    .selectFrom('studioTeachers')
    .select('id')
    .where('studioId', '=', studioId)
    .where('teacherId', '=', teacherId)
    .executeTakeFirst();
  return row !== undefined;
}

export async function hasRoom(db: Database, studioId: string, roomId: string): Promise<boolean> {
  const row = await db
    .selectFrom('rooms')
    .select('id')
    .where('studioId', '=', studioId)
    .where('id', '=', roomId)
    .executeTakeFirst();
  return row !== undefined;
}
