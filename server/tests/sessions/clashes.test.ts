import { aPerson } from '@eightcount/dev/tests/builders/people';
import {
  aRoom,
  aSession,
  aStudio,
  aTeacherAt,
  aWeeklyClass,
  cancelSession,
  editSession,
  invite,
  scheduleOf,
} from '@eightcount/dev/tests/builders/studios';
import { beforeEach, expect, test } from 'vitest';
import { aStudioInMarch, TUESDAY_19 } from './march';

let studio;
let roomId;

beforeEach(async () => {
  studio = await aStudioInMarch();
  roomId = (await aRoom(studio)).id;
});

const inRoom = (localStart, fields = {}) => aSession(studio, { roomId, localStart, ...fields });
const weeklyInRoom = (localStart, fields = {}) => aWeeklyClass(studio, { roomId, localStart, ...fields });
const codesOf = (outcomes) => outcomes.map((outcome) => outcome.reason?.code ?? 'made').sort();

test('a room that is taken in week five refuses a new series, naming the date and the other session', async () => {
  await inRoom('2027-04-20T19:30', { title: 'Ballet Workshop' });

  await expect(weeklyInRoom(TUESDAY_19)).rejects.toMatchObject({
    code: 'room_clash',
    details: { localStart: '2027-04-20T19:30', title: 'Ballet Workshop' },
  });
  expect(await scheduleOf(studio)).toHaveLength(1);
});

test('a room that is taken beyond the first eight weeks refuses a new series too', async () => {
  await inRoom('2027-11-02T19:30');

  await expect(weeklyInRoom(TUESDAY_19)).rejects.toMatchObject({ details: { localStart: '2027-11-02T19:30' } });
});

test('a series holds its room on dates that aren’t made yet', async () => {
  await weeklyInRoom(TUESDAY_19, { title: 'House Foundations' });

  await expect(inRoom('2027-11-02T18:30', { title: 'Party' })).rejects.toMatchObject({
    code: 'room_clash',
    details: { localStart: '2027-11-02T19:00', title: 'House Foundations' },
  });
});

test('a series frees its room after its end date', async () => {
  await weeklyInRoom(TUESDAY_19, { repeatsUntil: '2027-10-26' });

  expect(await inRoom('2027-11-02T19:00')).toMatchObject({ roomId });
});

test('back to back is fine, for a room and for a teacher', async () => {
  const teacherId = studio.owner.id;
  await inRoom(TUESDAY_19, { teacherId, durationMin: 60 });

  await inRoom('2027-03-23T20:00', { teacherId });
  await inRoom('2027-03-23T18:00', { teacherId, durationMin: 60 });

  expect(await scheduleOf(studio)).toHaveLength(3);
});

test('a night that runs past midnight still takes its room', async () => {
  await inRoom('2027-03-22T23:00', { durationMin: 480 });

  await expect(inRoom('2027-03-23T06:45')).rejects.toMatchObject({ code: 'room_clash' });
});

test('sessions without a room or teacher never clash', async () => {
  await aSession(studio, { localStart: TUESDAY_19 });

  expect(await aSession(studio, { localStart: TUESDAY_19 })).toMatchObject({ roomId: null, teacherId: null });
});

test('a cancelled date frees its room', async () => {
  const [first] = await weeklyInRoom(TUESDAY_19);
  await cancelSession(studio, first);

  expect(await inRoom(TUESDAY_19)).toMatchObject({ roomId });
});

test('an edit that runs into the next session is refused', async () => {
  const session = await inRoom(TUESDAY_19, { durationMin: 60 });
  await inRoom('2027-03-23T20:00');

  await expect(editSession(studio, session, { durationMin: 61 })).rejects.toMatchObject({ code: 'room_clash' });
});

test('a series can be put off by a week, onto its own old dates', async () => {
  const [first] = await weeklyInRoom(TUESDAY_19);

  const moved = await editSession(studio, first, { scope: 'following', localStart: '2027-03-30T19:00' });

  expect(moved.startsAt).toBe('2027-03-30T17:00:00.000Z');
});

test('a substitute’s clash at the same studio names the other session', async () => {
  const teacher = await aTeacherAt(studio);
  await aSession(studio, { localStart: '2027-03-23T18:30', teacherId: teacher.id, title: 'Popping' });

  await expect(editSession(studio, await inRoom(TUESDAY_19), { teacherId: teacher.id })).rejects.toMatchObject({
    code: 'teacher_clash',
    details: { title: 'Popping' },
  });
});

test('a clash at another studio says only that the teacher is busy', async () => {
  const teacher = await aTeacherAt(studio);
  const rival = await aStudio();
  await aTeacherAt(rival, { person: teacher });
  await aSession(rival, { localStart: '2027-03-23T18:30', teacherId: teacher.id, isPublic: false });

  const refusal = await inRoom(TUESDAY_19, { teacherId: teacher.id }).catch((error) => error);

  expect([refusal.code, refusal.details]).toEqual(['teacher_busy', { localStart: TUESDAY_19 }]);
});

test('of four requests at once for one room, one gets it', async () => {
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => weeklyInRoom(TUESDAY_19)));

  expect(codesOf(outcomes)).toEqual(['made', 'room_clash', 'room_clash', 'room_clash']);
});

test('of three studios that book one teacher at once, one gets them', async () => {
  const teacher = await aPerson();
  const studios = [studio, await aStudio(), await aStudio()];
  for (const each of studios) await aTeacherAt(each, { person: teacher });

  const outcomes = await Promise.allSettled(
    studios.map((each) => aWeeklyClass(each, { localStart: TUESDAY_19, teacherId: teacher.id })),
  );

  expect(codesOf(outcomes)).toEqual(['made', 'teacher_busy', 'teacher_busy']);
});

test('an id in capitals is still the same room', async () => {
  await inRoom(TUESDAY_19);

  await expect(inRoom(TUESDAY_19, { roomId: roomId.toUpperCase() })).rejects.toMatchObject({ code: 'room_clash' });
});

test('a teacher who hasn’t accepted can’t be given a session', async () => {
  const teacher = await aPerson();
  await invite(studio, teacher.email);

  await expect(inRoom(TUESDAY_19, { teacherId: teacher.id })).rejects.toMatchObject({ code: 'teacher_not_at_studio' });
});

test('another studio’s room is refused', async () => {
  await expect(aSession(await aStudio(), { localStart: TUESDAY_19, roomId })).rejects.toMatchObject({
    code: 'room_not_at_studio',
  });
});
