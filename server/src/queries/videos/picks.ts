import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { VideosQuery } from '@eightcount/contract/schemas/videos';
import { sql, type RawBuilder } from 'kysely';
import type { Position } from '../../core/paging';
import { isVisibleTo } from './visible';

/** A subquery that chooses a page's videos from an index. Details are joined to those few afterwards. */
export type VideoPicks = RawBuilder<{ id: string; at: Date }>;

export interface PageRequest {
  viewerId: string;
  after: Position | undefined;
  limit: number;
}

/** Ends a query whose last clause is `where`. It takes one row more than the page, to tell whether another follows. */
function newestFirst({ after, limit }: PageRequest, time = 'videos.createdAt', id = 'videos.id'): RawBuilder<unknown> {
  const [timeColumn, idColumn] = [sql.ref(time), sql.ref(id)];
  const isOlder = after ? sql`and (${timeColumn}, ${idColumn}) < (${after.at}, ${after.id})` : sql``;
  return sql`${isOlder} order by ${timeColumn} desc, ${idColumn} desc limit ${limit + 1}`;
}

function pickVisible(page: PageRequest, conditions: RawBuilder<boolean>[]): VideoPicks {
  return sql`(
    select videos.id, videos.created_at as at from videos
    where ${sql.join([...conditions, isVisibleTo(page.viewerId)], sql` and `)} ${newestFirst(page)}
  )`;
}

/** Takes a page from each source and keeps the newest of them all, so the work never grows with the table. */
function mergePages(page: PageRequest, sources: RawBuilder<unknown>, pageOfSource: VideoPicks): VideoPicks {
  return sql`(
    select distinct newest.at, newest.id from ${sources}, lateral ${pageOfSource} as newest
    order by newest.at desc, newest.id desc limit ${page.limit + 1}
  )`;
}

export function pickFromAll(page: PageRequest, styleIds: StyleId[]): VideoPicks {
  if (styleIds.length === 0) return pickVisible(page, []);

  const ofStyle: VideoPicks = sql`(
    select videos.id, tagged.created_at as at
    from video_styles as tagged join videos on videos.id = tagged.video_id
    where tagged.style_id = chosen.id and ${isVisibleTo(page.viewerId)}
    ${newestFirst(page, 'tagged.createdAt', 'tagged.videoId')}
  )`;
  return mergePages(page, sql`unnest(${styleIds}::text[]) as chosen (id)`, ofStyle);
}

export function pickFromFollowed(page: PageRequest, styleIds: StyleId[]): VideoPicks {
  const hasStyle = styleIds.length > 0 ? [sql<boolean>`videos.style_ids && ${styleIds}::text[]`] : [];
  const ofTeacher = pickVisible(page, [sql`videos.creator_id = followed.target_id`, ...hasStyle]);
  const ofStudio = pickVisible(page, [sql`videos.studio_id = followed.target_id`, ...hasStyle]);
  const followed = sql`(select target_id from follows where user_id = ${page.viewerId}) as followed`;
  return mergePages(page, followed, sql`(${ofTeacher} union all ${ofStudio})`);
}

export function pickBelongingTo(page: PageRequest, filter: VideosQuery): VideoPicks {
  const columns = (['creatorId', 'studioId', 'sessionId'] as const).filter((column) => filter[column]);
  return pickVisible(
    page,
    columns.map((column) => sql`${sql.ref(`videos.${column}`)} = ${filter[column]}`),
  );
}

export function pickSaved(page: PageRequest): VideoPicks {
  return sql`(
    select videos.id, saves.created_at as at from saves join videos on videos.id = saves.video_id
    where saves.user_id = ${page.viewerId} and ${isVisibleTo(page.viewerId)}
    ${newestFirst(page, 'saves.createdAt', 'saves.videoId')}
  )`;
}

function isOwnedBy(viewerId: string): RawBuilder<boolean> {
  return sql`(videos.creator_id = ${viewerId} and videos.status <> 'removed')`;
}

export function pickOwn(page: PageRequest): VideoPicks {
  return sql`(select id, created_at as at from videos where ${isOwnedBy(page.viewerId)} ${newestFirst(page)})`;
}

export function pickOne(viewerId: string, videoId: string): VideoPicks {
  return sql`(
    select id, created_at as at from videos where id = ${videoId} and (${isOwnedBy(viewerId)} or ${isVisibleTo(viewerId)})
  )`;
}
