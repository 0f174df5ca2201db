import { randomUUID } from 'node:crypto';
import { communityRoutes } from '@eightcount/contract/routes/community';
import { profileRoutes } from '@eightcount/contract/routes/profiles';
import { progressRoutes } from '@eightcount/contract/routes/progress';
import { sessionRoutes } from '@eightcount/contract/routes/sessions';
import { userRoutes } from '@eightcount/contract/routes/users';
import { videoRoutes } from '@eightcount/contract/routes/videos';
import { addLocalDays, mondayOf } from '@eightcount/contract/rules/localDates';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { UserChanges } from '@eightcount/contract/schemas/users';
import { fromWallClock, toWallClock } from '@eightcount/server/src/core/time';
import { addMinutes, roundToNearestMinutes } from 'date-fns';
import { formWith } from '../apiClient';
import { drawPortrait } from '../art/pictures';
import { TEST_LOGINS } from '../logins';
import { runRecurringJobs, type DevServer } from '../server/devServer';
import { signUp, TIMEZONE, type Account } from './accounts';
import { book, buyPlan, liveThrough, regularsOf } from './bookings';
import { CROWD, TEACHERS, type TeacherName } from './cast';
import { clipOf } from './clips';
import { openStudio, type OpenStudio } from './studios';
import { STUDIOS } from './timetables';
import { postVideo } from './videos';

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

/** So that there is a door to try, whenever the demo is made. */
async function scheduleOpenFloor({ id, owner }: OpenStudio): Promise<void> {
  const soon = roundToNearestMinutes(addMinutes(new Date(), 50), { nearestTo: 15 });
  await owner.call(sessionRoutes.create, {
    params: { id },
    body: {
      title: 'Open Floor',
      styleId: 'house',
      level: 'open',
      kind: 'event',
      localStart: toWallClock(soon, TIMEZONE),
      durationMin: 120,
      capacity: 20,
      priceCents: 500,
      isPublic: true,
      repeatsWeekly: false,
    },
  });
}

async function scheduleOf({ id, owner }: OpenStudio): Promise<Session[]> {
  const query = { firstDay: '2000-01-01', lastDay: '2099-12-31', limit: 100 };
  return (await owner.call(sessionRoutes.schedule, { params: { id }, query })).items;
}

const isComing = (session: Session): boolean => new Date(session.startsAt) > addMinutes(new Date(), 5);
const isPast = (session: Session): boolean => new Date(session.startsAt) < new Date();

async function fillComingSessions(studio: OpenStudio, dancer: Account, crowd: Account[]): Promise<void> {
  const coming = (await scheduleOf(studio)).filter(isComing);
  for (const [number, session] of coming.entries()) {
    const regulars = number < 8 ? regularsOf(crowd, number) : [];
    for (const each of session.kind === 'class' ? regulars : crowd) await book(each, session);
  }
  for (const title of ['Open Floor', 'Afro Sunday']) {
    const session = coming.find((each) => each.title === title);
    if (session) await book(dancer, session);
  }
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

  const setting = { teachers, firstMonday, specialsDay: addLocalDays(thisMonday, 12) };
  const [ours, ...others] = STUDIOS;
  const studio = await openStudio(ours, { ...setting, owner: await join(ours.owner.email, ours.owner) });
  for (const other of others)
    await openStudio(other, { ...setting, owner: await join(other.owner.email, other.owner) });

  for (const each of [dancer, ...crowd.slice(0, 3)]) await buyPlan(each, studio.packId);
  await liveThrough((await scheduleOf(studio)).filter(isPast), studio.owner, [dancer, ...crowd], server.clock);
  await runRecurringJobs(server);

  await buyPlan(dancer, studio.packId);
  for (const each of crowd.slice(3, 5)) await buyPlan(each, studio.membershipId);
  await scheduleOpenFloor(studio);

  const videoIds: string[] = [];
  for (const [index, name] of TEACHER_NAMES.toReversed().entries()) {
    videoIds.unshift(await postVideo(name, teachers[name], crowd.slice(index, index + 3)));
  }
  await fillComingSessions(studio, dancer, crowd);
  await crowd
    .at(-1)
    ?.call(communityRoutes.report, {
      body: {
        kind: 'video',
        targetId: String(videoIds.at(-1)),
        reason: 'not_dance',
        note: 'Looks more like yoga to me.',
      },
    });

  const logins = { dancer, moderator, teacher: teachers.theo, owner: studio.owner };
  const demo = { logins, crowd, studio, sessions: (await scheduleOf(studio)).filter(isComing), videoIds };
  await settleIn(demo);
  return demo;
}
