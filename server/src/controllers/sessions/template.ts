import { addLocalWeeks } from '@eightcount/contract/rules/schedule';
import type { Context } from '../../core/context';
import { cellOf } from '../../core/mapCells';
import type { NewRow } from '../../core/tables';
import type { SessionTemplate } from '../../core/tables/sessions';
import type { Slot } from '../../queries/sessions/occupancy';
import type { RepeatRule } from '../../queries/sessions/series';
import type { StudioRow } from '../../queries/studios/studios';
import { spanOf } from './dates';

export type DraftSession = NewRow<'sessions'> & Slot;

export function templateOf(source: SessionTemplate): SessionTemplate {
  const { teacherId, roomId, title, styleId, level, kind, durationMin, capacity, priceCents, isPublic } = source;
  return { teacherId, roomId, title, styleId, level, kind, durationMin, capacity, priceCents, isPublic };
}

export function draftSession(
  { clock }: Context,
  studio: StudioRow,
  template: SessionTemplate,
  localStart: string,
): DraftSession {
  return {
    ...templateOf(template),
    ...spanOf(localStart, template.durationMin, studio.timezone),
    studioId: studio.id,
    currency: studio.currency,
    cell: cellOf(studio),
    createdAt: clock.now(),
  };
}

export function draftWeek(context: Context, studio: StudioRow, rule: RepeatRule, week: number): DraftSession {
  const session = draftSession(context, studio, rule, addLocalWeeks(rule.firstStart, week));
  return { ...session, repeatRuleId: rule.id, seriesWeek: week };
}
