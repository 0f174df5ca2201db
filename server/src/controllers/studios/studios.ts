import type { Page } from '@eightcount/contract/schemas/common';
import type { NewStudio, Studio, StudioChanges } from '@eightcount/contract/schemas/studios';
import type { Context } from '../../core/context';
import { cellOf } from '../../core/mapCells';
import { wholeList } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { requireKnownTimezone } from '../../core/time';
import { inTransaction } from '../../core/transaction';
import { moveSessionsToCell } from '../../queries/sessions/sessions';
import {
  findStudio,
  hasSessionsOrPlans,
  insertStudio,
  listStudiosOf,
  updateStudio,
} from '../../queries/studios/studios';
import { indexStudio } from '../discover/searchIndex';
import { storePicture } from '../media/pictures';
import { queueFileRemoval } from '../media/removal';
import { addRole } from '../users/ownUser';
import { requireKnownCurrency } from './currencies';
import { withLockedStudio } from './lock';
import { presentStudio } from './present';

const PICTURE_SIZE = { width: 1200, height: 800 };

function requireKnownRegion({ timezone, currency }: StudioChanges): void {
  if (timezone) requireKnownTimezone(timezone);
  if (currency) requireKnownCurrency(currency);
}

export async function openStudio(context: Context, ownerId: string, studio: NewStudio): Promise<Studio> {
  requireKnownRegion(studio);

  return inTransaction(context, async (tx) => {
    await addRole(tx, ownerId, 'owner');
    const opened = await insertStudio(tx.db, { ...studio, ownerId, createdAt: tx.clock.now() });
    await indexStudio(tx, opened);
    return presentStudio(tx, opened);
  });
}

export async function getStudio(context: Context, studioId: string): Promise<Studio> {
  return presentStudio(context, orNotFound(await findStudio(context.db, studioId)));
}

export async function listOwnedStudios(context: Context, ownerId: string): Promise<Page<Studio>> {
  const studios = await listStudiosOf(context.db, ownerId);
  return wholeList(studios.map((studio) => presentStudio(context, studio)));
}

export async function changeStudio(context: Context, studioId: string, changes: StudioChanges): Promise<Studio> {
  if (Object.keys(changes).length === 0) return getStudio(context, studioId);
  requireKnownRegion(changes);

  return withLockedStudio(context, studioId, async (tx, before) => {
    const after = await updateStudio(tx.db, studioId, changes);

    // Times and prices that people have seen would change their meaning.
    const isInNewRegion = after.timezone !== before.timezone || after.currency !== before.currency;
    if (isInNewRegion && (await hasSessionsOrPlans(tx.db, studioId))) throw new Refusal('studio_in_use');

    if (cellOf(after) !== cellOf(before)) await moveSessionsToCell(tx.db, studioId, cellOf(after));
    await indexStudio(tx, after);
    return presentStudio(tx, after);
  });
}

export async function setStudioPicture(context: Context, studioId: string, picture: Buffer | null): Promise<Studio> {
  const pictureKey = picture && (await storePicture(context, picture, PICTURE_SIZE));

  return withLockedStudio(context, studioId, async (tx, studio) => {
    await queueFileRemoval(tx, [studio.pictureKey]);
    return presentStudio(tx, await updateStudio(tx.db, studioId, { pictureKey }));
  });
}
