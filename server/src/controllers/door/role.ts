import type { DoorRole } from '@eightcount/contract/rules/checkIn';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { getDoorRights } from '../../queries/door/staff';

/** For someone whom the route has already let in as the session's staff. */
export async function doorRoleOf({ db }: Context, staffId: string, studioId: string): Promise<DoorRole> {
  const { ownerId, canCheckIn } = await getDoorRights(db, studioId, staffId);
  if (ownerId === staffId) return 'owner';
  return canCheckIn ? 'teacher_at_door' : 'teacher';
}

export async function requireMayCheckIn(context: Context, staffId: string, studioId: string): Promise<DoorRole> {
  const role = await doorRoleOf(context, staffId, studioId);
  if (role === 'teacher') throw new Refusal('check_in_not_allowed');
  return role;
}
