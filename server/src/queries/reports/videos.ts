import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../core/database';
import type { Row } from '../../core/tables';
import type { Paging } from '../pagedBy';
import { bookingCounts, type BookingCounts } from './sessions';

export type VideoScope = { creatorId: string } | { studioId: string };

interface VideoFiguresRow extends Pick<Row<'videos'>, 'id' | 'caption' | 'thumbKey' | 'createdAt'>, BookingCounts {
  creatorName: string;
  dancersPractised: number;
}

/** Names only what the indexes hold, so that no video outside the page is read. */
function videosIn(scope: VideoScope): RawBuilder<unknown> {
  const indexed = sql`videos.id, videos.created_at, videos.status`;
  if ('creatorId' in scope) return sql`select ${indexed} from videos where creator_id = ${scope.creatorId}`;
  return sql`
    select ${indexed} from videos where studio_id = ${scope.studioId}
    union
    select ${indexed} from sessions join videos on videos.session_id = sessions.id
    where sessions.studio_id = ${scope.studioId}
  `;
}

/** Newest first. A video can lead to its teacher's class elsewhere, and a studio sees only its own bookings. */
export async function listVideoFigures(
  db: Database,
  scope: VideoScope,
  { after, limit }: Paging,
): Promise<VideoFiguresRow[]> {
  const { rows } = await sql<VideoFiguresRow>`
    with page as (
      select * from (${videosIn(scope)}) as videos
      where status = 'ready' ${after ? sql`and (created_at, id) < (${after.at}, ${after.id})` : sql``}
      order by created_at desc, id desc limit ${limit}
    )
    select page.id, videos.caption, videos.thumb_key, page.created_at, users.display_name as creator_name, counts.*,
      (select count(distinct user_id)::int from progress_entries where video_id = page.id) as dancers_practised
    from page
    join videos on videos.id = page.id
    join users on users.id = videos.creator_id
    cross join lateral (
      select ${bookingCounts}
      from bookings join sessions on sessions.id = bookings.session_id
      where bookings.video_id = page.id ${'studioId' in scope ? sql`and sessions.studio_id = ${scope.studioId}` : sql``}
    ) as counts
    order by page.created_at desc, page.id desc
  `.execute(db);
  return rows;
}
