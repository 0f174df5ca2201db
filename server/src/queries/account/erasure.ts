import type { NotificationKind } from '@eightcount/contract/schemas/notifications';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { USER_REFERENCES } from './references';

// Without their author, these have nothing left to say.
const PERSONAL_KINDS: NotificationKind[] = ['session_message', 'class_video', 'video_comment', 'comment_reply'];

export async function deleteOpenInvitations(db: Database, email: string): Promise<void> {
  await db.deleteFrom('studioTeachers').where('email', '=', email).where('status', '=', 'invited').execute();
}

/** Its name stays, for its dancers' past tickets. A studio may be its owner's home, so the pin is blurred to some km. */
export async function blankStudio(db: Database, id: string): Promise<void> {
  await db
    .updateTable('studios')
    .set({ bio: '', address: '', pictureKey: null, payoutAccountId: null })
    .set({ lat: sql`round(lat::numeric, 1)`, lng: sql`round(lng::numeric, 1)` })
    .where('id', '=', id)
    .execute();
}

export async function eraseFromOthersNotifications(db: Database, authorId: string): Promise<void> {
  await db.deleteFrom('notifications').where('authorId', '=', authorId).where('kind', 'in', PERSONAL_KINDS).execute();
  await db
    .updateTable('notifications')
    .set({ authorId: null, payload: sql`payload - 'note'` })
    .where('authorId', '=', authorId)
    .execute();
}

/** Other people's follows, and their reports and comments, which may name the person. */
export async function deleteRowsAbout(db: Database, userId: string): Promise<void> {
  const videoIds = db.selectFrom('videos').select('id').where('creatorId', '=', userId);
  const commentIds = db.selectFrom('comments').select('id').where('authorId', '=', userId);
  const profileIds = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .unionAll(db.selectFrom('studios').select('id').where('ownerId', '=', userId));

  await db.deleteFrom('follows').where('targetId', 'in', profileIds).execute();
  await db
    .deleteFrom('contentReports')
    .where('targetId', 'in', profileIds.unionAll([videoIds, commentIds]))
    .execute();
  await db.deleteFrom('comments').where('videoId', 'in', videoIds).execute();
}

export async function deleteOwnRows(db: Database, userId: string): Promise<void> {
  for (const { table, column } of USER_REFERENCES.filter(({ atDeletion }) => atDeletion === 'deleted')) {
    await sql`delete from ${sql.table(table)} where ${sql.ref(column)} = ${userId}`.execute(db);
  }
}

/** Nothing says any more whose these comments were, but the notes of their open reports may name the person. */
export async function deleteReportsOnDeletedComments(db: Database): Promise<void> {
  await sql`
    delete from content_reports
    where kind = 'comment' and reviewed_at is null and not exists (select from comments where id = target_id)
  `.execute(db);
}
