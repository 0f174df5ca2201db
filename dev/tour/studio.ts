import { importRoutes } from '@eightcount/contract/routes/imports';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { toWallClock } from '@eightcount/server/src/core/time';
import { addMinutes } from 'date-fns';
import { formWith } from '../apiClient';
import { drawPortrait } from '../art/pictures';
import { TEACHERS } from '../demo/cast';
import { clientsCsv, timetableCsv } from './files';
import { TIMEZONE, type Cast, type Undo } from './tour';

export interface TouredStudio {
  /** A free session whose door is open. */
  soonId: string;
  /** The first date of a paid series, with one spot. */
  weeklyId: string;
  undo: Undo;
}

export const A_SESSION = {
  title: 'House Tour',
  styleId: 'house',
  level: 'open',
  kind: 'class',
  durationMin: 60,
  capacity: 10,
  priceCents: 0,
  isPublic: true,
  repeatsWeekly: false,
} as const;

export async function tourStudio({ owner, teacher, guest, studioId }: Cast): Promise<TouredStudio> {
  const params = { id: studioId };
  await owner.call(studioRoutes.get, { params });
  await owner.call(studioRoutes.owned);
  await owner.call(studioRoutes.currencies, { query: { language: 'de' } });
  await owner.call(studioRoutes.update, { params, body: { bio: 'Two rooms', cancelWindowHours: 12 } });
  await owner.send(studioRoutes.setPicture, { params }, formWith(await drawPortrait(TEACHERS.jun.look)));

  const mark = teacher.user.id.slice(0, 8);
  const { id: roomId } = await owner.call(studioRoutes.addRoom, { params, body: { name: `Room ${mark}` } });
  await owner.call(studioRoutes.renameRoom, { params: { ...params, roomId }, body: { name: `Loft ${mark}` } });
  await owner.call(studioRoutes.rooms, { params });

  const { id: invitationId } = await owner.call(studioRoutes.invite, { params, body: { email: teacher.user.email } });
  const unwanted = await owner.call(studioRoutes.invite, { params, body: { email: guest.user.email } });
  await teacher.call(studioRoutes.invitations);
  await teacher.call(studioRoutes.acceptInvitation, { params: { id: invitationId } });
  await guest.call(studioRoutes.declineInvitation, { params: { id: unwanted.id } });
  await owner.call(studioRoutes.setTeacherRights, { params: { ...params, invitationId }, body: { canCheckIn: true } });
  await owner.call(studioRoutes.teachers, { params });

  const soon = toWallClock(addMinutes(new Date(), 30), TIMEZONE);
  const dayIn = (days: number): string => addLocalDays(soon.slice(0, 10), days);
  const body = { ...A_SESSION, roomId, teacherId: teacher.user.id, localStart: soon };
  const single = await owner.call(sessionRoutes.create, { params, body });
  const series = await owner.call(sessionRoutes.create, {
    params,
    body: { ...body, localStart: `${dayIn(2)}T18:00`, capacity: 1, priceCents: 1500, repeatsWeekly: true },
  });
  const weekly = { id: String(series.items[0]?.id) };

  await owner.call(sessionRoutes.get, { params: weekly });
  await owner.call(sessionRoutes.update, {
    params: weekly,
    body: { scope: 'following', localStart: `${dayIn(2)}T19:00`, note: 'An hour later' },
  });
  await owner.call(sessionRoutes.setSeriesEnd, { params: weekly, body: { repeatsUntil: dayIn(70) } });
  await owner.call(sessionRoutes.seriesEnd, { params: weekly });
  await owner.call(sessionRoutes.cancellationImpact, { params: weekly, query: { scope: 'following' } });
  await owner.call(sessionRoutes.schedule, { params, query: { firstDay: dayIn(0), lastDay: dayIn(6) } });
  await teacher.call(sessionRoutes.teaching, { query: {} });

  const holiday = { firstDay: dayIn(30), lastDay: dayIn(31) };
  await owner.call(sessionRoutes.closureImpact, { params, query: holiday });
  const { id: closureId } = await owner.call(sessionRoutes.close, { params, body: { ...holiday, note: 'Holiday' } });
  await owner.call(sessionRoutes.closures, { params });
  await owner.send(importRoutes.timetable, { params }, timetableCsv(3, mark));
  await owner.send(importRoutes.clients, { params }, clientsCsv(20, mark));

  async function undo(): Promise<void> {
    await owner.call(sessionRoutes.cancel, { params: weekly, body: { scope: 'following', note: 'Sorry' } });
    await owner.call(sessionRoutes.reopen, { params: { ...params, closureId } });
    await owner.call(studioRoutes.removeTeacher, { params: { ...params, invitationId } });
    await owner.call(studioRoutes.removeRoom, { params: { ...params, roomId } });
    await owner.call(studioRoutes.removePicture, { params });
  }

  return { soonId: String(single.items[0]?.id), weeklyId: weekly.id, undo };
}
