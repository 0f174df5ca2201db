import { addLocalDays, mondayOf, weekdayOf } from '@eightcount/contract/rules/localDates';
import type { ImportedClass, ImportResult } from '@eightcount/contract/schemas/imports';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';
import { toWallClock } from '../../core/time';
import type { Transaction } from '../../core/transaction';
import { listWeeklyClasses } from '../../queries/imports/weeklyClasses';
import { findRoomByName } from '../../queries/studios/rooms';
import type { StudioRow } from '../../queries/studios/studios';
import { indexSessionTitles } from '../discover/searchIndex';
import { addSessions } from '../sessions/create';
import { addRoom } from '../studios/rooms';
import { Unreadable, type Problem } from './reading/problems';
import { readTimetable, type ClassRow } from './reading/timetable';
import { runImport, type ImportRequest } from './run';
import { teacherFinder } from './teachers';

function startsLike({ weekday, startTime }: ClassRow, localStart: string): boolean {
  return localStart.endsWith(startTime) && weekdayOf(localStart) === weekday;
}

function nextStartOf({ weekday, startTime }: ClassRow, localNow: string): string {
  const thisWeek = `${addLocalDays(mondayOf(localNow), weekday - 1)}T${startTime}`;
  return thisWeek > localNow ? thisWeek : addLocalDays(thisWeek, 7);
}

async function findOrAddRoom(tx: Transaction, studioId: string, name: string): Promise<string> {
  return ((await findRoomByName(tx.db, studioId, name)) ?? (await addRoom(tx, studioId, { name }))).id;
}

async function addClass(
  tx: Transaction,
  studio: StudioRow,
  row: ClassRow,
  ids: Record<'roomId' | 'teacherId', string | null>,
): Promise<void> {
  const localStart = nextStartOf(row, toWallClock(tx.clock.now(), studio.timezone));
  await addSessions(tx, studio, { ...row, ...ids, localStart, kind: 'class', isPublic: true, repeatsWeekly: true });
}

/** Turns what the schedule refused into a problem of the row. A clash within the file names the other line. */
function problemOf(error: unknown, { line, room, teacher }: ClassRow, earlier: ClassRow[]): Problem {
  if (!(error instanceof Refusal)) throw error;
  const { code, details = {} } = error;
  if (code === 'too_many_rooms' || code === 'closed_that_day') return { line, code, values: details };
  if (code !== 'room_clash' && code !== 'teacher_clash' && code !== 'teacher_busy') throw error;

  const start = String(details.localStart);
  const other = earlier.find((each) => each.title === details.title && startsLike(each, start));
  const values = { room, teacher, title: details.title, day: Number(start.slice(8, 10)), month: start.slice(5, 7) };
  return { line, code, values: other ? { ...values, context: 'inFile', otherLine: other.line } : values };
}

export function importTimetable(context: Context, request: ImportRequest): Promise<ImportResult<ImportedClass>> {
  return runImport(context, request, async (tx, studio) => {
    const { rows: readRows, problems } = readTimetable(request.file, studio.currency);
    const weeklyClasses = await listWeeklyClasses(tx.db, studio.id, tx.clock.now());
    const findTeacher = await teacherFinder(tx, studio);
    const rows: ImportedClass[] = [];

    for (const row of readRows) {
      const teacher = row.teacher && findTeacher(row.teacher);
      if (teacher instanceof Unreadable) problems.push({ line: row.line, code: teacher.code, values: teacher.values });
      // Tried even without its teacher, so that a clash is reported in the same round.
      const teacherId = teacher instanceof Unreadable ? null : teacher;

      try {
        const roomId = row.room && (await findOrAddRoom(tx, studio.id, row.room));
        const isKnown = weeklyClasses.some((each) => each.roomId === roomId && startsLike(row, each.firstStart));
        if (!isKnown) await addClass(tx, studio, row, { roomId, teacherId });
        rows.push({ ...row, status: isKnown ? 'known' : 'new' });
      } catch (error) {
        problems.push(problemOf(error, row, rows));
      }
    }

    await indexSessionTitles(tx, studio);
    return { rows, problems };
  });
}
