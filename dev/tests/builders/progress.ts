import { randomUUID } from 'node:crypto';
import { progressRoutes } from '@eightcount/contract/routes/progress';
import type { NewPractice, NoteFields } from '@eightcount/contract/schemas/progress';
import type { ApiClient } from '../../apiClient';

export function practise(dancer: ApiClient, video: { id: string }, fields: Partial<NewPractice> = {}) {
  return dancer.call(progressRoutes.practise, {
    body: { id: randomUUID(), videoId: video.id, seconds: 300, ...fields },
  });
}

export function aNote(dancer: ApiClient, fields: Partial<NoteFields> = {}) {
  return dancer.call(progressRoutes.addNote, { body: { note: 'The turn finally works', rating: 4, ...fields } });
}

export const progressOf = (dancer: ApiClient) => dancer.call(progressRoutes.summary);

export async function timelineOf(dancer: ApiClient) {
  return (await dancer.call(progressRoutes.timeline, { query: {} })).items;
}
