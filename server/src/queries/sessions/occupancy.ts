import type { Span } from '@eightcount/contract/rules/schedule';
import type { DayRange } from '@eightcount/contract/schemas/sessions';
import { sql } from 'kysely';
import type { Database } from '../../core/database';
import { anyOf } from '../anyOf';
import type { RepeatRule } from './series';

/** A time for which a session takes its room and its teacher. */
export interface Slot extends Span {
  /** Absent for a date that isn't made yet. */
  id?: string;
  studioId: string;
  title: string;
  roomId: string | null;
  teacherId: string | null;
}

export type RunningSeries = RepeatRule & { timezone: string; closures: DayRange[] };

interface Resources {
  roomIds: string[];
  teacherIds: string[];
}

export function listSlotsUsing(
  db: Database,
  { roomIds, teacherIds }: Resources,
  { startsAfter, startsBefore }: { startsAfter: Date; startsBefore?: Date },
): Promise<Slot[]> {
  const query = db
    .selectFrom('sessions')
    .select(['id', 'studioId', 'title', 'roomId', 'teacherId', 'startsAt', 'endsAt'])
    .where((eb) => eb('roomId', '=', anyOf(roomIds)).or('teacherId', '=', anyOf(teacherIds)))
    .where('status', '=', sql.lit('scheduled'))
    .where('startsAt', '>', startsAfter);
  return (startsBefore ? query.where('startsAt', '<', startsBefore) : query).execute();
}

/** Those that have dates still to be made. */
export function listSeriesUsing(db: Database, { roomIds, teacherIds }: Resources): Promise<RunningSeries[]> {
  const closures = sql<DayRange[]>`(
    select coalesce(json_agg(json_build_object('firstDay', first_day, 'lastDay', last_day)), '[]')
    from closures where closures.studio_id = studios.id
  )`;

  return db
    .selectFrom('repeatRules')
    .innerJoin('studios', 'studios.id', 'repeatRules.studioId')
    .selectAll('repeatRules')
    .select(['studios.timezone', closures.as('closures')])
    .where((eb) => eb('roomId', '=', anyOf(roomIds)).or('teacherId', '=', anyOf(teacherIds)))
    .where('extendsAt', 'is not', null)
    .execute();
}
