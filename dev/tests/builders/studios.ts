import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import type { NewSession, Session } from '@eightcount/contract/schemas/sessions';
import type { NewStudio } from '@eightcount/contract/schemas/studios';
import { addMinutes } from 'date-fns';
import { aPerson, type TestPerson } from './people';

export async function aStudio({ owner, ...fields }: Partial<NewStudio> & { owner?: TestPerson } = {}) {
  owner ??= await aPerson({ displayName: 'Olga Owner' });
  const studio = await owner.call(studioRoutes.create, {
    body: {
      name: 'Studio Nord',
      address: 'Torstraße 1, Berlin',
      lat: 52.529,
      lng: 13.401,
      timezone: 'Europe/Berlin',
      currency: 'EUR',
      ...fields,
    },
  });
  return { ...studio, owner };
}

export type TestStudio = Awaited<ReturnType<typeof aStudio>>;

type SessionOptions = Partial<NewSession> & { startsInHours?: number };

/** The studio's wall clock some hours from the real now. Swedish dates read like ISO ones. */
export function wallClockIn(hours: number, timeZone: string) {
  return addMinutes(new Date(), hours * 60)
    .toLocaleString('sv', { timeZone })
    .slice(0, 16)
    .replace(' ', 'T');
}

async function schedule(studio: TestStudio, { startsInHours = 48, ...fields }: SessionOptions) {
  const { items } = await studio.owner.call(sessionRoutes.create, {
    params: { id: studio.id },
    body: {
      title: 'House Foundations',
      styleId: 'house',
      level: 'beginner',
      kind: 'class',
      localStart: wallClockIn(startsInHours, studio.timezone),
      durationMin: 60,
      capacity: 10,
      priceCents: 1500,
      isPublic: true,
      repeatsWeekly: false,
      ...fields,
    },
  });
  return items;
}

/** Unless told otherwise: in two days, with 10 spots at 15.00. */
export async function aSession(studio: TestStudio, options: SessionOptions = {}) {
  const [session] = await schedule(studio, options);
  return session as Session;
}

export function aWeeklyClass(studio: TestStudio, options: SessionOptions = {}) {
  return schedule(studio, { ...options, repeatsWeekly: true });
}
