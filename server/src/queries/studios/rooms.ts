import type { Room } from '@eightcount/contract/schemas/studios';
import { sql } from 'kysely';
import type { Database } from '../../core/database';

export function listRoomsOf(db: Database, studioId: string): Promise<Room[]> {
  return db
    .selectFrom('rooms')
    .select(['id', 'name'])
    .where('studioId', '=', studioId)
    .orderBy(sql`lower(name)`)
    .execute();
}

export function findRoomByName(db: Database, studioId: string, name: string): Promise<Room | undefined> {
  return db
    .selectFrom('rooms')
    .select(['id', 'name'])
    .where('studioId', '=', studioId)
    .where(sql`lower(name)`, '=', sql`lower(${name})`)
    .executeTakeFirst();
}

export function insertRoom(db: Database, studioId: string, name: string): Promise<Room> {
  return db.insertInto('rooms').values({ studioId, name }).returning(['id', 'name']).executeTakeFirstOrThrow();
}

export function updateRoom(db: Database, studioId: string, { id, name }: Room): Promise<Room | undefined> {
  return db
    .updateTable('rooms')
    .set({ name })
    .where('studioId', '=', studioId)
    .where('id', '=', id)
    .returning(['id', 'name'])
    .executeTakeFirst();
}

export function deleteRoom(db: Database, studioId: string, id: string): Promise<{ id: string } | undefined> {
  return db
    .deleteFrom('rooms')
    .where('studioId', '=', studioId)
    .where('id', '=', id)
    .returning('id')
    .executeTakeFirst();
}
