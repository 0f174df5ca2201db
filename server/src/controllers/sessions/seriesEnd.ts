import { addLocalWeeks } from '@eightcount/contract/rules/schedule';
import type { SeriesEnd } from '@eightcount/contract/schemas/sessions';
import type { Context } from '../../core/context';
import { orNotFound, Refusal } from '../../core/refusal';
import { toWallClock } from '../../core/time';
import { listSessionDetails } from '../../queries/sessions/details';
import { getRepeatRule } from '../../queries/sessions/series';
import { listComingAfterWeek } from '../../queries/sessions/sessions';
import { indexSessionTitles } from '../discover/searchIndex';
import { withLockedStudio } from '../studios/lock';
import { lastWeekOf } from './dates';
import { makeDueDates, saveRule } from './repeat';
import { requireSession } from './scope';

export async function getSeriesEnd(context: Context, sessionId: string): Promise<SeriesEnd> {
  const { repeatRuleId } = await requireSession(context, sessionId);
  const { firstStart, lastWeek } = await getRepeatRule(context.db, orNotFound(repeatRuleId));
  return { repeatsUntil: lastWeek === null ? null : addLocalWeeks(firstStart, lastWeek).slice(0, 10) };
}

/** It cancels nothing: dates that exist go only by a cancellation, which shows whom it hits. */
export async function setSeriesEnd(
  context: Context,
  sessionId: string,
  { repeatsUntil }: SeriesEnd,
): Promise<SeriesEnd> {
  const { studioId, repeatRuleId } = await requireSession(context, sessionId);

  return withLockedStudio(context, studioId, async (tx, studio) => {
    const rule = await getRepeatRule(tx.db, orNotFound(repeatRuleId));
    const lastWeek = lastWeekOf(rule.firstStart, repeatsUntil);

    const laterIds = lastWeek === null ? [] : await listComingAfterWeek(tx.db, rule.id, lastWeek, tx.clock.now());
    const latest = (await listSessionDetails(tx.db, laterIds)).at(-1);
    if (latest)
      throw new Refusal('series_has_later_dates', { localStart: toWallClock(latest.startsAt, studio.timezone) });

    await saveRule(tx, studio, { ...rule, lastWeek });
    await makeDueDates(tx, studio, rule.id);
    await indexSessionTitles(tx, studio);
    return getSeriesEnd(tx, sessionId);
  });
}
