import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { MAX_RANGE_DAYS, type DateRange } from '@eightcount/contract/schemas/reports';
import { min } from 'date-fns';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { fromWallClock } from '../../core/time';
import type { Span } from '../../queries/reports/span';
import { findStudio, type StudioRow } from '../../queries/studios/studios';

export interface ReportScope {
  studio: StudioRow;
  span: Span;
  /** The part of the span that has passed. A session counts as held once it has started. */
  spanSoFar: Span;
}

export async function scopeOf({ db, clock }: Context, studioId: string, { from, to }: DateRange): Promise<ReportScope> {
  if (to < from) throw new Refusal('range_reversed');
  if (to >= addLocalDays(from, MAX_RANGE_DAYS)) throw new Refusal('range_too_long', { days: MAX_RANGE_DAYS });

  const studio = orNotFound(await findStudio(db, studioId));
  const start = fromWallClock(from, studio.timezone);
  const end = fromWallClock(addLocalDays(to, 1), studio.timezone);
  return { studio, span: { studioId, start, end }, spanSoFar: { studioId, start, end: min([end, clock.now()]) } };
}
