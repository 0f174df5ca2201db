import type { Page, PageQuery } from '@eightcount/contract/schemas/common';
import type { VideoFigures } from '@eightcount/contract/schemas/reports';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { listVideoFigures, type VideoScope } from '../../queries/reports/videos';
import { presentGlimpse } from '../progress/present';

export async function listVideoInsights(
  context: Context,
  scope: VideoScope,
  { cursor, limit }: PageQuery,
): Promise<Page<VideoFigures>> {
  const rows = await listVideoFigures(context.db, scope, { after: readCursor(cursor), limit: limit + 1 });

  return toPage(
    rows,
    limit,
    (row) => row.createdAt,
    (row) => ({
      ...presentGlimpse(context, row),
      createdAt: row.createdAt.toISOString(),
      creatorName: row.creatorName,
      dancersPractised: row.dancersPractised,
      bookings: row.tickets,
      attended: row.attended,
    }),
  );
}
