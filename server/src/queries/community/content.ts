import type { ContentKind } from '@eightcount/contract/schemas/community';
import { sql } from 'kysely';
import type { Database } from '../../core/database';

/** Anything that can be reported, with the person who answers for it. */
export interface ContentRow {
  id: string;
  kind: ContentKind;
  name: string | null;
  text: string;
  pictureKey: string | null;
  videoKey: string | null;
  authorId: string;
  displayName: string;
  avatarKey: string | null;
  postingStoppedAt: Date | null;
}

/** Leaves out what has been removed, closed or deleted. */
export async function listContent(db: Database, ids: string[]): Promise<ContentRow[]> {
  const { rows } = await sql<ContentRow>`
    select content.*, author.display_name, author.avatar_key, author.posting_stopped_at
    from (
      select id, 'video', creator_id, null, caption, thumb_key, storage_key from videos where status = 'ready'
      union all select id, 'comment', author_id, null, text, null, null from comments
      union all select id, 'profile', id, display_name, bio, avatar_key, null from users
      union all select id, 'profile', owner_id, name, bio, picture_key, null from studios where closed_at is null
    ) as content (id, kind, author_id, name, text, picture_key, video_key)
    join users as author on author.id = content.author_id
    where content.id = any(${ids}) and author.deleted_at is null
  `.execute(db);
  return rows;
}

export async function findContent(db: Database, id: string): Promise<ContentRow | undefined> {
  return (await listContent(db, [id]))[0];
}

export function isPersonalProfile({ id, authorId }: ContentRow): boolean {
  return id === authorId;
}
