import type { ReviewCase } from '@eightcount/contract/schemas/community';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import type { NewRow, Row } from '../../core/tables';
import { pagedBy, type Paging } from '../pagedBy';

const NOTES_SHOWN = 5;

/** The oldest open report on a piece of content, with a summary of them all. */
export type CaseRow = Row<'contentReports'> & Pick<ReviewCase, 'reasons' | 'notes'>;

export async function insertReport(db: Database, report: NewRow<'contentReports'>): Promise<void> {
  await db
    .insertInto('contentReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listOpenCases(db: Database, paging: Paging): Promise<CaseRow[]> {
  const ofSameCase = sql`content_reports where target_id = oldest.target_id and reviewed_at is null`;
  return db
    .selectFrom('contentReports as oldest')
    .selectAll()
    .select([
      sql<CaseRow['reasons']>`(
        select json_agg(tally order by count desc, reason)
        from (select reason, count(*) from ${ofSameCase} group by reason) as tally
      )`.as('reasons'),
      sql<string[]>`array(select note from ${ofSameCase} and note <> '' order by created_at limit ${NOTES_SHOWN})`.as(
        'notes',
      ),
    ])
    .where('reviewedAt', 'is', null)
    .where('id', '=', sql<string>`(select id from ${ofSameCase} order by created_at, id limit 1)`)
    .$call(pagedBy('createdAt', 'id', 'asc', paging))
    .execute();
}

/** False if no report was open. The rows stay to keep the content hidden, but their notes, which name people, go. */
export async function closeReports(db: Database, targetId: string, reviewedAt: Date): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('contentReports')
    .set({ reviewedAt, note: '' })
    .where('targetId', '=', targetId)
    .where('reviewedAt', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
