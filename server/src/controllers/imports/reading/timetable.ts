import { MAX_IMPORT_ROWS, type ImportedClass } from '@eightcount/contract/schemas/imports';
import { sessionFields } from '@eightcount/contract/schemas/sessions';
import { roomFields } from '@eightcount/contract/schemas/studios';
import { z } from 'zod';
import { priceReader, readMinutes, readText, readWholeNumber } from './cells';
import { Unreadable } from './problems';
import { cell, readRows, withoutRepeats, type Reading } from './rows';
import { columnOf, readTable } from './table';
import { timeReader } from './times';
import { levelNamed, styleNamed, weekdayNamed } from './words';

export type ClassRow = Omit<ImportedClass, 'status'>;

const COLUMNS = {
  title: 'Title, Titel, Class name, Kursname, Class, Kurs, Name',
  styleId: 'Style, Stil, Dance style, Tanzstil',
  level: 'Level, Niveau, Stufe',
  weekday: 'Day, Tag, Weekday, Wochentag, Day of week',
  startTime: 'Start, Beginn, Start time, Startzeit, Time, Uhrzeit, Zeit, From, Von',
  durationMin: 'Minutes, Minuten, Duration, Dauer, Length, Länge',
  room: 'Room, Raum, Saal',
  capacity: 'Capacity, Plätze, Kapazität, Spots, Places',
  priceCents: 'Price, Preis',
  teacher: 'Teacher, Lehrkraft, Lehrer, Lehrer:in, Instructor, Trainer, Trainer:in, Teacher email',
};

/** "studio 1" and "Studio 1" are one room, which gets the spelling with capitals. */
function roomReader(column: string[]): (text: string) => string | null | Unreadable {
  const spellings = new Map(
    column
      .filter((name) => name !== name.toLowerCase())
      .reverse()
      .map((name) => [name.toLowerCase(), name]),
  );
  return (text) => readText(spellings.get(text.toLowerCase()) ?? text) || null;
}

export function readTimetable(file: Buffer, currency: string): Reading<ClassRow> {
  const table = readTable(file, COLUMNS, MAX_IMPORT_ROWS.timetable);
  const rules = sessionFields.shape;
  const schema = z.object({
    title: cell(readText, rules.title),
    styleId: cell((text) => styleNamed(text) ?? new Unreadable('unknown_style')),
    level: cell((text) => levelNamed(text || 'open') ?? new Unreadable('unknown_level')),
    weekday: cell((text) => weekdayNamed(text) ?? new Unreadable('unknown_day')),
    startTime: cell(timeReader(columnOf(table, 'startTime'))),
    durationMin: cell(readMinutes, rules.durationMin),
    room: cell(roomReader(columnOf(table, 'room')), roomFields.shape.name.nullable()),
    capacity: cell(readWholeNumber, rules.capacity),
    priceCents: cell(priceReader(currency)),
    teacher: cell((text) => readText(text) || null),
  });

  const reading = readRows(
    table,
    ['title', 'styleId', 'weekday', 'startTime', 'durationMin', 'capacity', 'priceCents'],
    schema,
  );
  return withoutRepeats(reading, 'class_twice', (row) => `${row.weekday} ${row.startTime} ${row.room}`);
}
