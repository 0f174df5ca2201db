import type { ProfileSummary } from '@eightcount/contract/schemas/profiles';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import { isVisibleStudio, isVisibleTeacher } from './visible';

export type SummaryRow = Omit<ProfileSummary, 'pictureUrl'> & { pictureKey: string | null };

/** Selects a `SummaryRow` for each teacher that the viewer may see. Callers go on with `and`. */
export function selectTeachers(viewerId: string): RawBuilder<SummaryRow> {
  return sql`
    select id, 'teacher' as kind, display_name as name, avatar_key as picture_key, null as address
    from users where ${isVisibleTeacher(viewerId)}
  `;
}

/** The same for studios. */
function selectStudios(viewerId: string): RawBuilder<SummaryRow> {
  return sql`select id, 'studio' as kind, name, picture_key, address from studios where ${isVisibleStudio(viewerId)}`;
}

export function selectProfile(viewerId: string, id: string | RawBuilder<unknown>): RawBuilder<SummaryRow> {
  return sql`${selectTeachers(viewerId)} and id = ${id} union all ${selectStudios(viewerId)} and id = ${id}`;
}

export async function findProfileSummary(db: Database, viewerId: string, id: string): Promise<SummaryRow | undefined> {
  return (await selectProfile(viewerId, id).execute(db)).rows[0];
}

export async function listStudiosOfTeacher(db: Database, viewerId: string, teacherId: string): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    ${selectStudios(viewerId)} and id = any(array(
      select studio_id from studio_teachers where teacher_id = ${teacherId}
      union all select id from studios where owner_id = ${teacherId}
    ))
    order by name
  `.execute(db);
  return rows;
}

export async function listTeachersOfStudio(db: Database, viewerId: string, studioId: string): Promise<SummaryRow[]> {
  const { rows } = await sql<SummaryRow>`
    ${selectTeachers(viewerId)} and id = any(array(
      select teacher_id from studio_teachers where studio_id = ${studioId}
      union all select owner_id from studios where id = ${studioId}
    ))
    order by name
  `.execute(db);
  return rows;
}
