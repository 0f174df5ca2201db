import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Session } from '@eightcount/contract/schemas/sessions';
import type { OwnVideo, Video, VideoChanges } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { toPage } from '../../core/paging';
import { Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { pickOwn } from '../../queries/videos/picks';
import { updateVideo } from '../../queries/videos/videos';
import { listSessionDetails } from '../../queries/sessions/details';
import { requireMayPost } from '../community/posting';
import { presentSession } from '../sessions/present';
import { lockOwnVideo } from './access';
import { loadRows } from './pages';
import { presentVideo } from './present';
import { getVideo } from './read';
import { requireLinkableSession, tellAttendees } from './sessionLinks';

export async function listOwnVideos(context: Context, userId: string, query: PageQuery): Promise<Page<OwnVideo>> {
  const rows = await loadRows(context, userId, query, pickOwn);
  const linkedIds = rows.flatMap((row) => row.sessionId ?? []);
  const linked = await listSessionDetails(context.db, linkedIds);
  const sessions = new Map<string | null, Session>(linked.map((row) => [row.id, presentSession(context, row)]));
  return toPage(
    rows,
    query.limit,
    (row) => row.listedAt,
    (row) => ({ ...presentVideo(context, row), linkedSession: sessions.get(row.sessionId) ?? null }),
  );
}

export function updateOwnVideo(
  context: Context,
  userId: string,
  videoId: string,
  changes: VideoChanges,
): Promise<Video> {
  return inTransaction(context, async (tx) => {
    const video = await lockOwnVideo(tx, userId, videoId);
    if (video.status === 'removed') throw new Refusal('not_found');
    await requireMayPost(tx, userId);

    const { caption = video.caption, styleIds = video.styleIds, sessionId = video.sessionId } = changes;
    const isNewLink = sessionId !== null && sessionId !== video.sessionId;
    if (isNewLink) await requireLinkableSession(tx, userId, sessionId, video.studioId);

    await updateVideo(tx.db, videoId, { caption, styleIds, sessionId });
    if (isNewLink && video.status === 'ready') await tellAttendees(tx, { ...video, sessionId });
    return getVideo(tx, userId, videoId);
  });
}
