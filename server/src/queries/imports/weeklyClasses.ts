import type { Database } from '../../core/database';
import type { RepeatRule } from '../sessions/series';

/** The studio's series that have a date to come, made or not. */
export function listWeeklyClasses(
  db: Database,
  studioId: string,
  now: Date,
): Promise<Pick<RepeatRule, 'firstStart' | 'roomId'>[]> {
  return db
    .selectFrom('repeatRules')
    .select(['firstStart', 'roomId'])
    .where('studioId', '=', studioId)
    .where((eb) => {
      const comingDates = eb
        .selectFrom('sessions')
        .select('sessions.id')
        .whereRef('sessions.repeatRuleId', '=', 'repeatRules.id')
        .where('sessions.startsAt', '>', now)
        .where('sessions.status', '=', 'scheduled');
      return eb('extendsAt', 'is not', null).or(eb.exists(comingDates));
    })
    .execute();
}
