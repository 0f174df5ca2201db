import { addLocalWeeks, isClosedOn } from '@eightcount/contract/rules/schedule';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/transaction';
import { getRepeatRule, listDueRules, updateRepeatRule, type RepeatRule } from '../../queries/sessions/series';
import { insertSessions } from '../../queries/sessions/sessions';
import type { StudioRow } from '../../queries/studios/studios';
import { notify } from '../notifications/notify';
import { withLockedStudio } from '../studios/lock';
import { eachAlone } from '../system/eachAlone';
import { comingClosures } from './checks';
import { findClashes } from './clashes';
import { extensionTime } from './dates';
import { draftWeek, type DraftSession } from './template';

const SERIES_A_RUN = 1000;

/** The one way that a series changes, so that its deadline always fits its weeks. */
export function saveRule({ db }: Transaction, studio: StudioRow, rule: RepeatRule): Promise<RepeatRule> {
  return updateRepeatRule(db, rule.id, { ...rule, extendsAt: extensionTime(rule, studio.timezone) });
}

/** A clash can still arise, as when a closure is lifted. The class then goes ahead without what is taken. */
async function makeDate(tx: Transaction, studio: StudioRow, date: DraftSession): Promise<void> {
  const clashes = await findClashes(tx, [date]);
  const taken = Object.fromEntries(clashes.map(({ over }) => [over, null]));
  const [sessionId] = await insertSessions(tx.db, [{ ...date, ...taken }]);

  if (clashes.length > 0) {
    await notify(tx, [{ userId: studio.ownerId, kind: 'schedule_clash', payload: { studioId: studio.id, sessionId } }]);
  }
}

export async function makeDueDates(tx: Transaction, studio: StudioRow, ruleId: string): Promise<void> {
  const now = tx.clock.now();
  const closures = await comingClosures(tx, studio);
  let rule = await getRepeatRule(tx.db, ruleId);

  while (rule.extendsAt && rule.extendsAt <= now) {
    const week = rule.nextWeek;
    rule = await saveRule(tx, studio, { ...rule, nextWeek: week + 1 });

    const date = draftWeek(tx, studio, rule, week);
    const isClosed = isClosedOn(closures, addLocalWeeks(rule.firstStart, week));
    if (date.startsAt > now && !isClosed) await makeDate(tx, studio, date);
  }
}

export async function keepSeriesAhead(context: Context): Promise<void> {
  const due = await listDueRules(context.db, context.clock.now(), SERIES_A_RUN);
  await eachAlone(context, due, 'series not extended', ({ id, studioId }) =>
    withLockedStudio(context, studioId, (tx, studio) => makeDueDates(tx, studio, id)),
  );
}
