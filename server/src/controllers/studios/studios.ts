import type { Page } from '@eightcount/contract/schemas/common';
import type { NewStudio, Studio } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { requireKnownTimezone } from '../../core/time';
import { inTransaction } from '../../core/transaction';
import { findStudio, insertStudio, listStudiosOf } from '../../queries/studios/studios';
import { addRole } from '../users/ownUser';
import { presentStudio } from './present';

export async function openStudio(context: Context, ownerId: string, studio: NewStudio): Promise<Studio> {
  requireKnownTimezone(studio.timezone);
  if (!Intl.supportedValuesOf('currency').includes(studio.currency)) throw new Refusal('unknown_currency');

  return inTransaction(context, async (tx) => {
    await addRole(tx, ownerId, 'owner');
    return presentStudio(tx, await insertStudio(tx.db, { ...studio, ownerId, createdAt: tx.clock.now() }));
  });
}

export async function getStudio(context: Context, studioId: string): Promise<Studio> {
  return presentStudio(context, orNotFound(await findStudio(context.db, studioId)));
}

export async function listOwnedStudios(context: Context, ownerId: string): Promise<Page<Studio>> {
  const studios = await listStudiosOf(context.db, ownerId);
  return wholeList(studios.map((studio) => presentStudio(context, studio)));
}
