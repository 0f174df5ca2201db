import type { NoteFields, ProgressEntry } from '@eightcount/contract/schemas/progress';
import type { Context } from '../../core/context';
import { orNotFound } from '../../core/refusal';
import { deleteNote, insertNote, updateNote } from '../../queries/progress/entries';
import { presentEntry } from './present';

export async function addNote({ db, clock }: Context, userId: string, fields: NoteFields): Promise<ProgressEntry> {
  return presentEntry(await insertNote(db, userId, fields, clock.now()));
}

export async function editNote(
  { db }: Context,
  userId: string,
  noteId: string,
  fields: NoteFields,
): Promise<ProgressEntry> {
  return presentEntry(orNotFound(await updateNote(db, userId, noteId, fields)));
}

export async function removeNote({ db }: Context, userId: string, noteId: string): Promise<void> {
  orNotFound(await deleteNote(db, userId, noteId));
}
