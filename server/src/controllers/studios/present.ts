import type { Invitation, OwnStudio, Studio, StudioSummary, StudioTeacher } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { mediaUrl } from '../../core/mediaLinks';
import { utcOffsetMin } from '../../core/time';
import type { InvitationWithStudio, InvitationWithTeacher } from '../../queries/studios/invitations';
import type { StudioRow } from '../../queries/studios/studios';
import { presentPerson } from '../users/present';

export function presentStudioSummary(
  context: Context,
  {
    id,
    name,
    pictureKey,
    address,
    lat,
    lng,
  }: Pick<StudioRow, 'id' | 'name' | 'pictureKey' | 'address' | 'lat' | 'lng'>,
): StudioSummary {
  return { id, name, pictureUrl: mediaUrl(context, pictureKey), address, lat, lng };
}

export function presentStudio(context: Context, row: StudioRow): Studio {
  return {
    ...presentStudioSummary(context, row),
    ownerId: row.ownerId,
    bio: row.bio,
    timezone: row.timezone,
    utcOffsetMin: utcOffsetMin(row.timezone, context.clock.now()),
    currency: row.currency,
    cancelWindowHours: row.cancelWindowHours,
    createdAt: row.createdAt.toISOString(),
  };
}

export function presentOwnStudio(context: Context, row: StudioRow): OwnStudio {
  return { ...presentStudio(context, row), payoutAccountId: row.payoutAccountId };
}

export function presentStudioTeacher(context: Context, row: InvitationWithTeacher): StudioTeacher {
  const { id, studioId, teacherId, status, displayName, avatarKey, canCheckIn } = row;
  const invitation = { id, studioId, teacherId, status, canCheckIn };
  if (teacherId === null) return { ...invitation, email: row.email, teacher: null };

  const teacher = presentPerson(context, { id: teacherId, displayName: displayName ?? '', avatarKey });
  return { ...invitation, email: null, teacher };
}

export function presentInvitation(context: Context, row: InvitationWithStudio): Invitation {
  const { id, status, canCheckIn } = row;
  return { id, status, canCheckIn, studio: presentStudioSummary(context, { ...row, id: row.studioId }) };
}
