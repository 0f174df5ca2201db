import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Video } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { listSessionDetails } from '../../queries/sessions/details';
import { listVideoDetails, type VideoDetails } from '../../queries/videos/details';
import type { PageRequest, VideoPicks } from '../../queries/videos/picks';
import { presentSession } from '../sessions/present';
import { presentVideo, type SessionsById } from './present';

type Picker = (page: PageRequest) => VideoPicks;

export function loadRows(context: Context, viewerId: string, query: PageQuery, pick: Picker): Promise<VideoDetails[]> {
  const picks = pick({ viewerId, after: readCursor(query.cursor), limit: query.limit });
  return listVideoDetails(context.db, viewerId, picks, context.clock.now());
}

export async function loadSessions(context: Context, ids: (string | null)[]): Promise<SessionsById> {
  const wanted = ids.filter((id) => id !== null);
  const rows = wanted.length > 0 ? await listSessionDetails(context.db, wanted) : [];
  return new Map(rows.map((row) => [row.id, presentSession(context, row)]));
}

/** Two statements, however long the page: its videos, then the sessions that they offer. */
export async function loadPage(
  context: Context,
  viewerId: string,
  query: PageQuery,
  pick: Picker,
): Promise<Page<Video>> {
  const rows = await loadRows(context, viewerId, query, pick);
  const sessionIds = rows.map((row) => row.offeredSessionId);
  const sessions = await loadSessions(context, sessionIds);
  return toPage(
    rows,
    query.limit,
    (row) => row.listedAt,
    (row) => presentVideo(context, row, sessions),
  );
}
