import { randomUUID } from 'node:crypto';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { progressRoutes } from '@eightcount/contract/routes/progress';
import { userRoutes } from '@eightcount/contract/routes/users';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { UserChanges } from '@eightcount/contract/schemas/users';
import { fromWallClock, toWallClock } from '@eightcount/server/src/core/time';
import { formWith } from '../apiClient';
import { drawPortrait } from '../art/pictures';
import { TEST_LOGINS } from '../logins';
import { runRecurringJobs, type DevServer } from '../server/devServer';
import { signUp, TIMEZONE, type Account } from './accounts';
import { buyPlan } from './bookings';
import { CROWD, TEACHERS, type TeacherName } from './cast';
import { clipOf } from './clips';
import { comingSessionsOf, fillComingSessions, scheduleOpenFloor, upsetNextWeek } from './comingWeeks';
import { History } from './history';
import { openStudio, scheduleOf, type OpenStudio } from './studios';
import { STUDIOS } from './timetables';
import { postVideo, relinkVideo } from './videos';

export interface Demo {
  logins: Record<keyof typeof TEST_LOGINS, Account>;
  /** Other dancers. */
  crowd: Account[];
  /** The studio of the owner's login. */
  studio: OpenStudio;
  /** Its coming sessions, by start time. "Open Floor" starts within the hour, and its workshop is full. */
  sessions: Session[];
  /** Newest first. The first is the teacher's. */
  videoIds: string[];
}

type Join = (email: string, profile: UserChanges) => Promise<Account>;

const WEEKS_OF_HISTORY = 3;
const TEACHER_NAMES = Object.keys(TEACHERS) as TeacherName[];

async function joinAsTeacher(join: Join, name: TeacherName): Promise<[TeacherName, Account]> {
  const { email, displayName, bio, styles, look } = TEACHERS[name];
  const teacher = await join(email, { displayName, bio, favStyles: styles, roles: ['dancer', 'teacher'] });
  await teacher.send(userRoutes.setPicture, {}, formWith(await drawPortrait(look)));
  return [name, teacher];
}

async function settleIn({ logins: { dancer, teacher }, studio, videoIds }: Demo): Promise<void> {
  for (const { id } of [teacher, studio]) await dancer.call(profileRoutes.follow, { params: { id } });
  for (const videoId of videoIds.slice(1, 3)) {
    await dancer.call(videoRoutes.save, { params: { id: videoId } });
    await dancer.call(progressRoutes.practise, { body: { id: randomUUID(), videoId, seconds: 780 } });
  }
  await dancer.call(progressRoutes.addNote, {
    body: { note: 'The drop finally sits on the beat. Next: relax the shoulders.', rating: 4 },
  });
}

/** Makes the demo through the API, dated from today. The server's worker must be running. */
export async function seedDemo(server: DevServer, url: string): Promise<Demo> {
  await Promise.all(TEACHER_NAMES.map(clipOf));
  const thisMonday = mondayOf(toWallClock(new Date(), TIMEZONE));
  const firstMonday = addLocalDays(thisMonday, -7 * WEEKS_OF_HISTORY);
  server.clock.set(fromWallClock(firstMonday, TIMEZONE));

  const join: Join = (email, profile) => signUp(url, server.mailbox, email, profile);
  const dancer = await join(TEST_LOGINS.dancer, {
    displayName: 'Dana Okafor',
    favStyles: ['house', 'hip-hop', 'popping', 'waacking', 'contemporary'],
  });
  const moderator = await join(TEST_LOGINS.moderator, { displayName: 'Mika Lindqvist' });
  const crowd = await Promise.all(
    CROWD.map((displayName, index) => join(`guest${index}@eightcount.example`, { displayName })),
  );
  const joined = await Promise.all(TEACHER_NAMES.map((name) => joinAsTeacher(join, name)));
  const teachers = Object.fromEntries(joined) as Record<TeacherName, Account>;

  const setting = { teachers, firstMonday, specialDays: [-2, 12].map((days) => addLocalDays(thisMonday, days)) };
  const [ours, ...others] = STUDIOS;
  const studio = await openStudio(ours, { ...setting, owner: await join(ours.owner.email, ours.owner) });
  for (const other of others)
    await openStudio(other, { ...setting, owner: await join(other.owner.email, other.owner) });

  for (const each of [dancer, ...crowd.slice(0, 3)]) await buyPlan(each, studio.packId);
  const history = new History(await scheduleOf(studio), studio.owner, [dancer, ...crowd], server.clock);
  await history.playUntil(fromWallClock(`${addLocalDays(thisMonday, -7)}T09:00`, TIMEZONE));

  // They are posted last week, so that those who booked from them have come to class since.
  const videoIds: string[] = [];
  for (const [index, name] of TEACHER_NAMES.toReversed().entries()) {
    server.clock.advance({ hours: 1 });
    videoIds.unshift(await postVideo(name, teachers[name], crowd.slice(index, 2 * index + 2)));
  }
  await history.playUntil(new Date());
  server.clock.set(null);
  await runRecurringJobs(server);

  await buyPlan(dancer, studio.packId);
  for (const each of crowd.slice(3, 5)) await buyPlan(each, studio.membershipId);
  await scheduleOpenFloor(studio);
  await upsetNextWeek(studio, addLocalDays(thisMonday, 7), [dancer, ...crowd.slice(-3)]);
  await fillComingSessions(studio, dancer, crowd);
  for (const [index, name] of TEACHER_NAMES.entries()) await relinkVideo(teachers[name], String(videoIds[index]));
  await crowd.at(-1)?.call(communityRoutes.report, {
    body: { kind: 'video', targetId: String(videoIds.at(-1)), reason: 'not_dance', note: 'Looks like yoga to me.' },
  });

  const logins = { dancer, moderator, teacher: teachers.theo, owner: studio.owner };
  const demo = { logins, crowd, studio, sessions: await comingSessionsOf(studio), videoIds };
  await settleIn(demo);
  return demo;
}
