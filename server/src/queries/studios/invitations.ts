import type { Database } from '../../core/database';
import type { NewRow, Row, RowChanges } from '../../core/tables';
import type { StudioRow } from './studios';

export type InvitationRow = Row<'studioTeachers'>;
export type InvitationWithTeacher = InvitationRow & { displayName: string | null; avatarKey: string | null };
export type InvitationWithStudio = InvitationRow & Pick<StudioRow, 'name' | 'pictureKey' | 'address' | 'lat' | 'lng'>;

export function insertInvitation(db: Database, invitation: NewRow<'studioTeachers'>): Promise<InvitationRow> {
  return db.insertInto('studioTeachers').values(invitation).returningAll().executeTakeFirstOrThrow();
}

export function findInvitation(db: Database, id: string): Promise<InvitationRow | undefined> {
  return db.selectFrom('studioTeachers').selectAll().where('id', '=', id).executeTakeFirst();
}

export async function updateInvitation(db: Database, id: string, changes: RowChanges<'studioTeachers'>): Promise<void> {
  await db.updateTable('studioTeachers').set(changes).where('id', '=', id).execute();
}

export async function deleteInvitation(db: Database, id: string): Promise<void> {
  await db.deleteFrom('studioTeachers').where('id', '=', id).execute();
}

export async function deleteInvitationsOfStudio(db: Database, studioId: string): Promise<void> {
  await db.deleteFrom('studioTeachers').where('studioId', '=', studioId).execute();
}

export function listInvitationsOfStudio(db: Database, studioId: string): Promise<InvitationWithTeacher[]> {
  return db
    .selectFrom('studioTeachers')
    .leftJoin('users', 'users.id', 'studioTeachers.teacherId')
    .selectAll('studioTeachers')
    .select(['users.displayName', 'users.avatarKey'])
    .where('studioTeachers.studioId', '=', studioId)
    .orderBy('users.displayName')
    .orderBy('studioTeachers.email')
    .execute();
}

/** Those that the user accepted, and those that still wait at their address. */
export function listInvitationsOfUser(
  db: Database,
  user: { id: string; email: string | null },
): Promise<InvitationWithStudio[]> {
  return db
    .selectFrom('studioTeachers')
    .innerJoin('studios', 'studios.id', 'studioTeachers.studioId')
    .selectAll('studioTeachers')
    .select(['studios.name', 'studios.pictureKey', 'studios.address', 'studios.lat', 'studios.lng'])
    .where((eb) =>
      eb.or([
        eb('teacherId', '=', user.id),
        eb('email', '=', user.email).and('status', '=', 'invited').and('declinedAt', 'is', null),
      ]),
    )
    .where('studios.closedAt', 'is', null)
    .orderBy('studios.name')
    .execute();
}
