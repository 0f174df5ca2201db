import type { NewReport } from '@eightcount/contract/schemas/community';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { inTransaction } from '../../core/transaction';
import { findContent } from '../../queries/community/content';
import { insertReport } from '../../queries/community/reports';
import { enforceRateLimit, type RateLimit } from '../system/rateLimit';
import { lockLivingUser } from '../users/ownUser';

const RATE_LIMIT: RateLimit = { name: 'content-reports', maxHits: 30, windowSec: 60 * 60 };

export async function reportContent(context: Context, reporterId: string, report: NewReport): Promise<void> {
  await enforceRateLimit(context, RATE_LIMIT, reporterId);
  const content = await findContent(context.db, report.targetId);
  if (content?.kind !== report.kind) throw new Refusal('not_found');
  if (content.authorId === reporterId) throw new Refusal('own_content');

  await inTransaction(context, async (tx) => {
    await lockLivingUser(tx, reporterId);
    await insertReport(tx.db, { ...report, reporterId, createdAt: tx.clock.now() });
  });
}
