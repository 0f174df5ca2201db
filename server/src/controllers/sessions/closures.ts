import type { Page } from '@eightcount/contract/schemas/common';
import type { Closure, DayRange, Impact, NewClosure } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { wholeList } from '../../core/paging';
import { orNotFound, Refusal } from '../../core/refusal';
import { deleteClosure, insertClosure } from '../../queries/sessions/closures';
import { listComingBetween } from '../../queries/sessions/sessions';
import { findStudio, type StudioRow } from '../../queries/studios/studios';
import { withLockedStudio } from '../studios/lock';
import { cancelDates, impactOn } from './cancel';
import { comingClosures, todayAt } from './checks';
import { boundsOf } from './dates';
import { lockSessions } from './lock';

function idsOn({ db, clock }: Context, studio: StudioRow, days: DayRange): Promise<string[]> {
  return listComingBetween(db, studio.id, boundsOf(days, studio.timezone), clock.now());
}

export async function listClosures(context: Context, studioId: string): Promise<Page<Closure>> {
  return wholeList(await comingClosures(context, orNotFound(await findStudio(context.db, studioId))));
}

export async function previewClosure(context: Context, studioId: string, days: DayRange): Promise<Impact> {
  const studio = orNotFound(await findStudio(context.db, studioId));
  return impactOn(context, await idsOn(context, studio, days));
}

export function closeForDays(context: Context, studioId: string, { note, ...days }: NewClosure): Promise<Closure> {
  return withLockedStudio(context, studioId, async (tx, studio) => {
    if (days.lastDay < todayAt(tx, studio)) throw new Refusal('starts_in_past');

    await cancelDates(tx, studio, await lockSessions(tx, await idsOn(tx, studio, days)), note);
    return insertClosure(tx.db, { studioId, ...days });
  });
}

export async function liftClosure({ db }: Context, studioId: string, closureId: string): Promise<void> {
  orNotFound(await deleteClosure(db, studioId, closureId));
}
