import { setImmediate } from 'node:timers/promises';
import type { ImportProblem, ImportResult } from '@eightcount/contract/schemas/imports';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { translator, type Translate } from '../../locales';
import { findStudio, type StudioRow } from '../../queries/studios/studios';
import { getUser } from '../../queries/users/users';
import { withLockedStudio } from '../studios/lock';
import { enforceRateLimit } from '../system/rateLimit';
import type { Problem } from './reading/problems';
import type { Reading } from './reading/rows';

export interface ImportRequest {
  studioId: string;
  file: Buffer;
  isPreview: boolean;
}

type Work<Row> = (tx: Transaction, studio: StudioRow, t: Translate) => Promise<Reading<Row>>;

const IMPORTS_BY_STUDIO = { name: 'imports-by-studio', maxHits: 300, windowSec: 60 * 60 };

/** Rolls the transaction back, and carries out what it found. */
class Unsaved<Row> extends Error {
  constructor(readonly reading: Reading<Row>) {
    super('import not saved');
  }
}

async function word(problems: Problem[], t: Translate): Promise<ImportProblem[]> {
  const worded: ImportProblem[] = [];
  for (const { line, code, values } of problems) {
    worded.push({ line, code, message: t(`problems.${code}`, values) });
    // A column that is wrong in 20,000 rows must not hold up other requests.
    if (worded.length % 200 === 0) await setImmediate();
  }
  return worded.sort((a, b) => a.line - b.line);
}

/** A preview is the real import, rolled back. So it meets every rule that confirming will. */
export async function runImport<Row>(
  context: Context,
  { studioId, isPreview }: ImportRequest,
  work: Work<Row>,
): Promise<ImportResult<Row>> {
  await enforceRateLimit(context, IMPORTS_BY_STUDIO, studioId);
  const { ownerId } = orNotFound(await findStudio(context.db, studioId));
  const t = translator((await getUser(context.db, ownerId)).language, 'imports');

  try {
    return await withLockedStudio(context, studioId, async (tx, studio) => {
      const reading = await work(tx, studio, t);
      if (isPreview || reading.problems.length > 0) throw new Unsaved(reading);
      return { isSaved: true, rows: reading.rows, problems: [] };
    });
  } catch (error) {
    if (!(error instanceof Unsaved)) throw error;
    return { isSaved: false, rows: error.reading.rows, problems: await word(error.reading.problems, t) };
  }
}
