import { studioRoutes } from '@eightcount/contract/routes/studios';
import { userRoutes } from '@eightcount/contract/routes/users';
import { bookFree } from '@eightcount/dev/tests/builders/bookings';
import { notificationsOf } from '@eightcount/dev/tests/builders/notifications';
import { aPerson } from '@eightcount/dev/tests/builders/people';
import { mailsTo, setOutages } from '@eightcount/dev/tests/builders/server';
import {
  aSession,
  aStudio,
  aTeacherAt,
  aWeeklyClass,
  invite,
  scheduleOf,
} from '@eightcount/dev/tests/builders/studios';
import { addWeeks } from 'date-fns';
import { beforeEach, expect, test, vi } from 'vitest';
import { AddressRejected } from '../../src/ports/mail';
import { server } from '../support/server';

const ANA = 'ana@example.com';

let studio;

beforeEach(async () => {
  studio = await aStudio({ name: 'Studio Nord' });
});

const teachers = async () => (await studio.owner.call(studioRoutes.teachers, { params: { id: studio.id } })).items;
const invitationsOf = async (person) => (await person.call(studioRoutes.invitations)).items;
const accept = (person, id) => person.call(studioRoutes.acceptInvitation, { params: { id } });
const decline = (person, id) => person.call(studioRoutes.declineInvitation, { params: { id } });
const remove = (at, invitationId) => at.owner.call(studioRoutes.removeTeacher, { params: { id: at.id, invitationId } });

test('a studio invites Ana@Example.com, and she finds it when she signs up as ana@example.com', async () => {
  await invite(studio, ' Ana@Example.com ');

  const ana = await aPerson({ email: ANA });

  expect(await invitationsOf(ana)).toMatchObject([{ status: 'invited', studio: { name: 'Studio Nord' } }]);
});

test('an invitation shows the studio only what it typed, though the address has an account', async () => {
  await aPerson({ email: ANA });

  const reply = await invite(studio, ANA);
  await server.runJobs();

  expect(reply).toEqual({
    id: reply.id,
    studioId: studio.id,
    teacherId: null,
    status: 'invited',
    email: ANA,
    teacher: null,
    canCheckIn: false,
  });
  expect(await teachers()).toEqual([reply]);
});

test('declining hides the invitation from the teacher, and shows the studio nothing', async () => {
  const ana = await aPerson({ email: ANA });
  const invitation = await invite(studio, ANA);

  await decline(ana, invitation.id);

  expect(await invitationsOf(ana)).toEqual([]);
  expect(await teachers()).toEqual([invitation]);
});

test('accepting shows the studio the teacher in place of the address', async () => {
  await aTeacherAt(studio, { displayName: 'Ana' });

  expect(await teachers()).toMatchObject([{ status: 'active', email: null, teacher: { displayName: 'Ana' } }]);
});

test('accepting makes a dancer a teacher', async () => {
  const teacher = await aTeacherAt(studio);

  expect((await teacher.call(userRoutes.me)).roles).toEqual(['dancer', 'teacher']);
});

test('nobody else can accept an invitation', async () => {
  const invitation = await invite(studio, ANA);

  await expect(accept(await aPerson(), invitation.id)).rejects.toMatchObject({ code: 'not_found' });
});

test('inviting an address twice mails it once', async () => {
  await Promise.all([invite(studio, ANA), invite(studio, ANA)]);
  await server.runJobs();

  expect(await mailsTo(ANA)).toMatchObject([{ subject: 'Studio Nord invites you to teach' }]);
});

test('an invitation is mailed in the invitee’s language', async () => {
  await aPerson({ email: ANA, language: 'de' });

  await invite(studio, ANA);
  await server.runJobs();

  expect(await mailsTo(ANA)).toMatchObject([{ subject: 'Studio Nord lädt dich zum Unterrichten ein' }]);
});

test('after a mail outage of two days, the invitee has one mail and one notification', async () => {
  const ana = await aPerson({ email: ANA });
  await setOutages('mail');
  await invite(studio, ANA);
  await server.runJobs();

  server.clock.advance({ days: 2 });
  await setOutages();
  await server.runJobs();

  expect(await mailsTo(ANA)).toHaveLength(1);
  expect(await notificationsOf(ana, 'teacher_invited')).toHaveLength(1);
});

test('an invitation to an address that is rejected for good is not tried again', async () => {
  await invite(studio, ANA);
  const send = vi.spyOn(server.context.mail, 'send').mockRejectedValueOnce(new AddressRejected());
  await server.runJobs();
  send.mockRestore();

  await server.runJobs();

  expect(await mailsTo(ANA)).toEqual([]);
});

test('an owner can’t pester an address by withdrawing and inviting again', async () => {
  server.clock.set('2027-03-20T10:00:00Z');
  for (let round = 0; round < 3; round++) await remove(studio, (await invite(studio, ANA)).id);

  await expect(invite(studio, ANA)).rejects.toMatchObject({ code: 'too_many_invitations' });
});

test('an owner can send 50 invitations a day', async () => {
  server.clock.set('2027-03-20T10:00:00Z');
  for (let count = 0; count < 50; count++) await invite(studio, `teacher${count}@example.com`);

  await expect(invite(studio, ANA)).rejects.toMatchObject({ code: 'too_many_invitations' });
});

test('a removed teacher’s series goes on without a teacher', async () => {
  const teacher = await aTeacherAt(studio);
  await aWeeklyClass(studio, { teacherId: teacher.id });

  await remove(studio, teacher.invitationId);
  server.clock.set(addWeeks(new Date(), 1).toISOString());
  await server.runJobs();

  expect((await scheduleOf(studio)).map(({ teacherId }) => teacherId)).toEqual(Array(9).fill(null));
});

test('when a teacher leaves, the owner and those booked are told', async () => {
  const teacher = await aTeacherAt(studio);
  const dancer = await aPerson();
  await bookFree(dancer, await aSession(studio, { teacherId: teacher.id, priceCents: 0 }));

  await decline(teacher, teacher.invitationId);

  expect(await notificationsOf(studio.owner, 'teacher_left')).toHaveLength(1);
  expect(await notificationsOf(dancer, 'session_changed')).toHaveLength(1);
});

test('removal from one studio leaves a teacher’s sessions at another', async () => {
  const other = await aStudio();
  const teacher = await aTeacherAt(studio, { person: await aTeacherAt(other) });
  await aSession(other, { teacherId: teacher.id });

  await remove(studio, teacher.invitationId);

  expect(await scheduleOf(other)).toMatchObject([{ teacherId: teacher.id }]);
});

test('an owner can’t remove another studio’s teacher', async () => {
  const teacher = await aTeacherAt(studio);

  await expect(remove(await aStudio(), teacher.invitationId)).rejects.toMatchObject({ code: 'not_found' });
});
