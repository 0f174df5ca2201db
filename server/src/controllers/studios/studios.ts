import type { Page } from '@eightcount/contract/schemas/common';
import type { NewStudio, OwnStudio, Studio, StudioChanges } from '@eightcount/contract/schemas/studios';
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
import { requireMayPost } from '../community/posting';
import { indexStudio } from '../discover/searchIndex';
import { withStoredPicture } from '../media/pictures';
import { queueFileRemoval } from '../media/removal';
import { addRole } from '../users/ownUser';
import { requireKnownCurrency } from './currencies';
import { withLockedStudio } from './lock';
import { presentOwnStudio, presentStudio } from './present';

const PICTURE_SIZE = { width: 1200, height: 800 };

function requireKnownRegion({ timezone, currency }: StudioChanges): void {
  if (timezone) requireKnownTimezone(timezone);
  if (currency) requireKnownCurrency(currency);
}

export async function openStudio(context: Context, ownerId: string, studio: NewStudio): Promise<OwnStudio> {
  requireKnownRegion(studio);

  return inTransaction(context, async (tx) => {
    await requireMayPost(tx, ownerId);
    await addRole(tx, ownerId, 'owner');
    const opened = await insertStudio(tx.db, { ...studio, ownerId, createdAt: tx.clock.now() });
    await indexStudio(tx, opened);
    return presentOwnStudio(tx, opened);
  });
}

export async function getStudio(context: Context, studioId: string): Promise<Studio> {
  return presentStudio(context, orNotFound(await findStudio(context.db, studioId)));
}

export async function listOwnedStudios(context: Context, ownerId: string): Promise<Page<OwnStudio>> {
  const studios = await listStudiosOf(context.db, ownerId);
  return wholeList(studios.map((studio) => presentOwnStudio(context, studio)));
}

export async function changeStudio(context: Context, studioId: string, changes: StudioChanges): Promise<OwnStudio> {
  requireKnownRegion(changes);

  return withLockedStudio(context, studioId, async (tx, before) => {
    if (Object.keys(changes).length === 0) return presentOwnStudio(tx, before);
    const after = await updateStudio(tx.db, studioId, changes);
    if (after.name !== before.name || after.bio !== before.bio) await requireMayPost(tx, before.ownerId);

    // Times and prices that people have seen would change their meaning.
    const isInNewRegion = after.timezone !== before.timezone || after.currency !== before.currency;
    if (isInNewRegion && (await hasSessionsOrPlans(tx.db, studioId))) throw new Refusal('studio_in_use');

    if (cellOf(after) !== cellOf(before)) await moveSessionsToCell(tx.db, studioId, cellOf(after));
    await indexStudio(tx, after);
    return presentOwnStudio(tx, after);
  });
}

export function setStudioPicture(context: Context, studioId: string, picture: Buffer | null): Promise<OwnStudio> {
  return withStoredPicture(context, picture, PICTURE_SIZE, (outer, pictureKey) =>
    withLockedStudio(outer, studioId, async (tx, studio) => {
      if (pictureKey) await requireMayPost(tx, studio.ownerId);
      await queueFileRemoval(tx, [studio.pictureKey]);
      return presentOwnStudio(tx, await updateStudio(tx.db, studioId, { pictureKey }));
    }),
  );
}
