import type { Page } from '@eightcount/contract/schemas/common';
import type { ScheduleQuery, Session, TeachingQuery } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound } from '../../core/refusal';
import type { SessionDetails } from '../../queries/sessions/details';
import { listSessionsBetween, listSessionsTaughtBy } from '../../queries/sessions/lists';
import { findStudio } from '../../queries/studios/studios';
import { boundsOf } from './dates';
import { presentSession } from './present';

function toSessionPage(context: Context, rows: SessionDetails[], limit: number): Page<Session> {
  return toPage(
    rows,
    limit,
    (row) => row.startsAt,
    (row) => presentSession(context, row),
  );
}

export async function listSchedule(
  context: Context,
  studioId: string,
  { cursor, limit, ...days }: ScheduleQuery,
): Promise<Page<Session>> {
  const { timezone } = orNotFound(await findStudio(context.db, studioId));
  const paging = { after: readCursor(cursor), limit: limit + 1 };
  const rows = await listSessionsBetween(context.db, studioId, boundsOf(days, timezone), paging);
  return toSessionPage(context, rows, limit);
}

export async function listTeaching(
  context: Context,
  userId: string,
  { when, cursor, limit }: TeachingQuery,
): Promise<Page<Session>> {
  const period = { isUpcoming: when === 'upcoming', now: context.clock.now() };
  const rows = await listSessionsTaughtBy(context.db, userId, period, { after: readCursor(cursor), limit: limit + 1 });
  return toSessionPage(context, rows, limit);
}
