import { addLocalDays } from '@eightcount/contract/rules/localDates';
import { MAX_RANGE_DAYS, type DateRange } from '@eightcount/contract/schemas/reports';
import { min } from 'date-fns';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import type { Span } from '../../queries/reports/span';
import { findStudio, type StudioRow } from '../../queries/studios/studios';
import { boundsOf } from '../sessions/dates';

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
  const span = { studioId, ...boundsOf({ firstDay: from, lastDay: to }, studio.timezone) };
  return { studio, span, spanSoFar: { ...span, to: min([span.to, clock.now()]) } };
}
