import type { Database } from '../../core/database';

export async function isKnownVideo(db: Database, id: string): Promise<boolean> {
  return (await db.selectFrom('videos').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}
