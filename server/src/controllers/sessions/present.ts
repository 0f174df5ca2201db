import { spotsLeft } from '@eightcount/contract/rules/spots';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { utcOffsetMin } from '../../core/time';
import type { SessionDetails } from '../../queries/sessions/details';
import { presentStudioSummary } from '../studios/present';
import { presentPerson } from '../users/present';

export function presentSession(context: Context, row: SessionDetails): Session {
  const { studioId, teacherId, teacherName, address, lat, lng } = row;

  return {
    id: row.id,
    studioId,
    teacherId,
    roomId: row.roomId,
    repeatRuleId: row.repeatRuleId,
    title: row.title,
    styleId: row.styleId,
    level: row.level,
    kind: row.kind,
    startsAt: row.startsAt.toISOString(),
    timezone: row.timezone,
    utcOffsetMin: utcOffsetMin(row.timezone, row.startsAt),
    durationMin: row.durationMin,
    capacity: row.capacity,
    spotsLeft: spotsLeft(row.capacity, row.spotsTaken),
    priceCents: row.priceCents,
    currency: row.currency,
    cancelWindowHours: row.cancelWindowHours,
    status: row.status,
    isPublic: row.isPublic,
    isMoved: row.isMoved,
    roomName: row.roomName,
    studio: presentStudioSummary(context, {
      id: studioId,
      name: row.studioName,
      pictureKey: row.studioPictureKey,
      address,
      lat,
      lng,
    }),
    teacher:
      teacherId && teacherName
        ? presentPerson(context, { id: teacherId, displayName: teacherName, avatarKey: row.teacherAvatarKey })
        : null,
  };
}
