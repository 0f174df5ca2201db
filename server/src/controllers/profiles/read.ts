import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { StudioProfile, TeacherProfile } from '@eightcount/contract/schemas/profiles';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound } from '../../core/refusal';
import { countFollowers } from '../../queries/profiles/follows';
import {
  findVisibleStudio,
  findVisibleTeacher,
  listTaughtStyles,
  listTimetable,
  type Timetable,
} from '../../queries/profiles/profiles';
import { findProfileSummary, listStudiosOfTeacher, listTeachersOfStudio } from '../../queries/profiles/summaries';
import { presentSession } from '../sessions/present';
import { presentStudioSummary } from '../studios/present';
import { presentPerson } from '../users/present';
import { presentProfileSummary } from './present';

export async function getTeacherProfile(context: Context, viewerId: string, id: string): Promise<TeacherProfile> {
  const { db, clock } = context;
  const teacher = orNotFound(await findVisibleTeacher(db, viewerId, id));
  const taught = await listTaughtStyles(db, { viewerId, kind: 'teacher', id, now: clock.now() });
  const studios = await listStudiosOfTeacher(db, viewerId, id);

  return {
    ...presentPerson(context, teacher),
    ...(await countFollowers(db, viewerId, id)),
    bio: teacher.bio,
    styleIds: [...new Set([...taught, ...teacher.favStyles])],
    studios: studios.map((studio) => presentProfileSummary(context, studio)),
  };
}

export async function getStudioProfile(context: Context, viewerId: string, id: string): Promise<StudioProfile> {
  const { db, clock } = context;
  const studio = orNotFound(await findVisibleStudio(db, viewerId, id));
  const teachers = await listTeachersOfStudio(db, viewerId, id);

  return {
    ...presentStudioSummary(context, studio),
    ...(await countFollowers(db, viewerId, id)),
    ownerId: studio.ownerId,
    bio: studio.bio,
    styleIds: await listTaughtStyles(db, { viewerId, kind: 'studio', id, now: clock.now() }),
    teachers: teachers.map((teacher) => presentProfileSummary(context, teacher)),
  };
}

export async function listUpcomingSessions(
  context: Context,
  profile: Omit<Timetable, 'now'>,
  { cursor, limit }: PageQuery,
): Promise<Page<Session>> {
  const { db, clock } = context;
  orNotFound(await findProfileSummary(db, profile.viewerId, profile.id));

  const rows = await listTimetable(
    db,
    { ...profile, now: clock.now() },
    { after: readCursor(cursor), limit: limit + 1 },
  );
  return toPage(
    rows,
    limit,
    (row) => row.startsAt,
    (row) => presentSession(context, row),
  );
}
