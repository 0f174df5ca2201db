import type { Page } from '@eightcount/contract/schemas/common';
import type { Room, RoomFields } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { deleteRoom, findRoomByName, insertRoom, listRoomsOf, updateRoom } from '../../queries/studios/rooms';
import { withLockedStudio } from './lock';

const MAX_ROOMS = 100;

export async function listRooms({ db }: Context, studioId: string): Promise<Page<Room>> {
  return wholeList(await listRoomsOf(db, studioId));
}

export function addRoom(context: Context, studioId: string, { name }: RoomFields): Promise<Room> {
  return withLockedStudio(context, studioId, async ({ db }) => {
    if (await findRoomByName(db, studioId, name)) throw new Refusal('room_name_taken');
    const rooms = await listRoomsOf(db, studioId);
    if (rooms.length >= MAX_ROOMS) throw new Refusal('too_many_rooms', { limit: MAX_ROOMS });
    return insertRoom(db, studioId, name);
  });
}

export function renameRoom(context: Context, studioId: string, room: Room): Promise<Room> {
  return withLockedStudio(context, studioId, async ({ db }) => {
    const namesake = await findRoomByName(db, studioId, room.name);
    if (namesake && namesake.id !== room.id) throw new Refusal('room_name_taken');
    return orNotFound(await updateRoom(db, studioId, room));
  });
}

export async function removeRoom(context: Context, studioId: string, roomId: string): Promise<void> {
  orNotFound(await withLockedStudio(context, studioId, ({ db }) => deleteRoom(db, studioId, roomId)));
}
