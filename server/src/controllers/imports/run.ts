import type { ImportResult } from '@eightcount/contract/schemas/imports';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import { translator, type Translate } from '../../locales';
import type { StudioRow } from '../../queries/studios/studios';
import { getUser } from '../../queries/users/users';
import { withLockedStudio } from '../studios/lock';
import { enforceRateLimit } from '../system/rateLimit';
import type { Problem } from './reading/problems';

export interface ImportRequest {
  studioId: string;
  file: Buffer;
  isPreview: boolean;
}

type Work<Row> = (tx: Transaction, studio: StudioRow, t: Translate) => Promise<{ rows: Row[]; problems: Problem[] }>;

const IMPORTS_BY_STUDIO = { name: 'imports-by-studio', maxHits: 300, windowSec: 60 * 60 };

/** Rolls the transaction back, and carries its result out. */
class Unsaved<Row> extends Error {
  constructor(readonly result: ImportResult<Row>) {
    super('import not saved');
  }
}

/** A preview is the real import, rolled back. So it meets every rule that confirming will. */
export async function runImport<Row>(
  context: Context,
  { studioId, isPreview }: ImportRequest,
  work: Work<Row>,
): Promise<ImportResult<Row>> {
  await enforceRateLimit(context, IMPORTS_BY_STUDIO, studioId);

  try {
    return await withLockedStudio(context, studioId, async (tx, studio) => {
      const t = translator((await getUser(tx.db, studio.ownerId)).language, 'imports');
      const { rows, problems } = await work(tx, studio, t);
      if (!isPreview && problems.length === 0) return { isSaved: true, rows, problems: [] };

      const worded = problems.map(({ line, code, values }) => ({ line, code, message: t(`problems.${code}`, values) }));
      throw new Unsaved({ isSaved: false, rows, problems: worded.sort((a, b) => a.line - b.line) });
    });
  } catch (error) {
    if (error instanceof Unsaved) return error.result;
    throw error;
  }
}
