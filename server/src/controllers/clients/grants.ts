import { randomUUID } from 'node:crypto';
import type { ClientsQuery, NewClientPass, NewGrant, WaitingGrant } from '@eightcount/contract/schemas/clients';
import type { Page } from '@eightcount/contract/schemas/common';
import type { Pass } from '@eightcount/contract/schemas/plans';
import type { Context } from '../../core/context';
import { readCursor, toPage } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { fromWallClock } from '../../core/time';
import { inTransaction, type Transaction } from '../../core/transaction';
import {
  deleteWaitingGrant,
  insertGrants,
  listAccountsAt,
  lockGrant,
  searchWaitingGrants,
  type GrantRow,
  type TypedGrant,
} from '../../queries/clients/grants';
import { findStudio, type StudioRow } from '../../queries/studios/studios';
import { notify } from '../notifications/notify';
import { issuePass } from '../plans/lifecycle';
import { enforceRateLimit } from '../system/rateLimit';
import { requireClient } from './clients';
import { getStudioPass } from './passes';
import { presentWaitingGrant } from './present';
import { isSavedAlready } from './repeats';

const GRANT_LIMIT = { name: 'grant-to-address', maxHits: 100, windowSec: 60 * 60 };

/** The address must have passed the contract's `email` schema, which trims it and folds its case. */
export type ImportedPass = Omit<NewGrant, 'id' | 'reason'>;

/** What a waiting grant and a granted pass have in common. */
type GrantColumns = Pick<GrantRow, 'id' | 'studioId' | 'kind' | 'name' | 'credits' | 'note' | 'periodEnd'>;

/** A granted pass works through the whole of its last day, at the studio. */
function endOfGrant(endsOn: string, timezone: string, now: Date): Date {
  const periodEnd = fromWallClock(`${endsOn}T23:59`, timezone);
  if (periodEnd <= now) throw new Refusal('pass_ends_in_past');
  return periodEnd;
}

function columnsOf(request: NewClientPass, studio: StudioRow, now: Date): GrantColumns {
  const { id = randomUUID(), kind, name, credits, endsOn, reason: note } = request;
  return { id, studioId: studio.id, kind, name, credits, note, periodEnd: endOfGrant(endsOn, studio.timezone, now) };
}

/** Leaves passes waiting at e-mail addresses, and tells those who have an account, once each. */
async function leaveAtAddresses(tx: Transaction, studioId: string, grants: TypedGrant[]): Promise<void> {
  await insertGrants(tx.db, studioId, grants, tx.clock.now());

  const emails = grants.map((grant) => grant.email);
  const accounts = await listAccountsAt(tx.db, emails);
  await notify(
    tx,
    accounts.map(({ id }) => ({ userId: id, kind: 'pass_granted', payload: { studioId } })),
  );
}

export function grantImportedPasses(tx: Transaction, studio: StudioRow, passes: ImportedPass[]): Promise<void> {
  const now = tx.clock.now();
  const grants = passes.map(({ endsOn, ...pass }) => ({
    ...pass,
    id: randomUUID(),
    note: null,
    isImported: true,
    periodEnd: endOfGrant(endsOn, studio.timezone, now),
  }));
  return leaveAtAddresses(tx, studio.id, grants);
}

export async function grantToAddress(context: Context, studioId: string, request: NewGrant): Promise<WaitingGrant> {
  const studio = orNotFound(await findStudio(context.db, studioId));
  await enforceRateLimit(context, GRANT_LIMIT, studio.ownerId);
  const { email, clientName } = request;
  const grant = { ...columnsOf(request, studio, context.clock.now()), email, clientName, isImported: false };

  return inTransaction(context, async (tx) => {
    if (!(await isSavedAlready(tx, grant))) await leaveAtAddresses(tx, studioId, [grant]);
    return presentWaitingGrant({ ...orNotFound(await lockGrant(tx.db, grant.id)), timezone: studio.timezone });
  });
}

export function grantToClient(
  context: Context,
  studioId: string,
  userId: string,
  request: NewClientPass,
): Promise<Pass> {
  return inTransaction(context, async (tx) => {
    await requireClient(tx, studioId, userId);
    const studio = orNotFound(await findStudio(tx.db, studioId));
    const pass = { ...columnsOf(request, studio, tx.clock.now()), userId };

    if (!(await isSavedAlready(tx, pass))) {
      await issuePass(tx, { ...pass, source: 'grant' });
      await notify(tx, [{ userId, kind: 'pass_granted', payload: { studioId, subscriptionId: pass.id } }]);
    }
    return getStudioPass(tx, studioId, pass.id);
  });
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
