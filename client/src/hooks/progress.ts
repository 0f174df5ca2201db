import type { NoteFields, ProgressEntry, ProgressSummary } from '@eightcount/contract/schemas/progress';
import { progressService } from '../services/progress';
import { useChange, useData, usePagedData, type Change, type Data, type PagedData } from './serverData';

export function useProgressSummary(): Data<ProgressSummary> {
  return useData(progressService.summary, {}, { keepOffline: true });
}

export function useTimeline(): PagedData<ProgressEntry> {
  return usePagedData(progressService.timeline, { query: {} });
}

/** Without an id, it adds a note. */
export function useSaveNote(id?: string): Change<NoteFields, ProgressEntry> {
  return useChange(
    (body) => (id ? progressService.editNote({ params: { id }, body }) : progressService.addNote({ body })),
    { showsOwnFailure: true },
  );
}

export function useDeleteNote(): Change<string> {
  return useChange((id) => progressService.deleteNote({ params: { id } }));
}
