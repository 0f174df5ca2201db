import { planRoutes } from '@eightcount/contract/routes/plans';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import { addLocalDays } from '@eightcount/contract/rules/localDates';
import type { NewSession, Session } from '@eightcount/contract/schemas/sessions';
import type { Studio } from '@eightcount/contract/schemas/studios';
import { formWith } from '../apiClient';
import { drawClassPicture } from '../art/pictures';
import { TIMEZONE, type Account } from './accounts';
import { TEACHERS, type TeacherName } from './cast';
import type { DemoStudio } from './timetables';

export interface OpenStudio extends Studio {
  owner: Account;
  packId: string;
  membershipId: string;
}

interface Setting {
  owner: Account;
  teachers: Record<TeacherName, Account>;
  firstMonday: string;
  specialDays: string[];
}

async function hire(owner: Account, studioId: string, teacher: Account): Promise<void> {
  const { id } = await owner.call(studioRoutes.invite, { params: { id: studioId }, body: { email: teacher.email } });
  await teacher.call(studioRoutes.acceptInvitation, { params: { id } });
}

async function fillSchedule(id: string, { rooms, specials, priceCents }: DemoStudio, setting: Setting): Promise<void> {
  const { owner, teachers, firstMonday, specialDays } = setting;
  const schedule = (body: NewSession): Promise<unknown> => owner.call(sessionRoutes.create, { params: { id }, body });

  const names = new Set([...Object.values(rooms).flat(), ...specials].map(([, , , teacher]) => teacher));
  for (const name of names) await hire(owner, id, teachers[name]);

  for (const [name, courses] of Object.entries(rooms)) {
    const room = await owner.call(studioRoutes.addRoom, { params: { id }, body: { name } });
    const weekly = {
      roomId: room.id,
      kind: 'class',
      durationMin: 75,
      capacity: 10,
      priceCents,
      isPublic: true,
      repeatsWeekly: true,
    } as const;

    for (const [title, styleId, level, teacher, weekdays, time] of courses) {
      for (const weekday of weekdays) {
        const localStart = `${addLocalDays(firstMonday, weekday - 1)}T${time}`;
        await schedule({ ...weekly, title, styleId, level, localStart, teacherId: teachers[teacher].id });
      }
    }
  }

  const oneOff = { level: 'open', durationMin: 150, isPublic: true, repeatsWeekly: false } as const;
  for (const [title, styleId, kind, teacher, time, price] of specials) {
    const capacity = kind === 'workshop' ? 6 : 80;
    const special = { ...oneOff, title, styleId, kind, capacity, priceCents: price, teacherId: teachers[teacher].id };
    for (const day of specialDays) await schedule({ ...special, localStart: `${day}T${time}` });
  }
}

/** The first hundred sessions from a day on, which is more than ten weeks. */
export async function scheduleOf({ id, owner }: OpenStudio, firstDay = '2000-01-01'): Promise<Session[]> {
  const query = { firstDay, lastDay: '2099-12-31', limit: 100 };
  return (await owner.call(sessionRoutes.schedule, { params: { id }, query })).items;
}

export async function openStudio(plan: DemoStudio, setting: Setting): Promise<OpenStudio> {
  const { owner } = setting;
  const studio = await owner.call(studioRoutes.create, {
    body: { ...plan.details, timezone: TIMEZONE, currency: 'EUR' },
  });
  const params = { id: studio.id };

  const [middle, left, right] = plan.pictured;
  const picture = await drawClassPicture([TEACHERS[middle].look, TEACHERS[left].look, TEACHERS[right].look]);
  await owner.send(studioRoutes.setPicture, { params }, formWith(picture));
  await fillSchedule(studio.id, plan, setting);

  const pack = await owner.call(planRoutes.create, {
    params,
    body: { kind: 'pack', name: '10-class pack', priceCents: plan.priceCents * 8, credits: 10, validDays: 120 },
  });
  const membership = await owner.call(planRoutes.create, {
    params,
    body: { kind: 'membership', name: 'Unlimited month', priceCents: 9900, credits: null, periodDays: 30 },
  });
  return { ...studio, owner, packId: pack.id, membershipId: membership.id };
}
