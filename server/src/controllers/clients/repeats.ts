import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '../../core/refusal';
import type { Transaction } from '../../core/transaction';
import { lockGrant } from '../../queries/clients/grants';
import { findCreditChange } from '../../queries/plans/credits';
import { lockPass } from '../../queries/plans/passes';
import { lockName } from '../../queries/system/locks';

/** Whether a grant or an adjustment is saved already, as after a lost reply. Refuses an id that saved something else. */
export async function isSavedAlready({ db }: Transaction, columns: { id: string }): Promise<boolean> {
  const { id } = columns;
  await lockName(db, `save:${id}`);

  const saved = (await lockGrant(db, id)) ?? (await lockPass(db, id)) ?? (await findCreditChange(db, id));
  if (saved && !isDeepStrictEqual({ ...saved, ...columns }, saved)) throw new Refusal('saved_differently');
  return saved !== undefined;
}
