import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { studioRoutes } from '@eightcount/contract/routes/studios';
import type { NewSession, Session, SessionCancellation, SessionEdit } from '@eightcount/contract/schemas/sessions';
import type { NewStudio } from '@eightcount/contract/schemas/studios';
import { addMinutes } from 'date-fns/addMinutes';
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

export function aRoom(studio: TestStudio, name = 'Main room') {
  return studio.owner.call(studioRoutes.addRoom, { params: { id: studio.id }, body: { name } });
}

export function invite(studio: TestStudio, email: string) {
  return studio.owner.call(studioRoutes.invite, { params: { id: studio.id }, body: { email } });
}

/** A new teacher, or the given `person`, who has accepted the studio's invitation. */
export async function aTeacherAt(
  studio: TestStudio,
  {
    person,
    canCheckIn,
    ...profile
  }: Parameters<typeof aPerson>[0] & { person?: TestPerson; canCheckIn?: boolean } = {},
) {
  person ??= await aPerson({ displayName: 'Theo Teacher', ...profile });
  const invitation = await invite(studio, person.email);
  await person.call(studioRoutes.acceptInvitation, { params: { id: invitation.id } });
  if (canCheckIn) {
    const params = { id: studio.id, invitationId: invitation.id };
    await studio.owner.call(studioRoutes.setTeacherRights, { params, body: { canCheckIn } });
  }
  return Object.assign(person, { invitationId: invitation.id });
}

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

export function editSession(studio: TestStudio, session: Session, body: SessionEdit) {
  return studio.owner.call(sessionRoutes.update, { params: { id: session.id }, body });
}

export function cancelSession(studio: TestStudio, session: Session, body?: SessionCancellation) {
  return studio.owner.call(sessionRoutes.cancel, { params: { id: session.id }, body });
}

/** All of the studio's sessions, cancelled ones too, by start time. */
export async function scheduleOf(studio: TestStudio) {
  const query = { firstDay: '2000-01-01', lastDay: '2099-12-31', limit: 100 };
  return (await studio.owner.call(sessionRoutes.schedule, { params: { id: studio.id }, query })).items;
}
