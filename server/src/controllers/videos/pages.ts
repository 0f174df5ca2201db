import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { Video } from '@eightcount/contract/schemas/videos';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { listVideoDetails, type VideoDetails } from '../../queries/videos/details';
import type { PageRequest, VideoPicks } from '../../queries/videos/picks';
import { presentVideo } from './present';

type Picker = (page: PageRequest) => VideoPicks;

export function loadRows(context: Context, viewerId: string, query: PageQuery, pick: Picker): Promise<VideoDetails[]> {
  const picks = pick({ viewerId, after: readCursor(query.cursor), limit: query.limit });
  return listVideoDetails(context.db, viewerId, picks, context.clock.now());
}

/** One statement, however long the page. */
export async function loadPage(
  context: Context,
  viewerId: string,
  query: PageQuery,
  pick: Picker,
): Promise<Page<Video>> {
  const rows = await loadRows(context, viewerId, query, pick);
  return toPage(
    rows,
    query.limit,
    (row) => row.listedAt,
    (row) => presentVideo(context, row),
  );
}
