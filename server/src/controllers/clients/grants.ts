import type { ClientsQuery, NewGrant, WaitingGrant } from '@eightcount/contract/schemas/clients';
import type { Page } from '@eightcount/contract/schemas/common';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { fromWallClock } from '../../core/time';
import { inTransaction, type Transaction } from '../../core/transaction';
import {
  deleteWaitingGrant,
  insertGrants,
  listAccountsAt,
  searchWaitingGrants,
  type GrantRow,
} from '../../queries/clients/grants';
import { findStudio } from '../../queries/studios/studios';
import { notify } from '../notifications/notify';
import { enforceRateLimit } from '../system/rateLimit';
import { presentWaitingGrant } from './present';

const GRANT_LIMIT = { name: 'grant-to-address', maxHits: 100, windowSec: 60 * 60 };

/** The address must have passed the contract's `email` schema, which trims it and folds its case. */
export type Grant = Omit<NewGrant, 'reason'> & { reason?: string; isImported?: boolean };

/** A granted pass works through the whole of its last day, at the studio. */
export function endOfGrant(endsOn: string, timezone: string, now: Date): Date {
  const periodEnd = fromWallClock(`${endsOn}T23:59`, timezone);
  if (periodEnd <= now) throw new Refusal('pass_ends_in_past');
  return periodEnd;
}

/** Leaves passes waiting at e-mail addresses, and tells those who have an account, once each. */
export async function grantPasses(tx: Transaction, studioId: string, grants: Grant[]): Promise<GrantRow[]> {
  const now = tx.clock.now();
  const { timezone } = orNotFound(await findStudio(tx.db, studioId));
  // An import has thousands of rows and few dates, and zone arithmetic is slow.
  const endsByDay = new Map<string, Date>();
  const typed = grants.map(({ endsOn, reason = null, isImported = false, ...grant }) => {
    const periodEnd = endsByDay.get(endsOn) ?? endOfGrant(endsOn, timezone, now);
    endsByDay.set(endsOn, periodEnd);
    return { ...grant, note: reason, isImported, periodEnd };
  });
  const rows = await insertGrants(tx.db, studioId, typed, now);

  const emails = grants.map((grant) => grant.email);
  const accounts = await listAccountsAt(tx.db, emails);
  await notify(
    tx,
    accounts.map(({ id }) => ({ userId: id, kind: 'pass_granted', payload: { studioId } })),
  );
  return rows;
}

export async function grantToAddress(context: Context, studioId: string, grant: NewGrant): Promise<WaitingGrant> {
  const { ownerId, timezone } = orNotFound(await findStudio(context.db, studioId));
  await enforceRateLimit(context, GRANT_LIMIT, ownerId);
  const [row] = await inTransaction(context, (tx) => grantPasses(tx, studioId, [grant]));
  return presentWaitingGrant({ ...orNotFound(row), timezone });
}

export async function listWaitingGrants(
  { db }: Context,
  studioId: string,
  { q, cursor, limit }: ClientsQuery,
): Promise<Page<WaitingGrant>> {
  const grants = await searchWaitingGrants(db, studioId, { q, after: readCursor(cursor), limit: limit + 1 });
  return toPage(grants, limit, (grant) => grant.createdAt, presentWaitingGrant);
}

export async function withdrawGrant({ db }: Context, studioId: string, grantId: string): Promise<void> {
  orNotFound(await deleteWaitingGrant(db, studioId, grantId));
}
