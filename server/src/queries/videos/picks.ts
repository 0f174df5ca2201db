import type { StyleId } from '@eightcount/contract/schemas/styles';
import type { VideosQuery } from '@eightcount/contract/schemas/videos';
import { sql, type RawBuilder } from 'kysely';
import type { Position } from '../../core/paging';
import { isVisibleTo } from './visible';

// The most that `pageQuery` allows.
const MAX_PAGE_SIZE = 100;

/** A subquery that chooses a page's videos from an index. Details are joined to those few afterwards. */
export type VideoPicks = RawBuilder<{ id: string; at: Date }>;

export interface PageRequest {
  viewerId: string;
  after: Position | undefined;
  limit: number;
}

/**
 * Takes one row more than the page, to tell whether another follows. The inner limit is a literal, since PostgreSQL
 * guesses that a parameter lets a tenth of the table through, and would then plan the statement anew at each call.
 */
function pickNewest(
  { after, limit }: PageRequest,
  fromAndWhere: RawBuilder<unknown>,
  timeColumn = 'videos.createdAt',
  idColumn = 'videos.id',
): VideoPicks {
  const [at, id] = [sql.ref(timeColumn), sql.ref(idColumn)];
  const isOlder = after ? sql`and (${at}, ${id}) < (${after.at}, ${after.id})` : sql``;

  return sql`(
    select * from (
      select ${at} as at, ${id} as id from ${fromAndWhere} ${isOlder}
      order by at desc, id desc limit ${sql.lit(MAX_PAGE_SIZE + 1)}
    ) as longest_page
    order by at desc, id desc limit ${limit + 1}
  )`;
}

function pickVisible(page: PageRequest, conditions: RawBuilder<boolean>[]): VideoPicks {
  return pickNewest(page, sql`videos where ${sql.join([...conditions, isVisibleTo(page.viewerId)], sql` and `)}`);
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

  const tagged = sql`video_styles as tags join videos on videos.id = tags.video_id
    where tags.style_id = chosen.id and ${isVisibleTo(page.viewerId)}`;
  const ofStyle = pickNewest(page, tagged, 'tags.createdAt', 'tags.videoId');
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
  const saved = sql`saves join videos on videos.id = saves.video_id
    where saves.user_id = ${page.viewerId} and ${isVisibleTo(page.viewerId)}`;
  return pickNewest(page, saved, 'saves.createdAt', 'saves.videoId');
}

function isOwnedBy(viewerId: string): RawBuilder<boolean> {
  return sql`(videos.creator_id = ${viewerId} and videos.status <> 'removed')`;
}

export function pickOwn(page: PageRequest): VideoPicks {
  return pickNewest(page, sql`videos where ${isOwnedBy(page.viewerId)}`);
}

export function pickOne(viewerId: string, videoId: string): VideoPicks {
  return sql`(
    select id, created_at as at from videos where id = ${videoId} and (${isOwnedBy(viewerId)} or ${isVisibleTo(viewerId)})
  )`;
}
